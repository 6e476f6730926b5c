import type { Algorithm, ProfileRule, StepNode } from '../content/schemas/algorithmSchema';
import type { Finding } from '../content/schemas/findingSchema';

type Tier = 'likely' | 'possible' | 'notExcluded';

export interface ProfileMatch {
  rule: ProfileRule;
  /** The abnormal findings that `rule` lists. Their number is the match count. */
  findingsFor: Finding[];
  findingsAgainst: Finding[];
  /** The deciding steps of `rule` that are unassessed. */
  unassessedNodes: StepNode[];
}

/**
 * Assigns each profile of `algorithm` to at most one tier. A tier is sorted by descending match
 * count, then by the tie order of the terminal node.
 */
export function rankProfiles(
  algorithm: Algorithm,
  findings: readonly Finding[],
  unassessedNodes: readonly StepNode[],
): Record<Tier, ProfileMatch[]> {
  const findingTags = findings.map((finding) => finding.tag);
  const ranking: Record<Tier, ProfileMatch[]> = { likely: [], possible: [], notExcluded: [] };
  for (const rule of listRulesInTieOrder(algorithm)) {
    const match: ProfileMatch = {
      rule,
      findingsFor: findings.filter(({ tag, isNormal }) => !isNormal && isTagInFavor(rule, tag)),
      findingsAgainst: findings.filter(({ tag }) => rule.excludingTags.includes(tag)),
      unassessedNodes: unassessedNodes.filter(({ id }) => rule.decidingNodeIds.includes(id)),
    };
    const tier = selectTier(match, findingTags);
    if (tier) insertMatch(ranking[tier], match);
  }
  return ranking;
}

export function listRulesInTieOrder({ nodes, profileRules }: Algorithm): ProfileRule[] {
  const tieOrder = nodes.find((node) => node.kind === 'terminal')?.profileIds ?? [];
  return [...profileRules].sort(
    (first, second) => tieOrder.indexOf(first.profileId) - tieOrder.indexOf(second.profileId),
  );
}

function isTagInFavor(rule: ProfileRule, tag: string): boolean {
  return (
    includesTag(rule.definingTagSets, tag) ||
    includesTag(rule.suggestiveTagSets, tag) ||
    rule.supportingTags.includes(tag)
  );
}

function includesTag(tagSets: readonly string[][], tag: string): boolean {
  return tagSets.some((tagSet) => tagSet.includes(tag));
}

function hasCompleteSet(tagSets: readonly string[][], findingTags: readonly string[]): boolean {
  return tagSets.some((tagSet) => tagSet.every((tag) => findingTags.includes(tag)));
}

function selectTier(match: ProfileMatch, findingTags: readonly string[]): Tier | undefined {
  const { rule, findingsFor, findingsAgainst, unassessedNodes } = match;
  if (hasCompleteSet(rule.definingTagSets, findingTags)) return 'likely';
  const isSuggested =
    findingsFor.some(({ tag }) => includesTag(rule.definingTagSets, tag)) ||
    hasCompleteSet(rule.suggestiveTagSets, findingTags);
  if (isSuggested && findingsAgainst.length === 0) return 'possible';
  return unassessedNodes.length > 0 ? 'notExcluded' : undefined;
}

/** Inserts `match` after every entry of `matches` with an equal or higher match count. */
function insertMatch(matches: ProfileMatch[], match: ProfileMatch): void {
  const index = matches.findIndex((entry) => entry.findingsFor.length < match.findingsFor.length);
  matches.splice(index === -1 ? matches.length : index, 0, match);
}
