import type { Content } from '../content/contentSchema';
import type { Profile } from '../content/schemas/profileSchema';
import type { GlossaryTerm } from '../content/schemas/referenceCollections';
import { memoizeByContent } from './memoizeByContent';
import { buildSearchIndex } from './searchIndex';
import { searchItems } from './searchItems';

const getGlossaryIndex = memoizeByContent((content) =>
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

const getProfileIndex = memoizeByContent((content) =>
  buildSearchIndex(
    content.profiles,
    ({ name, synonyms, signature, keyFindings, description }) => ({
      abbreviations: [],
      names: [name],
      synonyms,
      details: [signature, ...keyFindings, description],
    }),
    content.spellingVariants,
  ),
);

export function searchGlossary(content: Content, query: string): GlossaryTerm[] {
  return searchItems(getGlossaryIndex(content), query);
}

export function searchProfiles(content: Content, query: string): Profile[] {
  return searchItems(getProfileIndex(content), query);
}
