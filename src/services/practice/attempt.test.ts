import { playCase, startAttempt } from '../../../test/support/practiceAttempts';
import {
  answerQuestion,
  calculateScore,
  getCurrentQuestion,
  goToNextQuestion,
  listRevealedAnswers,
} from './attempt';

const CASE_ID = 'clinic';

test('an unanswered question blocks the next one', () => {
  const attempt = startAttempt(CASE_ID);
  expect(goToNextQuestion(attempt)).toBe(attempt);
});

test('the first answer to a question is final', () => {
  const attempt = answerQuestion(answerQuestion(startAttempt(CASE_ID), 'collapsing'), 'plethoric');
  expect(attempt.chosenOptionIds).toEqual({ ivc: 'collapsing' });
});

test('no answer is revealed for a step that the learner has not reached', () => {
  const attempt = answerQuestion(startAttempt(CASE_ID), 'plethoric');
  expect(listRevealedAnswers(attempt)).toEqual([{ nodeId: 'ivc', optionId: 'plethoric' }]);
});

test('after an incorrect answer, the expected one is revealed', () => {
  const attempt = answerQuestion(startAttempt(CASE_ID), 'collapsing');
  expect(listRevealedAnswers(attempt)).toEqual([{ nodeId: 'ivc', optionId: 'plethoric' }]);
});

test('no question is current after the first action', () => {
  expect(getCurrentQuestion(playCase(CASE_ID))).toBeUndefined();
});

test('each incorrect answer costs one point', () => {
  const attempt = playCase(CASE_ID, { ivc: 'indeterminate', 'call:diagnosis': 'rv_failure' });
  expect(calculateScore(attempt)).toEqual({ correctCount: 11, questionCount: 13 });
});

test('an alternative answer costs no point', () => {
  const attempt = playCase(CASE_ID, { left_ventricle: 'underfilled' });
  expect(calculateScore(attempt)).toEqual({ correctCount: 13, questionCount: 13 });
});

test('an unanswered question earns no point', () => {
  expect(calculateScore(startAttempt(CASE_ID)).correctCount).toBe(0);
});
