import type { Step } from '../algorithm/listSteps';
import type { Content } from '../content/contentSchema';
import { getById } from '../content/getById';
import type { PracticeCase } from '../content/schemas/practiceCaseSchema';
import { resolveFinding } from './caseFindings';

export interface CaseScan {
  illustrationId: string;
  /** When set, an answered step shows only these labels, and no caption. */
  labels?: Record<string, string>;
}

function selectIllustrationId(
  content: Content,
  practiceCase: PracticeCase,
  { node, option }: Step,
): string | undefined {
  const { illustrationId } = resolveFinding(content, practiceCase, node.id);
  if (illustrationId || !option?.illustrationId) return illustrationId;
  const getSceneType = (id: string): string => getById(content.illustrations, id).scene.type;
  const sceneType = getSceneType(option.illustrationId);
  return (
    practiceCase.illustrationIds?.find((id) => getSceneType(id) === sceneType) ??
    option.illustrationId
  );
}

/**
 * Returns the scan of `step`, which holds its expected answer. When one of `laterSteps` shows the
 * same scan, its caption and its other labels would answer that step. It then gets only the labels
 * that the expected answer's own illustration has.
 */
export function selectScan(
  content: Content,
  practiceCase: PracticeCase,
  step: Step,
  laterSteps: readonly Step[],
): CaseScan | undefined {
  const illustrationId = selectIllustrationId(content, practiceCase, step);
  if (!illustrationId) return undefined;
  const { labels } = resolveFinding(content, practiceCase, step.node.id);
  const isReused = laterSteps.some(
    (laterStep) => selectIllustrationId(content, practiceCase, laterStep) === illustrationId,
  );
  if (labels || !isReused) return { illustrationId, labels };
  const answerIllustrationId = step.option?.illustrationId ?? illustrationId;
  return { illustrationId, labels: getById(content.illustrations, answerIllustrationId).labels };
}
