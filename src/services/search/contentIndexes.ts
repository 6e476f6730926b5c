import { memoizeByContent } from './memoizeByContent';
import { buildSearchIndex } from './searchIndex';

export const getGlossaryIndex = memoizeByContent((content) =>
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

export const getProfileIndex = memoizeByContent((content) =>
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
