import { editContent } from '../../../test/support/shippedContent';
import { resolveAdvice } from './resolveAdvice';

const content = editContent((copy) => {
  copy.conflicts = [
    { id: 'specific', condition: { allOf: ['a', 'b'] }, reason: 'A and B' },
    { id: 'general', condition: { anyOf: ['a', 'b'], noneOf: ['c'] }, reason: 'A or B' },
  ].map((conflict) => ({ ...conflict, interventions: ['x', 'y'], sourceIds: [] }));
});

const ITEMS = [{ text: 'Do X', interventions: ['x'] }, { text: 'Do Z' }];

test('advice is shown when no condition holds', () => {
  expect(resolveAdvice(content, ITEMS, [])).toEqual([
    { text: 'Do X', isWithheld: false },
    { text: 'Do Z', isWithheld: false },
  ]);
});

test('the reason takes the position of the withheld item', () => {
  expect(resolveAdvice(content, ITEMS, ['b'])).toEqual([
    { text: 'A or B', isWithheld: true },
    { text: 'Do Z', isWithheld: false },
  ]);
});

test('the first matching conflict supplies the reason', () => {
  expect(resolveAdvice(content, ITEMS, ['a', 'b'])[0].text).toBe('A and B');
});

test('a noneOf tag disables the conflict', () => {
  expect(resolveAdvice(content, ITEMS, ['a', 'c'])[0].isWithheld).toBe(false);
});

test('a reason that withholds two items appears once', () => {
  const advice = resolveAdvice(content, [...ITEMS, { text: 'Do Y', interventions: ['y'] }], ['a']);
  expect(advice.map(({ text }) => text)).toEqual(['A or B', 'Do Z']);
});
