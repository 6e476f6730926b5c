import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { formatDateTime } from '../../src/services/history/formatTime';
import { readSettings } from '../../src/services/settings/settings';
import { goBack, launchHistory } from '../support/historyActions';
import { buildCalculationRecord, buildRunRecord } from '../support/recordBuilders';
import { openTab, pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { answerSteps, startRun } from '../support/runActions';
import { content } from '../support/shippedContent';
import { createTestServices } from '../support/testServices';

async function launchSettings(services = createTestServices()) {
  await renderApp(services);
  await pressButton('Settings');
  return services;
}

async function deleteAllHistory() {
  await pressButton('Settings');
  await pressButton('Delete all history');
  await pressButton('Delete all');
  await goBack();
}

test('Settings is reachable from every tab', async () => {
  await renderApp();
  for (const tabName of ['Algorithms', 'Calculators', 'Profiles', 'Reference', 'History']) {
    await openTab(tabName);
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  }
});

test('the content version and the app version are shown', async () => {
  await launchSettings({ ...createTestServices(), appVersion: '7.8.9' });
  expect(screen.getByText(content.manifest.version)).toBeOnTheScreen();
  expect(screen.getByText('7.8.9')).toBeOnTheScreen();
});

test('the disclaimer shows its acceptance date', async () => {
  const acceptedAt = '2026-03-04T10:00:00.000Z';
  await launchSettings(createTestServices({ acceptedAt }));
  await pressButton('Disclaimer');
  expect(screen.getByText(`Accepted ${formatDateTime(acceptedAt)}`)).toBeOnTheScreen();
});

test('a larger text size applies to the preview at once', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  await launchSettings();
  await pressButton('Larger text');
  expect(screen.getByText(/arm’s length/)).toHaveStyle({ fontSize: 17 * 1.15 });
});

test('the text size stops at 200%', async () => {
  await launchSettings(createTestServices({ textScale: 2 }));
  expect(screen.getByRole('button', { name: 'Larger text' })).toBeDisabled();
});

test('the appearance survives a restart', async () => {
  const services = await launchSettings();
  await pressControl('radio', 'Dark');
  await restartApp(services);
  await pressButton('Settings');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a failed write shows a toast and leaves the setting as it was', async () => {
  const services = await launchSettings();
  services.settingsStorage.isWriteFailing = true;
  await pressControl('radio', 'cm');
  expect(screen.getByText(/^Could not save the setting/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'mm' })).toBeChecked();
});

test('centimeters apply to a record that is stored in millimeters', async () => {
  await launchHistory([buildCalculationRecord()]);
  await pressButton('Settings');
  await pressControl('radio', 'cm');
  await goBack();
  await pressButton(/^IVC/);
  expect(screen.getByText('2.2 cm')).toBeOnTheScreen();
});

describe('Delete all history', () => {
  test('empties History and keeps the settings', async () => {
    const services = createTestServices({ diameterUnit: 'cm' });
    await launchHistory([buildRunRecord(), buildCalculationRecord()], services);
    await deleteAllHistory();
    expect(screen.getByText('No saved assessments yet')).toBeOnTheScreen();
    expect(readSettings(services.settingsStorage).diameterUnit).toBe('cm');
  });

  test('erases the storage, so that deleted text is not left in the file', async () => {
    const services = await launchHistory([]);
    const clear = jest.spyOn(services.historyStorage, 'clear');
    await deleteAllHistory();
    expect(clear).toHaveBeenCalledTimes(1);
  });

  test('drops the run in progress from memory and storage', async () => {
    const services = await renderApp();
    await startRun('Shock');
    await answerSteps('Plethoric');
    await restartApp(services);
    await deleteAllHistory();
    expect(screen.queryByRole('button', { name: /Resume/ })).toBeNull();
    expect(services.historyStorage.getKeys()).toEqual([]);
  });

  test('deletes nothing when canceled', async () => {
    const services = await launchHistory([buildRunRecord()]);
    await pressButton('Settings');
    await pressButton('Delete all history');
    await pressButton('Cancel');
    expect(services.historyStorage.getKeys()).toHaveLength(1);
  });

  test('shows a toast and keeps the records when the write fails', async () => {
    const services = await launchHistory([buildRunRecord()]);
    services.historyStorage.isWriteFailing = true;
    await deleteAllHistory();
    expect(screen.getByText(/^Could not delete/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Tamponade/ })).toBeOnTheScreen();
  });
});
