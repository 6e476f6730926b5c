import { screen } from '@testing-library/react-native';
import { enterDiameters, enterValues } from '../support/calculatorActions';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import { answerSteps, dismissAlert, jumpToBlock, startRun } from '../support/runActions';

beforeEach(async () => {
  await renderApp();
  await startRun('Shock');
});

test('a preserved VTI with a low output does not fill Preserved', async () => {
  await answerSteps('Intermediate');
  await pressButton(/^Measure/);
  await enterValues({ 'LVOT diameter': '18', 'LVOT VTI': '19', 'Heart rate': '35' });
  await pressButton('Use result');
  expect(screen.getByRole('button', { name: /^Borderline.*selected$/ })).toBeOnTheScreen();
});

test('the leg raise step offers no bolus', async () => {
  await answerSteps('Intermediate', 'Low');
  await pressButton(/^Measure/);
  expect(screen.getByRole('button', { name: 'Guided leg raise' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /bolus/ })).toBeNull();
});

test('the result shows the caution of a linked calculation', async () => {
  await pressButton(/^Measure/);
  await pressControl('radio', 'Mechanical');
  await enterDiameters('26', '21');
  await pressButton('Use result');
  await pressButton('Result');
  expect(screen.getByText(/only with passive ventilation/)).toBeOnTheScreen();
});

describe('tamponade score from a shock result', () => {
  async function openTamponadeResult(valveAnswer: 'Yes' | 'No') {
    await jumpToBlock('Heart failure');
    await answerSteps('Preserved', valveAnswer);
    if (valveAnswer === 'Yes') await dismissAlert();
    await answerSteps('Normal', 'With chamber collapse');
    await pressButton('See result');
  }

  test('chamber collapse ticks the shock override', async () => {
    await openTamponadeResult('No');
    await pressButton('Tamponade score');
    expect(screen.getByRole('checkbox', { name: /^In shock/ })).toBeChecked();
  });

  test('with a possible rupture, the profile does not offer the score', async () => {
    await openTamponadeResult('Yes');
    await pressButton('Management of Tamponade');
    expect(screen.getByRole('heading', { name: 'Pitfalls' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Tamponade score/ })).toBeNull();
  });
});
