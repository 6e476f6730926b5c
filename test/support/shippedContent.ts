import { rawContent } from '../../assets/content';
import { requireContent } from '../../src/services/content/loadContent';

export const content = requireContent(rawContent);

/** Returns a deep copy of the shipped content after `edit` has mutated it. */
export function editContent(edit: (copy: typeof content) => void) {
  const copy: typeof content = JSON.parse(JSON.stringify(content));
  edit(copy);
  return copy;
}
