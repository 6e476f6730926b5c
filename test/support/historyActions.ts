import { fireEvent, screen } from '@testing-library/react-native';
import type { HistoryRecord } from '../../src/services/history/historyRecord';
import { insertRecord } from '../../src/services/history/recordStorage';
import { advanceTime, openTab, pressButton, renderApp } from './renderApp';
import { createTestServices } from './testServices';

/** Launches the app with `records` stored, and opens the History tab. */
export async function launchHistory(records: HistoryRecord[], services = createTestServices()) {
  for (const record of records) insertRecord(services.historyStorage, record);
  await renderApp(services);
  await openTab('History');
  return services;
}

export async function openRecord(name: RegExp) {
  await openTab('History');
  await pressButton(name);
}

/** Goes back one screen, as the native back button and the swipe gesture do. */
export async function goBack() {
  const nativeScreens = screen.UNSAFE_root.findAll(({ props }) => 'onDismissed' in props);
  fireEvent(nativeScreens[nativeScreens.length - 1], 'dismissed', {
    nativeEvent: { dismissCount: 1 },
  });
  await advanceTime(0);
}

export async function openSaveSheet() {
  await pressButton('Result');
  await pressButton('Save run');
}

export async function deleteOpenRecord() {
  await pressButton('Delete record');
  await pressButton('Delete');
}
