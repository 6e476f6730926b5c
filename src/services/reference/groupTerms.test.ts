import { groupTerms } from './groupTerms';

function groupNames(...names) {
  return groupTerms(names.map((term) => ({ term }))).map(({ initial, terms }) => [
    initial,
    ...terms.map(({ term }) => term),
  ]);
}

test('groups terms in alphabetical order, whatever their case or accent', () => {
  expect(groupNames('Empyema', 'B-lines', 'e′', 'Écho')).toEqual([
    ['B', 'B-lines'],
    ['E', 'e′', 'Écho', 'Empyema'],
  ]);
});

test('lists terms that start with a digit last', () => {
  expect(groupNames('60/60 sign', 'Afterload')).toEqual([
    ['A', 'Afterload'],
    ['#', '60/60 sign'],
  ]);
});
