import type { Locator } from '@playwright/test';
import { getButton, openApp, pressButton } from './support/actions';
import { openCalculator, typeValues } from './support/calculatorActions';
import { expect, test } from './support/fixtures';
import { answerSteps, jumpToBlock, startRun } from './support/runActions';

/** Clicks the center of `control` without waiting until it accepts clicks. */
function clickAtOnce(control: Locator) {
  return control.click({ force: true });
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openApp(page);
});

/** Presses `control` with the timers stopped, so that the next click counts as a double tap. */
async function pressFirstTap(control: Locator) {
  const page = control.page();
  await control.click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await control.click();
}

test('a second tap does not confirm a dialog', async ({ page }) => {
  await startRun(page, 'Shock');
  await answerSteps(page, 'Plethoric');
  await pressButton(page, 'Leave run');
  await pressFirstTap(getButton(page, /^Start Dyspnea/));
  await clickAtOnce(getButton(page, 'Discard and start'));
  await expect(page.getByText('Discard the unsaved run?')).toBeAttached();
});

test('a second tap does not dismiss a time-critical alert', async ({ page }) => {
  await startRun(page, 'Shock');
  await jumpToBlock(page, 'Obstruction');
  await pressFirstTap(getButton(page, /^With chamber collapse/));
  await clickAtOnce(getButton(page, 'Continue scan'));
  await expect(page.getByRole('heading', { name: 'Time-critical finding' })).toBeAttached();
});

test('a second tap after the unit question does not save', async ({ page }) => {
  await openCalculator(page, 'IVC');
  await typeValues(page, { 'Maximum diameter': '2,5', 'Minimum diameter': '2,3' });
  await pressFirstTap(getButton(page, /^Keep/));
  await clickAtOnce(getButton(page, 'Save result'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a second tap does not skip the leg raise precaution', async ({ page }) => {
  await openCalculator(page, 'VTI');
  await pressButton(page, 'Guided leg raise');
  await typeValues(page, { 'Baseline VTI': '14' });
  await pressFirstTap(getButton(page, 'Continue'));
  await clickAtOnce(getButton(page, 'Start timer'));
  await expect(page.getByText(/raised intracranial pressure/)).toBeVisible();
});
