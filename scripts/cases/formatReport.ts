import type { ClinicalCase } from './caseSchema';
import type { CaseRanking } from './replayCase';

type ReplayedCase = Pick<ClinicalCase, 'id' | 'expectedProfileIds' | 'patientCount'> & CaseRanking;

/** Returns the counts, weighted by `patientCount`, and one line for each case not ranked first. */
export function formatReport(cases: readonly ReplayedCase[]): string {
  const patientCount = countPatients(cases);
  const likelyCount = cases.reduce(
    (sum, entry) => sum + entry.likelyProfileIds.length * entry.patientCount,
    0,
  );
  const countWithinRank = (maxRank: number): number =>
    countPatients(cases.filter((entry) => findPrimaryRank(entry) <= maxRank));
  const misses = cases.filter((entry) => findPrimaryRank(entry) > 1);
  return [
    `Ranked first: ${countWithinRank(1)} of ${patientCount}`,
    `In the first three: ${countWithinRank(3)} of ${patientCount}`,
    `Likely profiles per patient: ${(likelyCount / patientCount).toFixed(2)}`,
    `Cases not ranked first: ${misses.length}`,
    ...misses.map(formatMiss),
  ].join('\n');
}

function countPatients(cases: readonly ReplayedCase[]): number {
  return cases.reduce((sum, entry) => sum + entry.patientCount, 0);
}

/** Returns the 1-based position of the primary diagnosis, or `Infinity` when it is not ranked. */
function findPrimaryRank({ expectedProfileIds, rankedProfileIds }: ReplayedCase): number {
  const index = rankedProfileIds.indexOf(expectedProfileIds[0]);
  return index === -1 ? Infinity : index + 1;
}

function formatMiss(entry: ReplayedCase): string {
  const rank = findPrimaryRank(entry);
  const weight = entry.patientCount > 1 ? ` (${entry.patientCount} patients)` : '';
  const position = rank === Infinity ? 'not ranked' : `at rank ${rank}`;
  const ranking = entry.rankedProfileIds.join(', ') || 'empty';
  return `  ${entry.id}${weight}: ${entry.expectedProfileIds[0]} ${position}; ranking: ${ranking}`;
}
