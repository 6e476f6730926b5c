import { listBandIds } from '../../calculators/listBandIds';
import type { Content } from '../contentSchema';
import { getById } from '../getById';
import { listStepNodes } from '../listStepNodes';
import type { AdviceItem } from '../schemas/adviceSchema';
import { algorithmIdSchema, type Algorithm, type StepNode } from '../schemas/algorithmSchema';
import type { Profile } from '../schemas/profileSchema';
import { checkAlgorithmGraph } from './checkAlgorithmGraph';
import { checkReferences, checkUniqueIds } from './checkIds';
import { checkProfileRules } from './checkProfileRules';
import { checkTags, listConditionTags } from './checkTags';

/** Checks the sources, findings, conflicts, profiles and algorithms. */
export function checkAlgorithmContent(content: Content): string[] {
  const findingTags = content.findings.map((finding) => finding.tag);
  const alerts = content.findings.flatMap((finding) => finding.alerts ?? []);
  return [
    ...checkUniqueIds(content.sources, 'sources'),
    ...checkUniqueIds(
      findingTags.map((id) => ({ id })),
      'findings',
    ),
    ...checkUniqueIds(alerts, 'alerts'),
    ...checkUniqueIds(content.conflicts, 'conflicts'),
    ...checkUniqueIds(content.profiles, 'profiles'),
    ...checkUniqueIds(content.algorithms, 'algorithms'),
    ...checkReferences(algorithmIdSchema.options, content.algorithms, 'algorithm', 'algorithms'),
    ...alerts.flatMap(({ id, condition = {}, actions }) => [
      ...checkTags(listConditionTags(condition), findingTags, `alert "${id}"`),
      ...checkInterventions(content, actions, `alert "${id}"`),
    ]),
    ...content.conflicts.flatMap(({ id, condition, sourceIds }) => [
      ...checkTags(listConditionTags(condition), findingTags, `conflict "${id}"`),
      ...checkReferences(sourceIds, content.sources, 'sourceId', `conflict "${id}"`),
    ]),
    ...content.profiles.flatMap((profile) => checkProfile(content, profile)),
    ...content.algorithms.flatMap((algorithm) => checkAlgorithm(content, algorithm, findingTags)),
  ];
}

/** A misspelled intervention would match no conflict, so its advice would never be withheld. */
function checkInterventions(
  content: Content,
  items: readonly AdviceItem[],
  location: string,
): string[] {
  return items
    .flatMap((item) => item.interventions ?? [])
    .filter((name) => !content.conflicts.some((conflict) => conflict.interventions.includes(name)))
    .map((name) => `Unknown intervention "${name}" in ${location}`);
}

function checkProfile(content: Content, profile: Profile): string[] {
  const location = `profile "${profile.id}"`;
  const illustrationIds = [profile.illustrationId, profile.normalIllustrationId];
  const hasFirstAction = profile.management.some((item) => item.isFirstAction);
  return [
    ...checkReferences(illustrationIds, content.illustrations, 'illustrationId', location),
    ...checkReferences(profile.calculatorIds, content.calculators, 'calculatorId', location),
    ...checkReferences(profile.differentialProfileIds, content.profiles, 'profileId', location),
    ...checkReferences(profile.sourceIds, content.sources, 'sourceId', location),
    ...checkInterventions(content, profile.management, location),
    ...(hasFirstAction ? [] : [`No management item has isFirstAction in ${location}`]),
  ];
}

function checkAlgorithm(content: Content, algorithm: Algorithm, findingTags: string[]): string[] {
  const location = `algorithm "${algorithm.id}"`;
  const { illustrationId, sourceIds } = algorithm;
  return [
    ...checkReferences([illustrationId], content.illustrations, 'illustrationId', location),
    ...checkReferences(sourceIds, content.sources, 'sourceId', location),
    ...checkAlgorithmGraph(algorithm),
    ...listStepNodes(algorithm).flatMap((step) => checkStep(content, step, findingTags)),
    ...checkProfileRules(content, algorithm),
  ];
}

function checkStep(content: Content, step: StepNode, findingTags: string[]): string[] {
  const location = `node "${step.id}"`;
  const illustrationIds = [step, ...step.options].map((owner) => owner.illustrationId);
  const optionTags = step.options.flatMap((option) => option.findingTags);
  const viewIds = [step.ultrasoundViewId];
  return [
    ...checkReferences(illustrationIds, content.illustrations, 'illustrationId', location),
    ...checkReferences(viewIds, content.ultrasoundViews, 'ultrasoundViewId', location),
    ...checkReferences(step.sourceIds, content.sources, 'sourceId', location),
    ...checkTags(optionTags, findingTags, location),
    ...checkStepCalculator(content, step, location),
  ];
}

function checkStepCalculator(content: Content, step: StepNode, location: string): string[] {
  if ((step.kind === 'calculator') !== (step.calculator !== undefined)) {
    return [`Kind "${step.kind}" does not match the calculator field of ${location}`];
  }
  if (!step.calculator) return [];
  const { calculatorId, modeId, contradictingOptionIds = [], optionIdByBandId } = step.calculator;
  const errors = checkReferences([calculatorId], content.calculators, 'calculatorId', location);
  if (errors.length > 0) return errors;
  const calculator = getById(content.calculators, calculatorId);
  const bands = listBandIds(calculator).map((id) => ({ id }));
  const modes = calculator.kind === 'score' ? [] : (calculator.modeSwitch?.modes ?? []);
  return [
    ...checkReferences([modeId], modes, 'modeId', location),
    ...checkReferences(contradictingOptionIds, step.options, 'optionId', location),
    ...checkReferences(Object.keys(optionIdByBandId), bands, 'bandId', location),
    ...checkReferences(Object.values(optionIdByBandId), step.options, 'optionId', location),
  ];
}
