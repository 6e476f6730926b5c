import type { PracticeCase } from '../content/schemas/practiceCaseSchema';
import type { Scores } from './scores';

/**
 * Returns the first case without a score after `caseId`, wrapping around the list. When every case
 * has a score, it returns the one that follows `caseId`.
 */
export function findNextCase(
  cases: readonly PracticeCase[],
  caseId: string,
  scores: Scores,
): PracticeCase | undefined {
  const caseIndex = cases.findIndex(({ id }) => id === caseId);
  const otherCases = [...cases.slice(caseIndex + 1), ...cases.slice(0, caseIndex)];
  return otherCases.find(({ id }) => !scores[id]) ?? otherCases[0];
}
