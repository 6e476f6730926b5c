import type { StepAnswer } from '../algorithm/run';
import type { Content } from '../content/contentSchema';
import type { CaseFinding, PracticeCase } from '../content/schemas/practiceCaseSchema';

/** Returns the finding of a case at `nodeId`, with the shared finding's fields as defaults. */
export function resolveFinding(
  content: Content,
  { id, algorithmId, findings }: PracticeCase,
  nodeId: string,
): CaseFinding {
  const entry = findings[nodeId];
  if (!entry) throw new Error(`No finding for nodeId "${nodeId}" in practice case "${id}"`);
  const finding = typeof entry === 'string' ? { optionId: entry } : entry;
  const sharedFinding = content.practiceCases.sharedFindings.find(
    (shared) =>
      shared.nodeId === nodeId &&
      shared.optionId === finding.optionId &&
      (shared.algorithmId ?? algorithmId) === algorithmId,
  );
  return { ...sharedFinding, ...finding };
}

export function listExpectedAnswers({ findings }: PracticeCase): StepAnswer[] {
  return Object.entries(findings).map(([nodeId, entry]) => ({
    nodeId,
    optionId: typeof entry === 'string' ? entry : entry.optionId,
  }));
}
