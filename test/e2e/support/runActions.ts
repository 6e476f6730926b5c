import type { Page } from '@playwright/test';
import { pressButton } from './actions';

export async function startRun(page: Page, algorithmName: 'Shock' | 'Dyspnea') {
  await pressButton(page, new RegExp(`^Start ${algorithmName}`));
}

/** Presses the answer with each of `labels`. Playwright waits until an answer is enabled. */
export async function answerSteps(page: Page, ...labels: string[]) {
  for (const label of labels) await pressButton(page, new RegExp(`^${label}(,|$)`));
}

export async function jumpToBlock(page: Page, blockName: string) {
  await pressButton(page, new RegExp(`^${blockName}, \\d+ of`));
}

export async function dismissAlert(page: Page) {
  await pressButton(page, 'Continue scan');
}
