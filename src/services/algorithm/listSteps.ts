import { getById } from '../content/getById';
import type { Algorithm, StepNode, StepOption } from '../content/schemas/algorithmSchema';
import type { Run, StepAnswer } from './run';

export interface Step {
  node: StepNode;
  /** The chosen answer, if any. */
  option: StepOption | undefined;
}

/** Returns the steps that apply given `path`: every main step, and the follow-ups of its answers. */
export function listSteps(algorithm: Algorithm, path: readonly StepAnswer[]): Step[] {
  const steps: Step[] = [];
  let node = getById(algorithm.nodes, algorithm.startNodeId);
  while (node.kind !== 'terminal') {
    const nodeId = node.id;
    const answer = path.find((candidate) => candidate.nodeId === nodeId);
    const option = answer && getById(node.options, answer.optionId);
    steps.push({ node, option });
    node = getById(algorithm.nodes, option?.nextNodeId ?? node.nextNodeId);
  }
  return steps;
}

export function getCurrentStep(steps: readonly Step[], { currentNodeId }: Run): Step {
  const step = steps.find(({ node }) => node.id === currentNodeId);
  if (!step) throw new Error(`currentNodeId "${currentNodeId}" is not a step of this run`);
  return step;
}
