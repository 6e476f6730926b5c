import { getButton, getField, openApp, openTab, pressButton } from './support/actions';
import { getResult, openCalculator, toggleItems, typeValues } from './support/calculatorActions';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => openApp(page));

for (const postText of ['20.5', '20,5']) {
  test(`acceptance check 3: VTI 18 to ${postText}, typed key by key, is 13.9%`, async ({
    page,
  }) => {
    await openCalculator(page, 'VTI variation');
    await typeValues(page, { 'Baseline VTI': '18', 'Post-challenge VTI': postText });
    await expect(getResult(page)).toContainText('+13.9%Likely fluid responsive');
    await expect(getField(page, 'Post-challenge VTI')).toHaveValue(postText);
  });
}

test('acceptance check 4: IVC 22 and 8 is 63.6%, three taps from home', async ({ page }) => {
  await openTab(page, 'Calculators');
  await pressButton(page, /^IVC collapsibility/);
  await expect(getField(page, 'Maximum diameter')).toBeFocused();
  await page.keyboard.type('22');
  await getField(page, 'Minimum diameter').click();
  await page.keyboard.type('8');
  await expect(getResult(page)).toContainText('63.6%');
});

test('acceptance check 5: a minimum above the maximum gives an error and no result', async ({
  page,
}) => {
  await openCalculator(page, 'IVC collapsibility');
  await typeValues(page, { 'Minimum diameter': '15', 'Maximum diameter': '10' });
  await expect(page.getByRole('alert')).toContainText('Cannot be larger than the maximum');
  await expect(getResult(page)).not.toContainText(/\d\.\d%|Suggests/);
  await expect(getButton(page, 'Save result')).toBeDisabled();
});

test('acceptance check 6: a score of 6 is urgent, and 5 is deferred', async ({ page }) => {
  await openCalculator(page, 'Tamponade score');
  await toggleItems(page, ['Malignant disease', 'Orthopnea', 'Dyspnea']);
  await expect(getResult(page)).toContainText('6Urgent drainage suggested');
  await toggleItems(page, ['Dyspnea']);
  await expect(getResult(page)).toContainText('5Drainage may be deferred; reassess');
});

test('the Next key moves to the following field', async ({ page }) => {
  await openCalculator(page, 'Cardiac output');
  await getField(page, 'LVOT diameter').press('Enter');
  await expect(getField(page, 'LVOT VTI')).toBeFocused();
});
