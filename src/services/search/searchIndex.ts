import type { SpellingVariant } from '../content/schemas/referenceSchemas';
import { normalizeText } from './normalizeText';

/** The searchable text of an item, in descending order of weight. */
interface SearchFields {
  abbreviations: readonly string[];
  names: readonly string[];
  synonyms: readonly string[];
  details: readonly string[];
}

/** Each field holds every spelling of its texts, normalized and joined by `joinPhrases`. */
export type SearchEntry<Item> = { item: Item } & Record<keyof SearchFields, string>;

const HYPHEN = /[-\u2010\u2011]/g;

/**
 * Joins phrases as "| one | two words |", so that `includes` can test for a whole phrase, the start
 * of a phrase or the start of a word.
 */
function joinPhrases(phrases: readonly string[]): string {
  return `| ${phrases.join(' | ')} |`;
}

export function buildSearchIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
  spellingVariants: readonly SpellingVariant[],
): SearchEntry<Item>[] {
  const variantByWord = new Map(
    spellingVariants.map(({ word, variant }) => [normalizeText(word), normalizeText(variant)]),
  );

  function listSpellings(text: string): string[] {
    const phrase = normalizeText(text);
    const variantWords = phrase.split(' ').map((word) => variantByWord.get(word) ?? word);
    const unhyphenatedText = text.replace(HYPHEN, '');
    const unhyphenatedPhrase = unhyphenatedText === text ? phrase : normalizeText(unhyphenatedText);
    return [...new Set([phrase, variantWords.join(' '), unhyphenatedPhrase])];
  }

  return items.map((item) => {
    const { abbreviations, names, synonyms, details } = getFields(item);
    return {
      item,
      abbreviations: joinPhrases(abbreviations.flatMap(listSpellings)),
      names: joinPhrases(names.flatMap(listSpellings)),
      synonyms: joinPhrases(synonyms.flatMap(listSpellings)),
      details: joinPhrases(listSpellings(details.join(' '))),
    };
  });
}
