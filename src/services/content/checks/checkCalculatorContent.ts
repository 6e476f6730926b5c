import type { Content } from '../contentSchema';
import { checkUniqueIds } from './checkIds';

export function checkCalculatorContent(content: Content): string[] {
  return checkUniqueIds(content.calculators, 'calculators');
}
