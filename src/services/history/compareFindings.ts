import type { ResultStep, RunResult } from '../algorithm/runResult';
import type { Predecessor } from './predecessor';

/** A step's answer in each run. A side is `undefined` when that run did not assess the step. */
export interface FindingComparison {
  nodeId: string;
  title: string;
  earlierAnswer: string | undefined;
  currentAnswer: string | undefined;
  /** Only a step that both runs assessed can be `changed` or `unchanged`. */
  status: 'changed' | 'unchanged' | 'notReassessed' | 'newlyAssessed';
}

interface LikelyProfileComparison {
  earlierNames: string[];
  currentNames: string[];
  /** Earlier likely profiles that are no longer listed while a step assessed then is skipped. */
  unconfirmedNames: string[];
}

type Answer = ResultStep['answer'] | undefined;

function findAssessedAnswer(steps: readonly ResultStep[], nodeId: string): Answer {
  return steps.find((step) => step.nodeId === nodeId && step.isAssessed)?.answer;
}

function getFindingStatus(earlier: Answer, current: Answer): FindingComparison['status'] {
  if (!current) return 'notReassessed';
  if (!earlier) return 'newlyAssessed';
  return earlier.optionId === current.optionId ? 'unchanged' : 'changed';
}

/** Compares every step that at least one of the runs assessed, matching by id and not by text. */
export function compareFindings(
  earlierSteps: readonly ResultStep[],
  currentSteps: readonly ResultStep[],
): FindingComparison[] {
  const titleByNodeId = new Map(
    [...earlierSteps, ...currentSteps].map(({ nodeId, title }) => [nodeId, title]),
  );
  return [...titleByNodeId].flatMap(([nodeId, title]) => {
    const earlier = findAssessedAnswer(earlierSteps, nodeId);
    const current = findAssessedAnswer(currentSteps, nodeId);
    if (!earlier && !current) return [];
    const status = getFindingStatus(earlier, current);
    return {
      nodeId,
      title,
      earlierAnswer: earlier?.summary,
      currentAnswer: current?.summary,
      status,
    };
  });
}

/** Compares all likely profiles, so that one that only lost first rank does not read as resolved. */
export function compareProfiles(
  predecessor: Predecessor,
  result: RunResult,
): LikelyProfileComparison {
  const currentIds = result.likely.map(({ profileId }) => profileId);
  // A follow-up that no longer applies is absent from `result.steps`, and was not skipped.
  const isIncomplete = result.steps.some(
    ({ nodeId, isAssessed }) => !isAssessed && findAssessedAnswer(predecessor.steps, nodeId),
  );
  return {
    earlierNames: predecessor.likelyProfiles.map(({ name }) => name),
    currentNames: result.likely.map(({ name }) => name),
    unconfirmedNames: predecessor.likelyProfiles
      .filter(({ profileId }) => isIncomplete && !currentIds.includes(profileId))
      .map(({ name }) => name),
  };
}
