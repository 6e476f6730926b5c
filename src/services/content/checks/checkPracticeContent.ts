import type { Content } from '../contentSchema';
import { checkUniqueIds } from './checkIds';

export function checkPracticeContent(content: Content): string[] {
  return checkUniqueIds(content.practiceCases, 'practiceCases');
}
