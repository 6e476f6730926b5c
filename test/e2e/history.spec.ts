import type { Page } from '@playwright/test';
import { insertRecordCopies } from '../../dev/sampleHistory';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildCalculationRecord } from '../support/recordBuilders';
import { getButton, getField, goBack, openApp, openTab, pressButton } from './support/actions';
import { typeValues } from './support/calculatorActions';
import { expect, test } from './support/fixtures';
import { openRecord, scrollToRecord } from './support/historyActions';
import { answerSteps, startRun } from './support/runActions';

const EMPTY_TITLE = 'No saved assessments yet';

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function saveRun(page: Page, label: string) {
  await pressButton(page, 'Save run');
  await getField(page, 'Label').fill(label);
  await pressButton(page, 'Save');
}

async function saveShortRun(page: Page, label: string) {
  await startRun(page, 'Shock');
  await answerSteps(page, 'Plethoric');
  await pressButton(page, 'Result');
  await saveRun(page, label);
}

test('acceptance check 1: History shows the empty state', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'History');
  await expect(getVisibleText(page, EMPTY_TITLE)).toBeVisible();
});

test('acceptance check 7: a calculator fills its step, and the saved run links to it', async ({
  page,
}) => {
  await openApp(page);
  await startRun(page, 'Shock');
  await pressButton(page, /^Measure/);
  await typeValues(page, { 'Maximum diameter': '22', 'Minimum diameter': '8' });
  await pressButton(page, 'Use result');
  await expect(getButton(page, /^Collapsing.*selected$/)).toBeVisible();

  await pressButton(page, 'Result');
  await saveRun(page, 'Bed 1');
  await page.reload();
  await openTab(page, 'History');
  await openRecord(page, /Bed 1/);
  await pressButton(page, /^Collapsibility 63\.6%/);
  await expect(getVisibleText(page, '22 mm')).toBeVisible();
});

test('acceptance check 8: a run is saved, edited and deleted', async ({ page }) => {
  await openApp(page);
  await saveShortRun(page, 'Bed 4 test');
  await openTab(page, 'History');
  await openRecord(page, /Bed 4 test/);

  await pressButton(page, 'Edit');
  await getField(page, 'Note').fill('Rescan at noon');
  await pressButton(page, 'Save');
  await expect(getField(page, 'Note')).toBeHidden();
  await expect(getVisibleText(page, 'Rescan at noon')).toBeVisible();

  await pressButton(page, 'Delete record');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, EMPTY_TITLE)).toBeVisible();
});

test('a repeat after a guided leg raise shows what changed', async ({ page }) => {
  const remainingAnswers = [
    'No',
    'Preserved',
    'No',
    'Normal',
    'None or small',
    'Sliding, dry lungs',
    'No',
    'No',
  ];
  await openApp(page);
  await startRun(page, 'Shock');
  await answerSteps(page, 'Collapsing or variable', 'Low');
  await pressButton(page, /^Measure: VTI/);
  await pressButton(page, 'Guided leg raise');
  await typeValues(page, { 'Baseline VTI': '13' });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start timer');
  const startTime = Date.now();
  await page.clock.setSystemTime(startTime + 61_000);
  await typeValues(page, { 'Post-challenge VTI': '15.2' });
  await pressButton(page, 'Use result');
  await pressButton(page, 'Next');
  await answerSteps(page, ...remainingAnswers);
  await saveRun(page, 'Bed 7');

  await page.clock.setSystemTime(startTime + 125 * 60_000);
  await openTab(page, 'History');
  await openRecord(page, /^Hypovolemia/);
  await pressButton(page, 'Repeat');
  await answerSteps(page, 'Intermediate', 'Preserved', ...remainingAnswers);

  async function expectComparison() {
    await expect(getVisibleText(page, 'After 2 h 5 min')).toBeVisible();
    await expect(getVisibleText(page, 'Earlier: Leg raise positive')).toBeVisible();
    for (const name of [
      'Leading profile: earlier Hypovolemia, this time Vasoplegia',
      'Stroke volume: earlier Low VTI, this time Preserved VTI',
      'VTI change: earlier +16.9%, this time Not entered',
    ]) {
      await expect(page.getByRole('group', { name })).toBeVisible();
    }
  }
  await expectComparison();

  await pressButton(page, 'Save run');
  await expect(getField(page, 'Label')).toHaveValue('Bed 7');
  await pressButton(page, 'Save');
  await openTab(page, 'History');
  await openRecord(page, /^Vasoplegia/);
  await expectComparison();
});

test('a double click on Save stores one record', async ({ page }) => {
  await openApp(page, 'sample-history');
  await openTab(page, 'History');
  await openRecord(page, /^VTI \+13\.9%/);
  await pressButton(page, 'Repeat');
  await typeValues(page, { 'Baseline VTI': '10', 'Post-challenge VTI': '15' });
  await pressButton(page, 'Save result');
  await getButton(page, 'Save').dblclick();
  await goBack(page);
  await goBack(page);
  await expect(getButton(page, /^VTI \+50\.0%/)).toHaveCount(1);
  await expect(getButton(page, /^VTI \+50\.0%/)).toBeInViewport();
});

test('a failed write shows its toast in the sheet, and the retry succeeds', async ({ page }) => {
  await openApp(page, 'write-failure');
  await saveShortRun(page, 'Bed 9');
  await expect(page.getByRole('dialog').getByText(/^Could not save/)).toBeVisible();
  await pressButton(page, 'Save');
  await openTab(page, 'History');
  await expect(getButton(page, /Bed 9/)).toBeVisible();
});

test('opening History at 1,000 records reads at most 50', async ({ page }) => {
  const storage = createMemoryStorage();
  insertRecordCopies(storage, [buildCalculationRecord()], 1000, new Date());
  const entries = storage.getKeys().map((key) => [`history:${key}`, storage.get(key) ?? '']);
  await openApp(page);
  const readKeys = await page.evaluateHandle((storedEntries) => {
    Object.assign(localStorage, Object.fromEntries(storedEntries));
    const keys: string[] = [];
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (key) => {
      keys.push(key);
      return getItem(key);
    };
    return keys;
  }, entries);

  await openTab(page, 'History');
  await openRecord(page, /Sample 1\b/);
  await goBack(page);
  await expect(getButton(page, /Sample 1\b/)).toBeVisible();
  const readCount = (await readKeys.jsonValue()).length;
  expect(readCount).toBeGreaterThan(0);
  expect(readCount).toBeLessThanOrEqual(50);
});

test('scrolling loads later pages and recycles earlier rows', async ({ page }) => {
  await openApp(page, 'large-history');
  await openTab(page, 'History');
  await expect(await scrollToRecord(page, /Sample 75\b/)).toBeVisible();
  expect(await getButton(page, /Sample \d+/).count()).toBeLessThan(50);
});

test('a scenario leaves the preview’s own records alone', async ({ page }) => {
  await openApp(page);
  await saveShortRun(page, 'My own');
  await openApp(page, 'sample-history');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete all history');
  await pressButton(page, 'Delete all');
  await openApp(page);
  await openTab(page, 'History');
  await expect(getButton(page, /My own/)).toBeVisible();
});

test.describe('in a US locale', () => {
  test.use({ locale: 'en-US' });

  test('dates and times follow the locale', async ({ page }) => {
    await openApp(page, 'sample-history');
    await openTab(page, 'History');
    await openRecord(page, /^VTI/);
    await expect(
      getVisibleText(page, /^[A-Z][a-z]{2} \d+, \d{4}, \d\d:\d\d\s[AP]M$/),
    ).toBeVisible();
  });
});
