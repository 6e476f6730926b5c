import { getCase } from '../../../test/support/practiceAttempts';
import { findNextCase } from './findNextCase';

const cases = ['first', 'second', 'third'].map((id) => ({ ...getCase('clinic'), id }));
const SCORE = { correctCount: 1, questionCount: 2 };

test('skips a case that has a score', () => {
  expect(findNextCase(cases, 'first', { second: SCORE })?.id).toBe('third');
});

test('wraps around after the last case', () => {
  expect(findNextCase(cases, 'third', {})?.id).toBe('first');
});

test('returns the following case when every case has a score', () => {
  expect(findNextCase(cases, 'second', { first: SCORE, second: SCORE, third: SCORE })?.id).toBe(
    'third',
  );
});
