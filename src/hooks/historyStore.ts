import { event, type ObservableEvent } from '@legendapp/state';
import { readDraft, writeDraft } from '../services/algorithm/draft';
import type { Run } from '../services/algorithm/run';
import type { RunResult } from '../services/algorithm/runResult';
import type { Calculation } from '../services/calculators/calculation';
import type { Content } from '../services/content/contentSchema';
import { getById } from '../services/content/getById';
import type { AppServices } from '../services/device/appServices';
import type { Annotation } from '../services/history/annotation';
import { createCalculationRecord, createRunRecord } from '../services/history/createRecord';
import type { HistoryRecord } from '../services/history/historyRecord';
import type { Predecessor } from '../services/history/predecessor';
import { listRecordKeys } from '../services/history/recordKeys';
import {
  getRecordKey,
  insertRecord,
  readEntry,
  updateAnnotation,
  type HistoryEntry,
} from '../services/history/recordStorage';
import { attemptWrite } from '../services/storage/attemptWrite';

/** Every method that writes returns false when the write fails. */
export interface HistoryStore {
  /** Fires after an edit or a deletion. A save fires nothing, so that its cost stays constant. */
  recordsChanged: ObservableEvent;
  /** Newest first. Returns the same array until the next write. */
  listKeys(): readonly string[];
  getEntry(key: string): HistoryEntry;
  saveRun(run: Run, result: RunResult, annotation: Annotation): boolean;
  saveCalculation(
    calculation: Calculation,
    annotation: Annotation,
    predecessor?: Predecessor,
  ): boolean;
  editRecord(key: string, annotation: Annotation): boolean;
  deleteRecord(key: string): boolean;
  /** Also deletes the draft. The caller discards the run in memory. */
  deleteAllRecords(): boolean;
}

type HistoryServices = Pick<AppServices, 'historyStorage' | 'createId' | 'getCurrentTime'>;

/** Reads lazily, so launch touches no record. Caches are filled only from storage. */
export function createHistoryStore(services: HistoryServices, content: Content): HistoryStore {
  const storage = services.historyStorage;
  const recordsChanged = event();
  const cachedEntries = new Map<string, HistoryEntry>();
  let cachedKeys: string[] | undefined;

  function saveRecord(record: HistoryRecord): boolean {
    cachedKeys = undefined;
    cachedEntries.delete(getRecordKey(record));
    return attemptWrite(() => insertRecord(storage, record));
  }

  /** Notifies after a failure too, because `clear` can throw when the records are already gone. */
  function changeRecords(write: () => void): boolean {
    const isWritten = attemptWrite(write);
    cachedKeys = undefined;
    recordsChanged.fire();
    return isWritten;
  }

  return {
    recordsChanged,
    listKeys: () => (cachedKeys ??= listRecordKeys(storage)),
    getEntry(key) {
      const entry = cachedEntries.get(key) ?? readEntry(storage, key);
      cachedEntries.set(key, entry);
      return entry;
    },
    saveRun: (run, result, annotation) =>
      saveRecord(
        createRunRecord({
          run,
          result,
          annotation,
          algorithmName: getById(content.algorithms, run.algorithmId).name,
          savedAt: services.getCurrentTime(),
        }),
      ),
    saveCalculation: (calculation, annotation, predecessor) =>
      saveRecord(
        createCalculationRecord({
          id: services.createId(),
          contentVersion: content.manifest.version,
          calculation,
          annotation,
          predecessor,
          savedAt: services.getCurrentTime(),
        }),
      ),
    editRecord(key, annotation) {
      cachedEntries.delete(key);
      return changeRecords(() => updateAnnotation(storage, key, annotation));
    },
    deleteRecord(key) {
      cachedEntries.delete(key);
      return changeRecords(() => {
        // The leftover draft of a saved run would be offered for Resume once its record is gone.
        if (readDraft(storage, content).status === 'none') writeDraft(storage, undefined);
        storage.delete(key);
      });
    },
    deleteAllRecords() {
      cachedEntries.clear();
      return changeRecords(() => storage.clear());
    },
  };
}
