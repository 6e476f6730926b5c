import { openApp, pressButton } from '../support/actions';
import { answerSteps, dismissAlert, jumpToBlock, startRun } from '../support/runActions';
import type { Tour } from '../support/tour';

export const runShockTour: Tour = async (page, capture) => {
  await openApp(page);
  await capture('01-home');
  await startRun(page, 'Shock');
  await capture('02-first-step');
  await pressButton(page, 'How to scan');
  await capture('03-how-to-scan');
  await pressButton(page, 'Close');
  await pressButton(page, 'Compare');
  await capture('04-compare');
  await pressButton(page, 'Close');

  await pressButton(page, /^Measure/);
  await page.getByRole('textbox', { name: /^Maximum diameter/ }).fill('25');
  await page.getByRole('textbox', { name: /^Minimum diameter/ }).fill('23');
  await pressButton(page, 'Use result');
  await capture('05-measured-step');
  await pressButton(page, 'Next');
  await answerSteps(page, 'Low');
  await capture('06-follow-up');
  await answerSteps(page, 'No', 'No', 'Small and vigorous', 'No');
  await capture('07-right-ventricle');
  await answerSteps(page, 'Normal', 'With chamber collapse');
  await capture('08-alert');
  await dismissAlert(page);
  await capture('09-alert-line');
  await jumpToBlock(page, 'Context');
  await capture('10-context');
  await answerSteps(page, 'No');
  await capture('11-result');
  await pressButton(page, /^Management of .*amponade/);
  await capture('12-management');
};

export const runMixedShockTour: Tour = async (page, capture) => {
  await openApp(page);
  await startRun(page, 'Shock');
  await jumpToBlock(page, 'Heart failure');
  await answerSteps(page, 'Weak', 'No', 'Normal', 'None or small', 'Sliding, dry lungs', 'Yes');
  await dismissAlert(page);
  await pressButton(page, 'Result');
  await capture('1-tied-result');
  await pressButton(page, /^Management of Cardiogenic/);
  await capture('2-withheld-advice');

  await openApp(page);
  await capture('3-resume');
  await startRun(page, 'Dyspnea');
  await capture('4-discard');

  await page.evaluate(() => {
    const draft = JSON.parse(localStorage.getItem('history:draft') ?? '');
    draft.run.contentVersion = '0.9.0';
    localStorage.setItem('history:draft', JSON.stringify(draft));
  });
  await openApp(page);
  await capture('5-outdated-draft');
};

export const runDyspneaTour: Tour = async (page, capture) => {
  await openApp(page);
  await startRun(page, 'Dyspnea');
  await capture('1-sliding');
  await answerSteps(page, 'No');
  await capture('2-five-answers');
  await pressButton(page, 'Compare');
  await capture('3-compare');
  await pressButton(page, 'Close');
  await answerSteps(page, 'Indeterminate');
  await capture('4-fullest-step');
  await pressButton(page, 'Result');
  await capture('5-no-clear-pattern');

  await pressButton(page, /^Pleural fluid/);
  await answerSteps(page, 'Complex');
  await capture('6-lung-pattern');
  await answerSteps(page, 'Focal B-lines', 'Yes');
  await capture('7-consolidation');
  await answerSteps(page, 'Dynamic bronchogram', 'None or small', 'Normal', 'Normal');
  await capture('8-veins');
  await answerSteps(page, 'No');
  await capture('9-mixed-result');
};
