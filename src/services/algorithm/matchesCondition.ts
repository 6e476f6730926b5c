import type { TagCondition } from '../content/schemas/tagConditionSchema';

export function matchesCondition(condition: TagCondition, findingTags: readonly string[]): boolean {
  const isPresent = (tag: string): boolean => findingTags.includes(tag);
  const { allOf, anyOf, noneOf } = condition;
  return (
    (allOf?.every(isPresent) ?? true) &&
    (anyOf?.some(isPresent) ?? true) &&
    !noneOf?.some(isPresent)
  );
}
