import fc from 'fast-check';
import { content } from '../../../test/support/shippedContent';
import { getGlossaryIndex, getProfileIndex } from './contentIndexes';
import { searchItems } from './searchItems';

const searchTermIds = (query) => searchItems(getGlossaryIndex(content), query).map(({ id }) => id);
const searchProfileIds = (query) =>
  searchItems(getProfileIndex(content), query).map(({ id }) => id);

describe('a glossary search', () => {
  test.each([
    ['tapse', 'tapse'],
    [' TAPSE ', 'tapse'],
    ["e'", 'e_prime'],
    ['E’', 'e_prime'],
    ['e prime', 'e_prime'],
    ['eprime', 'e_prime'],
    ["E/e'", 'e_e_prime_ratio'],
    ['e wave', 'e_wave'],
    ['b lines', 'b_lines'],
    ['B-line', 'b_lines'],
    ['blines', 'b_lines'],
    ['EF', 'lvef'],
    ['colour doppler', 'color_doppler'],
    ['non-invasive', 'niv'],
    ['Mcconnell’s', 'mcconnell'],
    ['taps', 'tapse'],
    ['point lung', 'lung_point'],
  ])('ranks the intended term first for %j', (query, expectedId) => {
    expect(searchTermIds(query)[0]).toBe(expectedId);
  });

  test('ranks every term first for its abbreviation', () => {
    const terms = content.glossary.filter((term) => term.abbreviation);
    expect(terms.map((term) => searchTermIds(term.abbreviation)[0])).toEqual(
      terms.map((term) => term.id),
    );
  });

  test('ranks every term first for its name', () => {
    expect(content.glossary.map(({ term }) => searchTermIds(term)[0])).toEqual(
      content.glossary.map((term) => term.id),
    );
  });

  test('finds a term by a word of its definition', () => {
    expect(searchTermIds('mainstem')).toContain('lung_pulse');
  });

  test('does not match a single letter apart from the word after it', () => {
    expect(searchTermIds('b lines')).not.toContain('barcode_sign');
  });

  test.each(['(', '*', '\\', '|', 'zzzz', 'щ'])('finds nothing for %j', (query) => {
    expect(searchTermIds(query)).toEqual([]);
  });

  test('ignores punctuation around a word', () => {
    expect(searchTermIds('(tapse*\\')).toEqual(searchTermIds('tapse'));
  });

  test('gives the same result for any query when it is padded and in capitals', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 6 }), (query) => {
        expect(searchTermIds(`  ${query.toUpperCase()} `)).toEqual(searchTermIds(query));
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('a profile search', () => {
  test.each([
    ['oedema', 'cardiogenic_edema'],
    ['hypovolaemia', 'hypovolemia'],
    ['hypovolae', 'hypovolemia'],
    ['haemorrhage', 'hypovolemia'],
    ['PE', 'pulmonary_embolism'],
    ['PTX', 'pneumothorax'],
    ['septic', 'vasoplegia'],
    ['LVOTO', 'lvot_obstruction'],
    ['b lines', 'cardiogenic_edema'],
    ['asthma', 'obstructive_airway_disease'],
  ])('ranks the intended profile first for %j', (query, expectedId) => {
    expect(searchProfileIds(query)[0]).toBe(expectedId);
  });

  test('finds a profile by a key finding', () => {
    expect(searchProfileIds('plethoric IVC')).toContain('tamponade');
  });

  test.each(['(', '*', '\\'])('finds nothing for %j', (query) => {
    expect(searchProfileIds(query)).toEqual([]);
  });
});
