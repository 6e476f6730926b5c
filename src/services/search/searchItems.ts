import { normalizeText } from './normalizeText';
import type { SearchEntry } from './searchIndex';

type FieldMatcher = (field: string) => boolean;
type EntryMatcher = (entry: SearchEntry<unknown>) => boolean;

/** Returns the ways in which an entry can match the normalized `phrase`, best first. */
function createMatchers(phrase: string): EntryMatcher[] {
  const spellings = [phrase, phrase.replace(/ /g, '')];
  // A single letter stays with the next word: "b line" must not match "both" and "A-lines".
  const words = phrase.match(/(?:\b\w )*\w+/g) ?? [];

  const createMatcher = (prefix: string, suffix: string): FieldMatcher => {
    const patterns = spellings.map((spelling) => `${prefix}${spelling}${suffix}`);
    return (field) => patterns.some((pattern) => field.includes(pattern));
  };
  const equalsPhrase = createMatcher('| ', ' |');
  const startsWithPhrase = createMatcher('| ', '');
  const containsPhrase = createMatcher(' ', '');
  const containsWords: FieldMatcher = (field) => words.every((word) => field.includes(` ${word}`));

  return [
    (entry) => equalsPhrase(entry.abbreviations),
    (entry) => equalsPhrase(entry.names),
    (entry) => equalsPhrase(entry.synonyms),
    (entry) => startsWithPhrase(entry.abbreviations) || startsWithPhrase(entry.names),
    (entry) => containsPhrase(entry.names),
    (entry) => startsWithPhrase(entry.synonyms),
    (entry) => containsWords(entry.abbreviations + entry.names + entry.synonyms),
    (entry) => containsPhrase(entry.details),
    (entry) => containsWords(entry.abbreviations + entry.names + entry.synonyms + entry.details),
  ];
}

/**
 * Returns the items that match `query`, best first and otherwise in index order. A query without a
 * letter or digit matches nothing.
 */
export function searchItems<Item>(index: readonly SearchEntry<Item>[], query: string): Item[] {
  const phrase = normalizeText(query);
  if (phrase === '') return [];
  const matchers = createMatchers(phrase);
  return index
    .map((entry) => ({ item: entry.item, rank: matchers.findIndex((isMatch) => isMatch(entry)) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
