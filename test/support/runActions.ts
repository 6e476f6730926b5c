import { advanceTime, pressButton } from './renderApp';

const ANSWER_LOCK_DURATION_MS = 350;

export async function startRun(algorithmName: 'Shock' | 'Dyspnea') {
  await pressButton(new RegExp(`^Start ${algorithmName}`));
}

export async function waitForAnswerUnlock() {
  await advanceTime(ANSWER_LOCK_DURATION_MS);
}

/** Presses the answer with each of `labels`, one step after the other. */
export async function answerSteps(...labels: string[]) {
  for (const label of labels) {
    await waitForAnswerUnlock();
    await pressButton(new RegExp(`^${label}(,|$)`));
  }
}

export async function jumpToBlock(blockName: string) {
  await pressButton(new RegExp(`^${blockName}, \\d+ of`));
}

export async function dismissAlert() {
  await pressButton('Continue scan');
}
