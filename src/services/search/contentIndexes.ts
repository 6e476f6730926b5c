import { memoizeByObject } from '../cache/memoizeByObject';
import type { Content } from '../content/contentSchema';
import { buildSearchIndex } from './searchIndex';

/** Each index is built on first use, and not at launch. */
export const getGlossaryIndex = memoizeByObject((content: Content) =>
  buildSearchIndex(
    content.glossary,
    ({ abbreviation, term, synonyms = [], definition }) => ({
      abbreviations: abbreviation ? [abbreviation] : [],
      names: [term],
      synonyms,
      details: [definition],
    }),
    content.spellingVariants,
  ),
);

export const getProfileIndex = memoizeByObject((content: Content) =>
  buildSearchIndex(
    content.profiles,
    ({ name, synonyms, signature, keyFindings, description }) => ({
      abbreviations: [],
      names: [name],
      // The signature weighs as a synonym, since other profiles mention its findings in passing.
      synonyms: [...synonyms, signature],
      details: [...keyFindings, description],
    }),
    content.spellingVariants,
  ),
);
