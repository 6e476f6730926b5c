import type { Content } from '../contentSchema';
import { getById } from '../getById';
import { listStepNodes } from '../listStepNodes';
import type { Algorithm, ProfileRule } from '../schemas/algorithmSchema';
import { checkReferences, checkUniqueIds } from './checkIds';
import { checkTags, listConditionTags } from './checkTags';

/** Checks that each ranked profile has one rule, and that the rules use only reachable tags. */
export function checkProfileRules(content: Content, algorithm: Algorithm): string[] {
  const location = `algorithm "${algorithm.id}"`;
  const steps = listStepNodes(algorithm);
  const optionTags = steps.flatMap((step) => step.options.flatMap((option) => option.findingTags));
  const rankedProfiles = algorithm.nodes
    .flatMap((node) => (node.kind === 'terminal' ? node.profileIds : []))
    .map((id) => ({ id }));
  const ruleProfiles = algorithm.profileRules.map((rule) => ({ id: rule.profileId }));
  const noteTags = algorithm.resultNotes.flatMap((note) => listConditionTags(note.condition));

  return [
    ...checkUniqueIds(rankedProfiles, `profileIds of ${location}`),
    ...checkUniqueIds(ruleProfiles, `profileRules of ${location}`),
    ...rankedProfiles
      .filter(({ id }) => !ruleProfiles.some((profile) => profile.id === id))
      .map(({ id }) => `Profile "${id}" has no rule in ${location}`),
    ...checkTags(noteTags, optionTags, `resultNotes of ${location}`),
    ...algorithm.profileRules.flatMap((rule) => {
      const ruleLocation = `rule "${rule.profileId}" of ${location}`;
      return [
        ...checkReferences([rule.profileId], content.profiles, 'profileId', location),
        ...checkReferences([rule.profileId], rankedProfiles, 'terminal profileId', location),
        ...checkReferences(rule.decidingNodeIds, steps, 'decidingNodeId', ruleLocation),
        ...checkTags(listRuleTags(rule), optionTags, ruleLocation),
        ...checkRuleCalculator(content, rule, ruleLocation),
      ];
    }),
  ];
}

function listRuleTags(rule: ProfileRule): string[] {
  const conditionOwners = rule.calculator ? [rule.calculator, ...rule.calculator.overrides] : [];
  return [
    ...rule.definingTagSets.flat(),
    ...rule.suggestiveTagSets.flat(),
    ...rule.supportingTags,
    ...rule.excludingTags,
    ...conditionOwners.flatMap((owner) => listConditionTags(owner.condition)),
  ];
}

function checkRuleCalculator(content: Content, rule: ProfileRule, location: string): string[] {
  if (!rule.calculator) return [];
  const { calculatorId, overrides } = rule.calculator;
  const errors = checkReferences([calculatorId], content.calculators, 'calculatorId', location);
  if (errors.length > 0) return errors;
  const calculator = getById(content.calculators, calculatorId);
  return checkReferences(
    overrides.map((override) => override.overrideId),
    calculator.kind === 'score'
      ? calculator.overrideVerdicts.flatMap((verdict) => verdict.overrides)
      : [],
    'overrideId',
    location,
  );
}
