import { requireContent } from '../src/services/content/loadContent';
import type { AppServices } from '../src/services/device/appServices';
import { SCHEMA_VERSION, type HistoryRecord } from '../src/services/history/historyRecord';
import { getRecordKey, insertRecord } from '../src/services/history/recordStorage';
import { readSettings, writeSettings } from '../src/services/settings/settings';
import type { Storage } from '../src/services/storage/storage';
import { createMemoryStorage } from '../test/support/memoryStorage';
import { createSampleRecords, insertRecordCopies } from './sampleHistory';

const LARGE_RECORD_COUNT = 1000;
const OLDER_CONTENT_VERSION = '0.9.0';

function listSampleRecords(services: AppServices): HistoryRecord[] {
  return createSampleRecords(requireContent(services.rawContent), services.getCurrentTime());
}

function insertSampleRecords(services: AppServices): HistoryRecord[] {
  const records = listSampleRecords(services);
  for (const record of records) insertRecord(services.historyStorage, record);
  return records;
}

/** Fails each write once and accepts its retry. Writes of the draft always succeed. */
function failFirstAttempts(storage: Storage): Storage {
  let hasJustFailed = false;
  function attemptOperation(key: string | undefined, write: () => void): void {
    if (key !== 'draft') {
      hasJustFailed = !hasJustFailed;
      if (hasJustFailed) throw new Error(`Injected write failure for key "${key}"`);
    }
    write();
  }
  return {
    ...storage,
    set: (key, value) => attemptOperation(key, () => storage.set(key, value)),
    delete: (key) => attemptOperation(key, () => storage.delete(key)),
    clear: () => attemptOperation(undefined, storage.clear),
  };
}

/** Each scenario fills the storage of `services`, and returns the services that it replaces. */
const SCENARIOS: Record<string, (services: AppServices) => Partial<AppServices> | void> = {
  'sample-history'(services) {
    insertSampleRecords(services);
  },
  'large-history'(services) {
    const records = listSampleRecords(services);
    insertRecordCopies(
      services.historyStorage,
      records,
      LARGE_RECORD_COUNT,
      services.getCurrentTime(),
    );
  },
  'write-failure'(services) {
    insertSampleRecords(services);
    return {
      historyStorage: failFirstAttempts(services.historyStorage),
      settingsStorage: failFirstAttempts(services.settingsStorage),
    };
  },
  'corrupt-content': () => ({ rawContent: {} }),
  'corrupt-record'(services) {
    const [newer, damaged] = insertSampleRecords(services).slice(-3);
    if (!newer || !damaged) throw new Error('Scenario "corrupt-record" needs 2 sample records');
    const { historyStorage } = services;
    historyStorage.set(getRecordKey(damaged), JSON.stringify(damaged).slice(0, 100));
    historyStorage.set(
      getRecordKey(newer),
      JSON.stringify({ ...newer, schemaVersion: SCHEMA_VERSION + 1 }),
    );
  },
  'content-update'(services) {
    for (const record of listSampleRecords(services)) {
      insertRecord(services.historyStorage, { ...record, contentVersion: OLDER_CONTENT_VERSION });
    }
    writeSettings(services.settingsStorage, {
      ...readSettings(services.settingsStorage),
      disclaimerAcceptedVersion: OLDER_CONTENT_VERSION,
    });
  },
};

/**
 * Returns `services` altered to produce the state that `scenarioName` names. A scenario runs in
 * memory on a copy of the settings, so the preview's own records stay untouched.
 */
export function applyScenario(scenarioName: string, services: AppServices): AppServices {
  const setUpScenario = SCENARIOS[scenarioName];
  if (!setUpScenario) {
    throw new Error(`Unknown scenario "${scenarioName}". Use ${Object.keys(SCENARIOS).join(', ')}`);
  }
  const settingsStorage = createMemoryStorage();
  writeSettings(settingsStorage, readSettings(services.settingsStorage));
  const isolatedServices = { ...services, settingsStorage, historyStorage: createMemoryStorage() };
  return { ...isolatedServices, ...setUpScenario(isolatedServices) };
}
