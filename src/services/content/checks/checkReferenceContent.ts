import type { Content } from '../contentSchema';
import { checkUniqueIds } from './checkIds';

export function checkReferenceContent(content: Content): string[] {
  return checkUniqueIds(content.glossary, 'glossary');
}
