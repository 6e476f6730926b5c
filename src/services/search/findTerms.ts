import { memoizeByObject } from '../cache/memoizeByObject';
import type { Content } from '../content/contentSchema';
import type { GlossaryTerm } from '../content/schemas/referenceSchemas';
import { normalizeText } from './normalizeText';

interface TermMatch {
  term: GlossaryTerm;
  /** The abbreviation if the text uses it, and otherwise the full term. */
  label: string;
}

interface Candidate extends TermMatch {
  /** The term, its abbreviation or one of its synonyms. */
  name: string;
  words: string[];
}

const ACRONYM = /^[A-Z]+$/;

/** Maps a word to the glossary names that start with it, longest first. */
const getCandidatesByFirstWord = memoizeByObject((content: Content) => {
  const candidatesByFirstWord = new Map<string | undefined, Candidate[]>();
  for (const term of content.glossary) {
    for (const name of [term.term, term.abbreviation ?? [], term.synonyms ?? []].flat()) {
      const words = normalizeText(name).split(' ');
      const candidates = candidatesByFirstWord.get(words[0]) ?? [];
      candidates.push({ term, label: name === term.abbreviation ? name : term.term, name, words });
      candidatesByFirstWord.set(words[0], candidates);
    }
  }
  for (const candidates of candidatesByFirstWord.values()) {
    candidates.sort((first, second) => second.words.length - first.words.length);
  }
  return candidatesByFirstWord;
});

/**
 * Returns each glossary term that occurs in `texts`, in order of first occurrence. The longest name
 * wins, and an acronym must be in capitals: "FAST" is a term and "fast" is not.
 */
export function findTerms(content: Content, texts: readonly string[]): TermMatch[] {
  const candidatesByFirstWord = getCandidatesByFirstWord(content);
  const matchByTermId = new Map<string, TermMatch>();
  for (const text of texts) {
    const textWords = normalizeText(text).split(' ');
    let wordIndex = 0;
    while (wordIndex < textWords.length) {
      const match = candidatesByFirstWord
        .get(textWords[wordIndex])
        ?.find(
          ({ name, words }) =>
            words.every((word, offset) => word === textWords[wordIndex + offset]) &&
            (!ACRONYM.test(name) || text.includes(name)),
        );
      if (match && (match.name === match.term.abbreviation || !matchByTermId.has(match.term.id))) {
        matchByTermId.set(match.term.id, match);
      }
      wordIndex += match?.words.length ?? 1;
    }
  }
  return [...matchByTermId.values()];
}
