import { content } from '../../../test/support/shippedContent';
import { findTerms } from './findTerms';

const findLabels = (...texts) => findTerms(content, texts).map((match) => match.label);

test('lists terms in order of first occurrence', () => {
  expect(findLabels('TAPSE and VTI', 'Then the IVC')).toEqual(['TAPSE', 'VTI', 'IVC']);
});

test('lists a term once under all its names', () => {
  expect(findLabels('LVEF, or ejection fraction', 'Low LVEF')).toEqual(['LVEF']);
});

test('labels a term with its abbreviation when any text uses it', () => {
  expect(findLabels('Inferior vena cava', 'Is the IVC small?')).toEqual(['IVC']);
});

test('labels a synonym with the full term', () => {
  expect(findLabels('Do a leg raise')).toEqual(['Passive leg raise']);
});

test('prefers the longest name', () => {
  expect(findLabels('LVOT obstruction', 'E/e′')).toEqual(['LVOT obstruction', 'E/e′ ratio']);
});

test('matches a singular and a plural', () => {
  expect(findLabels('One B-line and air bronchograms')).toEqual(['B-lines', 'Air bronchogram']);
});

test('does not match an acronym in lower case', () => {
  expect(findLabels('A fast jet, in blue')).toEqual([]);
});

test('does not match inside a word', () => {
  expect(findLabels('SAMPLE PEAK')).toEqual([]);
});
