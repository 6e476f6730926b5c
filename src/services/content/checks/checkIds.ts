interface Identified {
  id: string;
}

/** Returns one error for each id that occurs more than once in `items`. */
export function checkUniqueIds(items: readonly Identified[], collectionName: string): string[] {
  const seenIds = new Set<string>();
  const errors: string[] = [];
  for (const { id } of items) {
    if (seenIds.has(id)) errors.push(`Duplicate id "${id}" in ${collectionName}`);
    seenIds.add(id);
  }
  return errors;
}

/** Returns one error for each of `ids` that no item of `targets` has. `undefined` is skipped. */
export function checkReferences(
  ids: readonly (string | undefined)[],
  targets: readonly Identified[],
  fieldName: string,
  location: string,
): string[] {
  return ids
    .filter((id) => id !== undefined && !targets.some((target) => target.id === id))
    .map((id) => `Unknown ${fieldName} "${id}" in ${location}`);
}
