import { openApp, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { answerQuestions, goToNextQuestion, openCase } from './support/practiceActions';
import { answerSteps } from './support/runActions';

test('a case with one incorrect answer ends in a debrief that shows the missed sign', async ({
  page,
}) => {
  await openApp(page);
  await pressButton(page, /^Practice cases/);
  await openCase(page, 'Back from the scanner');
  await pressButton(page, 'Start the scan');
  await answerQuestions(page, 'No');

  await answerSteps(page, 'Lung point');
  await expect(page.getByText('Not quite')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Lung pulse, .*correct answer$/ })).toBeVisible();
  await goToNextQuestion(page);

  await answerQuestions(page, 'None', 'A-lines', 'No', 'None or small', 'Normal', 'Normal', 'No');
  await answerQuestions(page, 'Atelectasis', 'Check and correct the depth of the tube');
  await expect(page.getByText('10 of 11', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Missed signs' })).toBeVisible();
  await expect(page.getByText('Lung point', { exact: true })).toBeVisible();
  await expect(page.getByText('Practice case', { exact: true })).toBeVisible();

  await pressButton(page, 'Leave case');
  await expect(page.getByText('Advanced · Last score 10 of 11')).toBeVisible();
});
