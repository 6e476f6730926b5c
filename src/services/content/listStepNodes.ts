import type { Algorithm, StepNode } from './schemas/algorithmSchema';

export function listStepNodes(algorithm: Algorithm): StepNode[] {
  return algorithm.nodes.filter((node) => node.kind !== 'terminal');
}
