import { content, editContent } from './support/shippedContent';

/** A word with two capitals, such as "LVOT" or "SpO2", or a letter with a prime. */
const ABBREVIATION = /\b[A-Za-z0-9]*[A-Z][a-z0-9]*[A-Z][A-Za-z0-9]*\b|\b[A-Za-z]′/g;

function listStrings(value) {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' ? Object.values(value).flatMap(listStrings) : [];
}

function listUndefinedAbbreviations({ glossary, algorithms, calculators, tamponadeCriteria }) {
  const names = glossary.flatMap(({ term, abbreviation, synonyms }) =>
    listStrings([term, abbreviation, synonyms]).map((name) => name.toUpperCase()),
  );
  const steps = algorithms.map((algorithm) => algorithm.nodes);
  const text = listStrings([steps, calculators, tamponadeCriteria]).join(' ');
  return [...new Set(text.match(ABBREVIATION))].filter(
    (abbreviation) => !names.includes(abbreviation.toUpperCase()),
  );
}

describe('the glossary', () => {
  test('defines every abbreviation that a step or calculator uses', () => {
    expect(listUndefinedAbbreviations(content)).toEqual([]);
  });

  test('fails the coverage check when an abbreviation in use is removed', () => {
    const editedContent = editContent((copy) => {
      copy.glossary = copy.glossary.filter((term) => term.id !== 'vti');
    });
    expect(listUndefinedAbbreviations(editedContent)).toEqual(['VTI']);
  });

  test('has at least 60 terms', () => {
    expect(content.glossary.length).toBeGreaterThanOrEqual(60);
  });

  test.each(['E wave', 'E′', 'VTI', 'LVEF', 'MAPSE', 'TAPSE'])('gives a range for %s', (name) => {
    const entry = content.glossary.find((term) => (term.abbreviation ?? term.term) === name);
    expect(entry.normalValueIds.length).toBeGreaterThan(0);
  });
});

describe('the normal values', () => {
  const normalValues = content.normalValues.flatMap((table) => table.values);

  test('have at least 28 rows', () => {
    expect(normalValues.length).toBeGreaterThanOrEqual(28);
  });

  test('have a note on each range whose source is convention', () => {
    const labeledValues = normalValues.filter(({ note }) => note?.includes('not from a guideline'));
    expect(labeledValues).toEqual(normalValues.filter(({ sourceId }) => sourceId === 'convention'));
  });
});
