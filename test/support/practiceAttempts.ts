import { getById } from '../../src/services/content/getById';
import {
  answerQuestion,
  createAttempt,
  goToNextQuestion,
} from '../../src/services/practice/attempt';
import { listQuestions } from '../../src/services/practice/listQuestions';
import { content } from './shippedContent';

export function getCase(caseId: string, source = content) {
  return getById(source.practiceCases.cases, caseId);
}

export function getQuestion(caseId: string, questionId: string) {
  return getById(listQuestions(content, getCase(caseId)), questionId);
}

export function startAttempt(caseId: string) {
  return createAttempt(content, getCase(caseId));
}

/** Plays a case to its end with the expected answers, except for `chosenOptionIds`. */
export function playCase(caseId: string, chosenOptionIds: Record<string, string> = {}) {
  let attempt = startAttempt(caseId);
  for (const { id, expectedOptionId } of attempt.questions) {
    attempt = answerQuestion(attempt, chosenOptionIds[id] ?? expectedOptionId);
    attempt = goToNextQuestion(attempt);
  }
  return attempt;
}
