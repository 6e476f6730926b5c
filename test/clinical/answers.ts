import { evaluateRun } from '../../src/services/algorithm/evaluateRun';
import { resolveAdvice } from '../../src/services/algorithm/resolveAdvice';
import type { StepAnswer } from '../../src/services/algorithm/run';
import type { ResultProfile, RunResult } from '../../src/services/algorithm/runResult';
import { getById } from '../../src/services/content/getById';
import type { AlgorithmId } from '../../src/services/content/schemas/algorithmSchema';
import { content as shippedContent } from '../support/shippedContent';

/** Option ids by node id. */
export type Answers = Record<string, string>;

/** A complete shock scan that makes no profile likely. */
export const UNREMARKABLE_SHOCK_SCAN: Answers = {
  ivc: 'intermediate',
  lvot_vti: 'borderline',
  free_fluid: 'absent',
  left_ventricle: 'preserved',
  valves: 'absent',
  right_ventricle: 'normal',
  pericardium: 'none',
  lung_sliding: 'present',
  lvot: 'clear',
  vasodilation: 'not_suspected',
};

export const NORMAL_DYSPNEA_SCAN: Answers = {
  lung_sliding: 'present',
  pleural_fluid: 'none',
  lung_pattern: 'a_lines',
  consolidation: 'absent',
  pericardium: 'none',
  left_heart: 'normal',
  right_ventricle: 'normal',
  leg_veins: 'compressible',
};

function createPath(answers: Answers): StepAnswer[] {
  return Object.entries(answers).map(([nodeId, optionId]) => ({ nodeId, optionId }));
}

export function evaluateAnswers(
  algorithmId: AlgorithmId,
  answers: Answers,
  content = shippedContent,
): RunResult {
  return evaluateRun(content, getById(content.algorithms, algorithmId), createPath(answers));
}

/** Evaluates a complete shock scan that differs from the unremarkable one by `answers`. */
export function evaluateShockScan(answers: Answers): RunResult {
  return evaluateAnswers('shock', { ...UNREMARKABLE_SHOCK_SCAN, ...answers });
}

/** Evaluates a complete dyspnea scan that differs from the normal one by `answers`. */
export function evaluateDyspneaScan(answers: Answers): RunResult {
  return evaluateAnswers('dyspnea', { ...NORMAL_DYSPNEA_SCAN, ...answers });
}

export function listProfileIds(profiles: readonly ResultProfile[]): string[] {
  return profiles.map((profile) => profile.profileId);
}

/** Returns the shown advice and the withheld reasons of a profile opened from `result`. */
export function readManagement(result: RunResult, profileId: string) {
  const { management } = getById(shippedContent.profiles, profileId);
  const advice = resolveAdvice(shippedContent, management, result.findingTags);
  const joinTexts = (isWithheld: boolean) =>
    advice.flatMap((item) => (item.isWithheld === isWithheld ? item.text : [])).join('\n');
  return { shown: joinTexts(false), withheld: joinTexts(true) };
}

export function listAlertIds({ alerts }: RunResult): string[] {
  return alerts.map((alert) => alert.id);
}
