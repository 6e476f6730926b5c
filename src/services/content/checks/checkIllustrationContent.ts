import type { Content } from '../contentSchema';
import { checkUniqueIds } from './checkIds';

export function checkIllustrationContent(content: Content): string[] {
  return checkUniqueIds(content.illustrations, 'illustrations');
}
