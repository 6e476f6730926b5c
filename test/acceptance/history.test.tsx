import { act, fireEvent, screen } from '@testing-library/react-native';
import { listRecordKeys } from '../../src/services/history/recordKeys';
import { getRecordKey, readEntry } from '../../src/services/history/recordStorage';
import { enterDiameters, enterValues } from '../support/calculatorActions';
import {
  deleteOpenRecord,
  goBack,
  launchHistory,
  openRecord,
  openSaveSheet,
} from '../support/historyActions';
import {
  buildCalculation,
  buildCalculationRecord,
  buildProfile,
  buildResult,
  buildRunRecord,
  buildStep,
} from '../support/recordBuilders';
import { openTab, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { answerSteps, startRun, waitForAnswerUnlock } from '../support/runActions';
import { createFormat1Storage } from '../support/storageFormat1';
import { createTestServices, type TestServices } from '../support/testServices';

const EMPTY_TITLE = 'No saved assessments yet';

/** Answers one step of a shock run and opens its Save sheet. */
async function prepareRun() {
  await startRun('Shock');
  await answerSteps('Plethoric');
  await openSaveSheet();
}

async function launchSaveSheet() {
  const services = await renderApp();
  await prepareRun();
  return services;
}

function listRecords({ historyStorage }: TestServices) {
  return listRecordKeys(historyStorage).flatMap((key) => {
    const entry = readEntry(historyStorage, key);
    return entry.status === 'readable' ? [entry.record] : [];
  });
}

describe('acceptance', () => {
  test('acceptance check 1: History shows the empty state, which leads to Algorithms', async () => {
    await launchHistory([]);
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
    await pressButton('Start an assessment');
    expect(screen.getByRole('heading', { name: 'Algorithms' })).toBeOnTheScreen();
  });

  test('acceptance check 7: a calculator fills its step, and the saved run links to it', async () => {
    await renderApp();
    await startRun('Shock');
    await pressButton(/^Measure/);
    await enterDiameters('22', '8');
    await pressButton('Use result');
    await waitForAnswerUnlock();
    expect(screen.getByRole('button', { name: /^Collapsing.*selected$/ })).toBeOnTheScreen();

    await openSaveSheet();
    await pressButton('Save');
    await openRecord(/Shock/);
    await pressButton(/^Collapsibility 63\.6%/);
    expect(screen.getByText('22 mm')).toBeOnTheScreen();
  });

  test('acceptance check 8: a run is saved, edited and deleted', async () => {
    await launchSaveSheet();
    await enterValues({ Label: 'Bed 4 test' });
    await pressButton('Save');

    await openRecord(/Bed 4 test/);
    await pressButton('Edit');
    await enterValues({ Note: 'Rescan at noon' });
    await pressButton('Save');
    expect(screen.getByText('Rescan at noon')).toBeOnTheScreen();

    await deleteOpenRecord();
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });
});

describe('save sheet', () => {
  test('a double tap writes once', async () => {
    const services = await launchHistory([buildCalculationRecord()]);
    await pressButton(/^IVC/);
    await pressButton('Repeat');
    await enterDiameters('22', '8');
    await pressButton('Save result');
    const set = jest.spyOn(services.historyStorage, 'set');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(set).toHaveBeenCalledTimes(1);
  });

  test('a failed write shows a toast', async () => {
    const services = await launchSaveSheet();
    services.historyStorage.isWriteFailing = true;
    await pressButton('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  test('a retry after a failed write stores the typed text once', async () => {
    const services = await launchSaveSheet();
    await enterValues({ Note: 'Difficult window' });
    services.historyStorage.isWriteFailing = true;
    await pressButton('Save');

    services.historyStorage.isWriteFailing = false;
    await pressButton('Save');
    expect(listRecords(services)).toMatchObject([{ note: 'Difficult window' }]);
  });

  test('oversized text is not truncated', async () => {
    await launchSaveSheet();
    await enterValues({ Label: '🫀'.repeat(41) });
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('🫀'.repeat(41));
  });

  test('oversized text blocks Save with an error', async () => {
    await launchSaveSheet();
    await enterValues({ Label: '🫀'.repeat(41) });
    expect(screen.getByText('Shorten the label to 40 characters to save.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('closing with typed text asks first', async () => {
    await launchSaveSheet();
    await enterValues({ Note: 'Difficult window' });
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Difficult window');
  });

  test('closing without typed text asks nothing', async () => {
    await launchSaveSheet();
    await pressButton('Close');
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('a saved run is not offered for Resume after a restart', async () => {
    const services = await launchSaveSheet();
    await pressButton('Save');
    await restartApp(services);
    expect(screen.queryByRole('button', { name: /Resume/ })).toBeNull();
  });
});

describe('list', () => {
  test('launch lists no key and reads no record', async () => {
    const historyStorage = createFormat1Storage();
    const get = jest.spyOn(historyStorage, 'get');
    const getKeys = jest.spyOn(historyStorage, 'getKeys');
    await renderApp({ ...createTestServices(), historyStorage });
    expect(get.mock.calls).toEqual([['draft']]);
    expect(getKeys).not.toHaveBeenCalled();
  });

  test('a save lists no key while the History tab is mounted', async () => {
    const services = await launchHistory([buildCalculationRecord()]);
    await openTab('Algorithms');
    await prepareRun();
    const getKeys = jest.spyOn(services.historyStorage, 'getKeys');
    await pressButton('Save');
    expect(getKeys).not.toHaveBeenCalled();
  });

  test('a save appears on return to the mounted History tab', async () => {
    await launchHistory([buildCalculationRecord()]);
    await openTab('Algorithms');
    await prepareRun();
    await enterValues({ Label: 'Bed 9' });
    await pressButton('Save');

    await openTab('History');
    expect(screen.getByText('Shock · Bed 9')).toBeOnTheScreen();
  });

  test('an edited label appears as typed after going back', async () => {
    const label = '<b>"床 4"</b> 👩🏾‍⚕️';
    await launchHistory([buildRunRecord()]);
    await pressButton(/^Tamponade/);
    await pressButton('Edit');
    await enterValues({ Label: label });
    await pressButton('Save');
    await goBack();
    expect(screen.getByText(`Shock · ${label}`)).toBeOnTheScreen();
  });

  test('a filter shows only its type', async () => {
    await launchHistory([buildRunRecord(), buildCalculationRecord()]);
    await pressControl('radio', 'IVC');
    expect(screen.getByRole('button', { name: /^IVC/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Tamponade/ })).toBeNull();
  });

  test('a filter without a match offers to show all', async () => {
    await launchHistory([buildRunRecord()]);
    await pressControl('radio', 'Dyspnea');
    await pressButton('Show all');
    expect(screen.getByRole('button', { name: /^Tamponade/ })).toBeOnTheScreen();
  });

  test.each([
    ['Unreadable record', '{"schemaVersion":1,'],
    ['Saved by a newer version', '{"schemaVersion":2}'],
  ])('"%s" can be deleted without affecting another record', async (title, json) => {
    const services = createTestServices();
    services.historyStorage.set(getRecordKey(buildRunRecord()), json);
    const record = buildCalculationRecord();
    await launchHistory([record], services);
    await pressButton(new RegExp(`^${title}`));
    await deleteOpenRecord();
    expect(services.historyStorage.getKeys()).toEqual([getRecordKey(record)]);
  });
});

describe('detail', () => {
  test('a failed deletion shows a toast and stays on the record', async () => {
    const services = await launchHistory([buildRunRecord({ label: 'Bed 4' })]);
    await pressButton(/^Tamponade/);
    services.historyStorage.isWriteFailing = true;
    await deleteOpenRecord();
    expect(screen.getByText(/^Could not delete/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Bed 4' })).toBeOnTheScreen();
  });

  test('a run whose algorithm, steps, profile and calculator left the content shows its stored text', async () => {
    const calculation = buildCalculation({ calculatorId: 'retired', resultLabel: 'Old index' });
    const record = buildRunRecord({
      contentVersion: '0.3.0',
      algorithmId: 'retired',
      result: buildResult({ likely: [buildProfile('Retired')], steps: [buildStep('old', 'yes')] }),
      calculations: [{ id: '1', nodeId: 'old', createdAt: '', filledOptionId: 'yes', calculation }],
    });
    await launchHistory([record]);
    await pressButton(/^Retired/);
    for (const text of [
      /content version 0\.3\.0/,
      'Retired',
      'Step old',
      /^Old index/,
      /cannot be repeated/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    [/Bed 4/, 'Effusion with chamber collapse'],
    [/^Vasoplegia/, 'After 2 h 15 min'],
    [/^IVC 34\.8%/, 'After 1 h 35 min'],
    [/4\.5/, 'Malignant disease'],
  ])('the format 1 record %s shows "%s"', async (name, expectedText) => {
    await launchHistory([], { ...createTestServices(), historyStorage: createFormat1Storage() });
    await pressButton(name);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
