import type { Run } from '../algorithm/run';
import { answerStep, createRun, goToNextStep } from '../algorithm/runTransitions';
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
  /** Holds the expected answer of each answered step, whatever the learner chose. */
  run: Run;
}

export function createAttempt(
  content: Content,
  practiceCase: PracticeCase,
  currentTime: string,
): Attempt {
  const algorithm = getById(content.algorithms, practiceCase.algorithmId);
  return {
    practiceCase,
    algorithm,
    questions: listQuestions(content, practiceCase),
    questionIndex: 0,
    chosenOptionIds: {},
    run: createRun(algorithm, {
      id: practiceCase.id,
      contentVersion: content.manifest.version,
      startedAt: currentTime,
    }),
  };
}

export function getCurrentQuestion({ questions, questionIndex }: Attempt): Question | undefined {
  return questions[questionIndex];
}

/** Answers the current question. The first answer is final. */
export function answerQuestion(attempt: Attempt, optionId: string): Attempt {
  const { algorithm, chosenOptionIds, run } = attempt;
  const question = getCurrentQuestion(attempt);
  if (!question || question.id in chosenOptionIds) return attempt;
  return {
    ...attempt,
    chosenOptionIds: { ...chosenOptionIds, [question.id]: optionId },
    run: question.node ? answerStep(algorithm, run, question.id, question.expectedOptionId) : run,
  };
}

/** Moves past the current question. An unanswered question blocks it. */
export function goToNextQuestion(attempt: Attempt, currentTime: string): Attempt {
  const { algorithm, chosenOptionIds, questionIndex, run } = attempt;
  const question = getCurrentQuestion(attempt);
  if (!question || !(question.id in chosenOptionIds)) return attempt;
  return {
    ...attempt,
    questionIndex: questionIndex + 1,
    run: question.node ? goToNextStep(algorithm, run, currentTime) : run,
  };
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
