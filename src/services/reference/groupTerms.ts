import type { GlossaryTerm } from '../content/schemas/referenceSchemas';
import { normalizeText } from '../search/normalizeText';

interface TermGroup {
  /** A capital letter, or "#" for terms that start with a digit. */
  initial: string;
  terms: GlossaryTerm[];
}

/** Sorts `terms` word by word and groups them by their initial. */
export function groupTerms(terms: readonly GlossaryTerm[]): TermGroup[] {
  const sortedEntries = terms
    .map((term) => ({ term, sortKey: normalizeText(term.term) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
  const termsByInitial = new Map<string, GlossaryTerm[]>();
  for (const { term, sortKey } of sortedEntries) {
    const initial = sortKey.charAt(0).toUpperCase().replace(/\d/, '#');
    termsByInitial.set(initial, [...(termsByInitial.get(initial) ?? []), term]);
  }
  const groups = [...termsByInitial].map(([initial, terms]) => ({ initial, terms }));
  // Digits sort before letters, but an index lists them last.
  return groups.sort(
    (first, second) => Number(first.initial === '#') - Number(second.initial === '#'),
  );
}
