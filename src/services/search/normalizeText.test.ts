import { normalizeText } from './normalizeText';

test.each([
  ['letter case', 'TaPsE', 'tapse'],
  ['outer and repeated spaces', '  lung \t point ', 'lung point'],
  ['accents', 'Ristić', 'ristic'],
  ['hyphens', 'M‑mode', 'm mode'],
  ['a plural', 'B-lines', 'b line'],
  ['a possessive', 'McConnell’s sign', 'mcconnell sign'],
  ['quotation marks', "'shock'", 'shock'],
  ['subscripts', 'SpO₂', 'spo2'],
])('normalizes %s', (_description, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each(["e'", 'E’', 'e‘', 'e′', 'e`', 'e´', 'e-prime'])('spells out the prime in %s', (text) => {
  expect(normalizeText(text)).toBe('e prime');
});
