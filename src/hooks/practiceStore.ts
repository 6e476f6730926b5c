import { observable, type ObservableReadable } from '@legendapp/state';
import type { Content } from '../services/content/contentSchema';
import type { AppServices } from '../services/device/appServices';
import {
  deleteScores,
  readScores,
  writeScores,
  type Score,
  type Scores,
} from '../services/practice/scores';
import { attemptWrite } from '../services/storage/attemptWrite';

/** Each action returns false, and changes nothing, when its write fails. */
export interface PracticeStore {
  scores$: ObservableReadable<Scores>;
  saveScore(caseId: string, score: Score): boolean;
  resetScores(): boolean;
}

/** Uses only `settingsStorage`, so that practice and patient records never affect each other. */
export function createPracticeStore(
  { settingsStorage }: Pick<AppServices, 'settingsStorage'>,
  content: Content,
): PracticeStore {
  const caseIds = content.practiceCases.cases.map(({ id }) => id);
  const scores$ = observable(readScores(settingsStorage, caseIds));
  return {
    scores$,
    saveScore(caseId, score) {
      const scores = { ...scores$.peek(), [caseId]: score };
      const isWritten = attemptWrite(() => writeScores(settingsStorage, scores));
      if (isWritten) scores$.set(scores);
      return isWritten;
    },
    resetScores() {
      const isDeleted = attemptWrite(() => deleteScores(settingsStorage));
      if (isDeleted) scores$.set({});
      return isDeleted;
    },
  };
}
