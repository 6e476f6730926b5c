import { evaluateRun } from '../../src/services/algorithm/evaluateRun';
import type { Content } from '../../src/services/content/contentSchema';
import { getById } from '../../src/services/content/getById';
import type { ClinicalCase } from './caseSchema';
import { selectAnswers } from './selectAnswers';

export interface CaseRanking {
  /** The likely profiles, then the possible ones. */
  rankedProfileIds: string[];
  likelyProfileIds: string[];
}

/** Runs the findings of a case through the engine. A step that they do not answer is unassessed. */
export function replayCase(
  content: Content,
  { algorithm, findings }: Pick<ClinicalCase, 'algorithm' | 'findings'>,
): CaseRanking {
  const path = Object.entries(selectAnswers(algorithm, findings)).flatMap(([nodeId, optionId]) =>
    optionId ? [{ nodeId, optionId }] : [],
  );
  const { likely, possible } = evaluateRun(content, getById(content.algorithms, algorithm), path);
  return {
    rankedProfileIds: [...likely, ...possible].map((profile) => profile.profileId),
    likelyProfileIds: likely.map((profile) => profile.profileId),
  };
}
