import type { Content } from '../contentSchema';
import { checkUniqueIds } from './checkIds';

export function checkAlgorithmContent(content: Content): string[] {
  return checkUniqueIds(content.algorithms, 'algorithms');
}
