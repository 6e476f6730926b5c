import { listSteps } from '../../algorithm/listSteps';
import { listExpectedAnswers, resolveFinding } from '../../practice/caseFindings';
import type { Content } from '../contentSchema';
import { getById } from '../getById';
import type { Algorithm, StepNode } from '../schemas/algorithmSchema';
import type { PracticeCase } from '../schemas/practiceCaseSchema';
import { checkReferences, checkUniqueIds } from './checkIds';

function checkFinding(content: Content, practiceCase: PracticeCase, node: StepNode): string[] {
  const location = `node "${node.id}" of practice case "${practiceCase.id}"`;
  const finding = resolveFinding(content, practiceCase, node.id);
  const { optionId, alternativeOptionId, illustrationId } = finding;
  const errors = [
    ...checkReferences([optionId, alternativeOptionId], node.options, 'optionId', location),
    ...checkReferences([illustrationId], content.illustrations, 'illustrationId', location),
  ];
  if (errors.length > 0) return errors;
  if (!finding.explanation) errors.push(`Missing explanation in ${location}`);
  if (finding.values && !node.calculator) errors.push(`Values without a calculator in ${location}`);
  if (!illustrationId && !getById(node.options, optionId).illustrationId && !node.causes) {
    errors.push(`Missing illustrationId in ${location}`);
  }
  return errors;
}

/** Requires one finding for each step that the case's answers lead through, and no other. */
function checkPath(algorithm: Algorithm, practiceCase: PracticeCase, location: string): string[] {
  const answers = listExpectedAnswers(practiceCase);
  const steps = listSteps(algorithm, answers);
  return [
    ...steps
      .filter(({ option }) => !option)
      .map(({ node }) => `Missing finding for node "${node.id}" in ${location}`),
    ...answers
      .filter(({ nodeId }) => !steps.some(({ node }) => node.id === nodeId))
      .map(({ nodeId }) => `Finding for node "${nodeId}" is off the path in ${location}`),
  ];
}

function checkCase(content: Content, practiceCase: PracticeCase): string[] {
  const { id, findings, illustrationIds = [], profileId, expectedActionIndex } = practiceCase;
  const location = `practice case "${id}"`;
  const algorithm = getById(content.algorithms, practiceCase.algorithmId);
  const errors = [
    ...checkReferences(illustrationIds, content.illustrations, 'illustrationId', location),
    ...algorithm.nodes.flatMap((node) =>
      node.kind !== 'terminal' && node.id in findings
        ? checkFinding(content, practiceCase, node)
        : [],
    ),
  ];
  if (!algorithm.profileRules.some((rule) => rule.profileId === profileId)) {
    errors.push(`Unknown profileId "${profileId}" in ${location}`);
  }
  if (practiceCase.actions[expectedActionIndex] === undefined) {
    errors.push(`expectedActionIndex ${expectedActionIndex} is out of range in ${location}`);
  }
  // listSteps throws on an unknown option id.
  return errors.length > 0 ? errors : checkPath(algorithm, practiceCase, location);
}

export function checkPracticeContent(content: Content): string[] {
  const { cases } = content.practiceCases;
  return [
    ...checkUniqueIds(cases, 'practiceCases'),
    ...cases.flatMap((practiceCase) => checkCase(content, practiceCase)),
  ];
}
