import type { Page } from '@playwright/test';
import { getField, openApp, openTab, pressButton } from './support/actions';
import { getResult, openCalculator, toggleItems, typeValues } from './support/calculatorActions';
import { expect, test } from './support/fixtures';
import { openRecord } from './support/historyActions';
import { answerSteps, startRun } from './support/runActions';

async function measureLvotVti(page: Page, vtiText: string) {
  await pressButton(page, 'Measure: Cardiac output');
  await typeValues(page, { 'LVOT diameter': '20', 'LVOT VTI': vtiText, 'Heart rate': '90' });
  await pressButton(page, 'Use result');
  await pressButton(page, 'Next');
}

async function runGuidedLegRaise(page: Page, baselineText: string, postText: string) {
  await pressButton(page, 'Measure: VTI variation');
  await pressButton(page, 'Guided leg raise');
  await typeValues(page, { 'Baseline VTI': baselineText });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start timer');
  await page.clock.setSystemTime(Date.now() + 61_000);
  await typeValues(page, { 'Post-challenge VTI': postText });
  await pressButton(page, 'Use result');
  await pressButton(page, 'Next');
}

async function saveAndRepeat(page: Page, saveButtonName: string) {
  await pressButton(page, saveButtonName);
  await getField(page, 'Label').fill('Bed 4');
  await pressButton(page, 'Save');
  await openApp(page);
  await openTab(page, 'History');
  await openRecord(page, /Bed 4/);
  await pressButton(page, 'Repeat');
}

function getChange(page: Page, text: string | RegExp) {
  return page.getByRole('group', { name: text });
}

test.beforeEach(({ page }) => openApp(page));

test('a run with a low VTI and a guided leg raise is compared with its repeat', async ({
  page,
}) => {
  await startRun(page, 'Shock');
  await answerSteps(page, 'Intermediate');
  await measureLvotVti(page, '13');
  await runGuidedLegRaise(page, '13', '16');
  await pressButton(page, 'Result');
  await saveAndRepeat(page, 'Save run');

  await answerSteps(page, 'Intermediate');
  await measureLvotVti(page, '20');
  await pressButton(page, 'Result');
  await expect(getChange(page, /earlier Hypovolemia/)).toBeVisible();
  await expect(
    getChange(page, 'Stroke volume: earlier Low VTI, this time Preserved VTI'),
  ).toBeVisible();
  await expect(getChange(page, 'LVOT VTI: earlier 13 cm, this time 20 cm')).toBeVisible();
  await expect(getChange(page, /VTI change: earlier \+23\.1%/)).toBeVisible();
});

test('a repeated calculation is compared with its predecessor as it is typed', async ({ page }) => {
  await openCalculator(page, 'IVC collapsibility');
  await typeValues(page, { 'Maximum diameter': '22', 'Minimum diameter': '8' });
  await saveAndRepeat(page, 'Save result');

  await expect(getResult(page)).toContainText('Enter both diameters');
  await typeValues(page, { 'Maximum diameter': '25', 'Minimum diameter': '23' });
  await expect(getChange(page, 'Collapsibility: earlier 63.6%, this time 8.0%')).toBeVisible();
});

test('an override hides the deferral of the predecessor', async ({ page }) => {
  await openCalculator(page, 'Tamponade score');
  await toggleItems(page, ['Moderate effusion']);
  await saveAndRepeat(page, 'Save result');

  await toggleItems(page, ['Large, circumferential effusion']);
  await expect(getChange(page, 'Total score: earlier 1, this time 3')).toBeVisible();
  await toggleItems(page, ['In shock']);
  await expect(page.getByText(/defer/i).filter({ visible: true })).toHaveCount(0);
});

test('Cancel leaves the step unanswered', async ({ page }) => {
  await startRun(page, 'Shock');
  await pressButton(page, 'Measure: IVC collapsibility');
  await typeValues(page, { 'Maximum diameter': '22', 'Minimum diameter': '8' });
  await expect(getResult(page)).toContainText('63.6%');
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
  await expect(page.getByText('63.6%')).toHaveCount(0);
});
