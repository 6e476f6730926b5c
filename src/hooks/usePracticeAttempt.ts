import { useState } from 'react';
import { getById } from '../services/content/getById';
import {
  answerQuestion,
  calculateScore,
  createAttempt,
  goToNextQuestion,
  isFullyAnswered,
  type Attempt,
} from '../services/practice/attempt';
import { useContent, usePracticeStore, useServices } from './appState';

interface PracticeAttempt {
  attempt: Attempt;
  selectAnswer: (optionId: string) => void;
  showNextQuestion: () => void;
}

/** Holds an attempt in component state, and stores its score with the last answer. */
export function usePracticeAttempt(caseId: string, onWriteFailure: () => void): PracticeAttempt {
  const content = useContent();
  const { haptics } = useServices();
  const practiceStore = usePracticeStore();
  const [attempt, setAttempt] = useState(() =>
    createAttempt(content, getById(content.practiceCases.cases, caseId)),
  );

  return {
    attempt,
    selectAnswer(optionId) {
      const answeredAttempt = answerQuestion(attempt, optionId);
      haptics.playSelection();
      setAttempt(answeredAttempt);
      if (!isFullyAnswered(answeredAttempt)) return;
      if (!practiceStore.saveScore(caseId, calculateScore(answeredAttempt))) onWriteFailure();
    },
    showNextQuestion: () => setAttempt(goToNextQuestion(attempt)),
  };
}
