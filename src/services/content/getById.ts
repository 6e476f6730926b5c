/** Returns the item with `id`. Use it for references that `loadContent` has verified. */
export function getById<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Error(`Unknown id "${id}"`);
  return item;
}
