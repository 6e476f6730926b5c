import { getButton, openApp, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { answerSteps, dismissAlert, jumpToBlock, startRun } from './support/runActions';

test.describe('fresh install', () => {
  test.use({ isDisclaimerAccepted: false });

  test('acceptance check 1: the disclaimer cannot be passed until the box is checked', async ({
    page,
  }) => {
    await openApp(page);
    await expect(getButton(page, 'Continue')).toBeDisabled();
    await page.getByRole('checkbox', { name: 'I am a healthcare professional' }).click();
    await pressButton(page, 'Continue');
    await expect(page.getByRole('heading', { name: 'Algorithms' })).toBeVisible();
  });
});

test('acceptance check 2: a tamponade path lists tamponade, whose detail shows management', async ({
  page,
}) => {
  await openApp(page);
  await startRun(page, 'Shock');
  await answerSteps(
    page,
    'Plethoric',
    'Low',
    'No',
    'No',
    'Small and vigorous',
    'No',
    'Normal',
    'With chamber collapse',
  );
  await dismissAlert(page);
  await answerSteps(page, 'Sliding, dry lungs', 'No', 'No');
  await pressButton(page, /^Management of .*amponade/);
  await expect(page.getByRole('heading', { name: 'Suggested management' })).toBeVisible();
});

test('acceptance check 9: after a reload, Resume opens the same step', async ({ page }) => {
  await openApp(page);
  await startRun(page, 'Shock');
  await answerSteps(page, 'Plethoric');
  await openApp(page);
  await pressButton(page, 'Resume');
  await expect(page.getByText('What is the LVOT VTI?')).toBeVisible();
});

test('a full shock run takes 11 taps from home', async ({ page }) => {
  await openApp(page);
  await startRun(page, 'Shock');
  await answerSteps(
    page,
    'Intermediate',
    'Preserved',
    'No',
    'Preserved',
    'No',
    'Normal',
    'None or small',
    'Sliding, dry lungs',
    'No',
    'Yes',
  );
  await expect(page.getByRole('heading', { name: /Vasoplegia/ })).toBeVisible();
});

test('a full dyspnea run takes 9 taps from home', async ({ page }) => {
  await openApp(page);
  await startRun(page, 'Dyspnea');
  await answerSteps(
    page,
    'Yes',
    'None',
    'A-lines',
    'No',
    'None or small',
    'Normal',
    'Normal',
    'Yes',
  );
  await expect(page.getByRole('heading', { name: 'Pulmonary embolism' })).toBeVisible();
});

test('the tamponade alert takes 3 taps from home', async ({ page }) => {
  await openApp(page);
  await startRun(page, 'Shock');
  await jumpToBlock(page, 'Obstruction');
  await answerSteps(page, 'With chamber collapse');
  await expect(page.getByRole('heading', { name: 'Time-critical finding' })).toBeVisible();
});

test('a double click answers one step', async ({ page }) => {
  await openApp(page);
  await startRun(page, 'Shock');
  await getButton(page, /^Indeterminate/).dblclick();
  await expect(page.getByText('What is the LVOT VTI?')).toBeVisible();
});
