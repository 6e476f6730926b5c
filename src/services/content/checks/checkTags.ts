import type { TagCondition } from '../schemas/tagConditionSchema';

/** Returns one error for each of `tags` that is not in `knownTags`. */
export function checkTags(
  tags: readonly string[],
  knownTags: readonly string[],
  location: string,
): string[] {
  return tags
    .filter((tag) => !knownTags.includes(tag))
    .map((tag) => `Unknown finding tag "${tag}" in ${location}`);
}

export function listConditionTags({ allOf = [], anyOf = [], noneOf = [] }: TagCondition): string[] {
  return [...allOf, ...anyOf, ...noneOf];
}
