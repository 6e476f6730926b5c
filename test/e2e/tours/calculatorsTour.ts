import type { Page } from '@playwright/test';
import { goBack, openApp, openTab, pressButton, selectOption } from '../support/actions';
import { openCalculator, toggleItems, typeValues } from '../support/calculatorActions';
import { startRun } from '../support/runActions';
import type { Tour } from '../support/tour';

/** Blurring evaluates the form at once. */
async function enterValues(page: Page, textsByLabel: Record<string, string>) {
  await typeValues(page, textsByLabel);
  await page.locator('input:focus').blur();
}

const visitVti: Tour = async (page, capture) => {
  await openCalculator(page, 'VTI variation');
  await capture('vti-empty');
  await enterValues(page, { 'Baseline VTI': '18', 'Post-challenge VTI': '205' });
  await capture('vti-error');
  await enterValues(page, { 'Post-challenge VTI': '20,5' });
  await capture('vti-result');
  await pressButton(page, 'Add beat');
  await enterValues(page, { 'Baseline beat 2': '17.4', 'Post beat 2': '22' });
  await capture('vti-beats');
  await pressButton(page, 'When this misleads');
  await capture('vti-help');
  await pressButton(page, 'Clear');
};

const visitLegRaise: Tour = async (page, capture) => {
  await pressButton(page, 'Guided leg raise');
  await enterValues(page, { 'Baseline VTI': '14' });
  await capture('leg-raise-baseline');
  await pressButton(page, 'Continue');
  await capture('leg-raise-ready');
  await pressButton(page, 'Start timer');
  const startTime = Date.now();
  await page.clock.setSystemTime(startTime + 20_000);
  await capture('leg-raise-countdown');
  await page.clock.setSystemTime(startTime + 61_000);
  await capture('leg-raise-measure');
  await page.clock.setSystemTime(startTime + 130_000);
  await capture('leg-raise-late');
  await enterValues(page, { 'Post-challenge VTI': '17' });
  await capture('leg-raise-result');
  await goBack(page);
};

const visitIvc: Tour = async (page, capture) => {
  await openCalculator(page, 'IVC collapsibility');
  await enterValues(page, { 'Maximum diameter': '22', 'Minimum diameter': '8' });
  await capture('ivc-result');
  await enterValues(page, { 'Maximum diameter': '2.5', 'Minimum diameter': '2.3' });
  await capture('ivc-unit-question');
  await pressButton(page, 'Use 25 and 23 mm');
  await selectOption(page, 'Mechanical');
  await capture('ivc-mechanical');
  await goBack(page);
};

const visitTamponade: Tour = async (page, capture) => {
  await openCalculator(page, 'Tamponade score');
  await capture('tamponade-empty');
  await toggleItems(page, ['Malignant disease', 'Orthopnea']);
  await capture('tamponade-deferred');
  await toggleItems(page, ['Dyspnea']);
  await capture('tamponade-urgent');
  await toggleItems(page, ['Type A aortic dissection']);
  await capture('tamponade-override');
  await goBack(page);
};

const visitFromStep: Tour = async (page, capture) => {
  await openTab(page, 'Algorithms');
  await startRun(page, 'Shock');
  await pressButton(page, /^Measure/);
  await enterValues(page, { 'Maximum diameter': '25', 'Minimum diameter': '17' });
  await capture('from-step');
};

const HEMODYNAMIC_EXAMPLES: [string, string, Record<string, string>][] = [
  [
    'cardiac-output',
    'Cardiac output',
    {
      'LVOT diameter': '20',
      'LVOT VTI': '13',
      'Heart rate': '96',
      'Height (optional)': '175',
      'Weight (optional)': '70',
    },
  ],
  ['filling-pressure', 'LV filling pressure', { 'Mitral E velocity': '98', 'Septal e′': '6' }],
  [
    'rv-pressure',
    'RV systolic pressure',
    { 'TR peak velocity': '3.2', 'Right atrial pressure': '15' },
  ],
  ['pleural-volume', 'Pleural effusion volume', { 'Maximal pleural separation': '35' }],
];

export const runCalculatorsTour: Tour = async (page, capture) => {
  await openApp(page);
  await openTab(page, 'Calculators');
  await capture('list');
  await visitIvc(page, capture);
  await visitTamponade(page, capture);
  for (const [captureName, calculatorName, textsByLabel] of HEMODYNAMIC_EXAMPLES) {
    await openCalculator(page, calculatorName);
    await enterValues(page, textsByLabel);
    await capture(captureName);
    await goBack(page);
  }
  await visitVti(page, capture);
  await visitLegRaise(page, capture);
  await visitFromStep(page, capture);
};
