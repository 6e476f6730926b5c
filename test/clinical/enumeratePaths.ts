import type { StepAnswer } from '../../src/services/algorithm/run';
import { getById } from '../../src/services/content/getById';
import type { Algorithm } from '../../src/services/content/schemas/algorithmSchema';

/** Calls `visitPath` with each complete path of `algorithm`. The array is reused between calls. */
export function enumeratePaths(algorithm: Algorithm, visitPath: (path: StepAnswer[]) => void) {
  const path: StepAnswer[] = [];

  function visitNode(nodeId: string) {
    const node = getById(algorithm.nodes, nodeId);
    if (node.kind === 'terminal') {
      visitPath(path);
      return;
    }
    for (const option of node.options) {
      path.push({ nodeId, optionId: option.id });
      visitNode(option.nextNodeId ?? node.nextNodeId);
      path.pop();
    }
  }

  visitNode(algorithm.startNodeId);
}
