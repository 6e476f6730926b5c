import type { Content } from '../content/contentSchema';
import type { AdviceItem } from '../content/schemas/adviceSchema';
import { matchesCondition } from './matchesCondition';
import type { Advice } from './runResult';

/**
 * Returns `items` in order, replacing each one that `findingTags` make unsafe with the reason of
 * the first matching conflict. A reason appears once, at the position of the first item it replaces.
 */
export function resolveAdvice(
  content: Content,
  items: readonly AdviceItem[],
  findingTags: readonly string[],
): Advice[] {
  const advice: Advice[] = [];
  for (const { text, interventions } of items) {
    const conflict =
      interventions &&
      content.conflicts.find(
        (candidate) =>
          interventions.some((intervention) => candidate.interventions.includes(intervention)) &&
          matchesCondition(candidate.condition, findingTags),
      );
    if (!conflict) {
      advice.push({ text, isWithheld: false });
    } else if (!advice.some((entry) => entry.text === conflict.reason)) {
      advice.push({ text: conflict.reason, isWithheld: true });
    }
  }
  return advice;
}
