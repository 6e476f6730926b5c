import type { Page } from '@playwright/test';
import { pressButton } from './actions';
import { answerSteps } from './runActions';

export async function openCase(page: Page, title: string) {
  await pressButton(page, new RegExp(`^${title}`));
}

export async function goToNextQuestion(page: Page) {
  await pressButton(page, /^(Next|Make the call|See the debrief)$/);
}

/** Presses the answer with each of `labels`, and moves past its feedback. */
export async function answerQuestions(page: Page, ...labels: string[]) {
  for (const label of labels) {
    await answerSteps(page, label);
    await goToNextQuestion(page);
  }
}
