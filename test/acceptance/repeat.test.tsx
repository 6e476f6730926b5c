import { screen } from '@testing-library/react-native';
import type { HistoryRecord } from '../../src/services/history/historyRecord';
import { enterDiameters } from '../support/calculatorActions';
import {
  deleteOpenRecord,
  launchHistory,
  openRecord,
  openSaveSheet,
} from '../support/historyActions';
import {
  buildCalculation,
  buildCalculationRecord,
  buildResult,
  buildRunRecord,
  buildStep,
} from '../support/recordBuilders';
import { pressButton, pressControl } from '../support/renderApp';
import { answerSteps } from '../support/runActions';

const earlierRun = buildRunRecord({
  label: 'Bed 4',
  note: 'First scan',
  recordedAt: '2020-01-01T00:00:00.000Z',
  result: buildResult({
    steps: [buildStep('ivc', 'collapsing'), buildStep('pericardium', 'collapse')],
  }),
});

async function launchRepeat(record: HistoryRecord) {
  const services = await launchHistory([record]);
  await pressButton(/Bed 4/);
  await pressButton('Repeat');
  return services;
}

test('a repeated run starts with no answer', async () => {
  await launchRepeat(earlierRun);
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a repeated calculation opens in the earlier mode', async () => {
  const calculation = buildCalculation({ modeId: 'mechanical' });
  await launchRepeat(buildCalculationRecord({ label: 'Bed 4', calculation }));
  expect(screen.getByRole('radio', { name: 'Mechanical' })).toBeChecked();
});

test('a repeated calculation starts with empty fields', async () => {
  await launchRepeat(buildCalculationRecord({ label: 'Bed 4' }));
  expect(screen.getByLabelText('Maximum diameter')).toHaveDisplayValue('');
});

test('the earlier label is offered, and the earlier note is not', async () => {
  await launchRepeat(earlierRun);
  await answerSteps('Plethoric');
  await openSaveSheet();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Bed 4');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('a skipped step is not presented as resolved', async () => {
  await launchRepeat(earlierRun);
  await answerSteps('Plethoric');
  await pressButton('Result');
  expect(screen.getByText('Earlier: Summary collapse')).toBeOnTheScreen();
  expect(screen.getByText('Tamponade may still be present')).toBeOnTheScreen();
});

test('collapsibility is not compared with distensibility', async () => {
  await launchRepeat(buildCalculationRecord({ label: 'Bed 4' }));
  await pressControl('radio', 'Mechanical');
  await enterDiameters('22', '18');
  expect(screen.getByText('Not comparable')).toBeOnTheScreen();
});

test('deleting the predecessor does not change the comparison', async () => {
  await launchRepeat(earlierRun);
  await answerSteps('Plethoric');
  await openSaveSheet();
  await pressButton('Save');
  await openRecord(/^Tamponade/);
  await deleteOpenRecord();
  await pressButton(/Bed 4/);
  expect(
    screen.getByLabelText(
      'Inferior vena cava: earlier Summary collapsing, this time Plethoric IVC',
    ),
  ).toBeOnTheScreen();
});
