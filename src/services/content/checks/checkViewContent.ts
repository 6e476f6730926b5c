import type { Content } from '../contentSchema';
import { checkUniqueIds } from './checkIds';

export function checkViewContent(content: Content): string[] {
  return checkUniqueIds(content.ultrasoundViews, 'ultrasoundViews');
}
