import { listStepNodes } from '../listStepNodes';
import type { Algorithm, StepNode } from '../schemas/algorithmSchema';
import { checkReferences, checkUniqueIds } from './checkIds';

/** Checks that every traversal of `algorithm` visits every main step and ends at its terminal. */
export function checkAlgorithmGraph(algorithm: Algorithm): string[] {
  const { id, nodes, startNodeId } = algorithm;
  const steps = listStepNodes(algorithm);
  const referenceErrors = [
    ...checkUniqueIds(nodes, `algorithm "${id}"`),
    ...checkUniqueIds(algorithm.blocks, `blocks of algorithm "${id}"`),
    ...checkReferences([startNodeId], steps, 'startNodeId', `algorithm "${id}"`),
    ...steps.flatMap((step) => [
      ...checkUniqueIds(step.options, `node "${step.id}"`),
      ...checkReferences([step.blockId], algorithm.blocks, 'blockId', `node "${step.id}"`),
      ...checkReferences(listNextNodeIds(step), nodes, 'nextNodeId', `node "${step.id}"`),
    ]),
  ];
  if (referenceErrors.length > 0) return referenceErrors;

  const terminalCount = nodes.length - steps.length;
  return [
    ...(terminalCount === 1 ? [] : [`Algorithm "${id}" has ${terminalCount} terminal nodes`]),
    ...checkTraversal(algorithm, steps),
    ...steps.flatMap(checkIndeterminateOption),
    ...steps.flatMap((step) => checkFollowUps(step, steps)),
    ...algorithm.blocks
      .filter((block) => !steps.some((step) => step.blockId === block.id))
      .map((block) => `Block "${block.id}" of algorithm "${id}" has no step`),
  ];
}

function listNextNodeIds(step: StepNode): string[] {
  return [step.nextNodeId, ...step.options.flatMap((option) => option.nextNodeId ?? [])];
}

/** Reports cycles and unreachable nodes, by depth-first search. */
function checkTraversal(algorithm: Algorithm, steps: readonly StepNode[]): string[] {
  const errors: string[] = [];
  const visitedIds = new Set<string>();

  function visitNode(nodeId: string, ancestorIds: readonly string[]): void {
    if (ancestorIds.includes(nodeId)) {
      errors.push(`Cycle through node "${nodeId}" in algorithm "${algorithm.id}"`);
    }
    if (visitedIds.has(nodeId)) return;
    visitedIds.add(nodeId);
    const step = steps.find((candidate) => candidate.id === nodeId);
    for (const nextNodeId of step ? listNextNodeIds(step) : []) {
      visitNode(nextNodeId, [...ancestorIds, nodeId]);
    }
  }

  visitNode(algorithm.startNodeId, []);
  for (const { id } of algorithm.nodes) {
    if (!visitedIds.has(id)) errors.push(`Unreachable node "${id}" in algorithm "${algorithm.id}"`);
  }
  return errors;
}

function checkIndeterminateOption(step: StepNode): string[] {
  const [option, ...surplusOptions] = step.options.filter((entry) => entry.isIndeterminate);
  if (!option || surplusOptions.length > 0) {
    return [`Node "${step.id}" must have exactly one option with isIndeterminate`];
  }
  return option.findingTags.length > 0 || option.nextNodeId
    ? [`The indeterminate option of node "${step.id}" must have no findingTags or nextNodeId`]
    : [];
}

/** A follow-up continues at its parent's next node, so that no answer can skip a main step. */
function checkFollowUps(step: StepNode, steps: readonly StepNode[]): string[] {
  return step.options
    .filter((option) => option.nextNodeId !== undefined)
    .filter((option) => {
      const followUp = steps.find((candidate) => candidate.id === option.nextNodeId);
      return followUp?.nextNodeId !== step.nextNodeId;
    })
    .map(
      (option) =>
        `Follow-up "${option.nextNodeId}" of node "${step.id}" does not rejoin at "${step.nextNodeId}"`,
    );
}
