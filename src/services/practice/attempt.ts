import type { StepAnswer } from '../algorithm/run';
import type { Content } from '../content/contentSchema';
import { getById } from '../content/getById';
import type { Algorithm } from '../content/schemas/algorithmSchema';
import type { PracticeCase } from '../content/schemas/practiceCaseSchema';
import { listQuestions, type Question } from './listQuestions';
import type { Score } from './scores';

/** One pass through a case. It exists only in memory, and only its score is stored. */
export interface Attempt {
  practiceCase: PracticeCase;
  algorithm: Algorithm;
  questions: readonly Question[];
  /** Equals the number of questions once the learner has moved past the last one. */
  questionIndex: number;
  /** What the learner chose, by question id. */
  chosenOptionIds: Readonly<Record<string, string>>;
}

export function createAttempt(content: Content, practiceCase: PracticeCase): Attempt {
  return {
    practiceCase,
    algorithm: getById(content.algorithms, practiceCase.algorithmId),
    questions: listQuestions(content, practiceCase),
    questionIndex: 0,
    chosenOptionIds: {},
  };
}

export function getCurrentQuestion({ questions, questionIndex }: Attempt): Question | undefined {
  return questions[questionIndex];
}

/** Answers the current question. The first answer is final. */
export function answerQuestion(attempt: Attempt, optionId: string): Attempt {
  const { chosenOptionIds } = attempt;
  const question = getCurrentQuestion(attempt);
  if (!question || question.id in chosenOptionIds) return attempt;
  return { ...attempt, chosenOptionIds: { ...chosenOptionIds, [question.id]: optionId } };
}

/** Moves past the current question. An unanswered question blocks it. */
export function goToNextQuestion(attempt: Attempt): Attempt {
  const { chosenOptionIds, questionIndex } = attempt;
  const question = getCurrentQuestion(attempt);
  if (!question || !(question.id in chosenOptionIds)) return attempt;
  return { ...attempt, questionIndex: questionIndex + 1 };
}

/** Returns the expected answer of each answered step, whatever the learner chose. */
export function listRevealedAnswers({ questions, chosenOptionIds }: Attempt): StepAnswer[] {
  return questions
    .filter(({ id, node }) => node && id in chosenOptionIds)
    .map(({ id, expectedOptionId }) => ({ nodeId: id, optionId: expectedOptionId }));
}

export function countAnswers({ chosenOptionIds }: Attempt): number {
  return Object.keys(chosenOptionIds).length;
}

export function isFullyAnswered(attempt: Attempt): boolean {
  return countAnswers(attempt) === attempt.questions.length;
}

export function isCorrect(question: Question, optionId: string | undefined): boolean {
  if (optionId === undefined) return false;
  return optionId === question.expectedOptionId || optionId === question.alternativeOptionId;
}

/** Each step, the diagnosis and the first action count one point. */
export function calculateScore({ questions, chosenOptionIds }: Attempt): Score {
  return {
    correctCount: questions.filter((question) => isCorrect(question, chosenOptionIds[question.id]))
      .length,
    questionCount: questions.length,
  };
}
