import * as v from 'valibot';
import { parseStoredJson } from '../storage/parseStoredJson';
import type { Storage } from '../storage/storage';
import { isValidAnnotation, MAX_CHARACTER_COUNTS, type Annotation } from './annotation';
import { historyRecordSchema, SCHEMA_VERSION, type HistoryRecord } from './historyRecord';
import { getCalculationKey, getRunKey } from './recordKeys';

/** What a key holds. `newer` was written by a later release, and `missing` has been deleted. */
export type HistoryEntry =
  | { key: string; status: 'readable'; record: HistoryRecord }
  | { key: string; status: 'unreadable' | 'newer' | 'missing' };

const newerRecordSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.gtValue(SCHEMA_VERSION)),
});

export function getRecordKey(record: HistoryRecord): string {
  return record.kind === 'run'
    ? getRunKey(record.algorithmId, record.id)
    : getCalculationKey(record.calculation.calculatorId, record.id);
}

export function readEntry(storage: Storage, key: string): HistoryEntry {
  const json = storage.get(key);
  if (json === undefined) return { key, status: 'missing' };
  const record = parseStoredJson(historyRecordSchema, json);
  if (record) return { key, status: 'readable', record };
  return { key, status: parseStoredJson(newerRecordSchema, json) ? 'newer' : 'unreadable' };
}

function assertValidAnnotation(key: string, annotation: Annotation): void {
  if (isValidAnnotation(annotation)) return;
  const { label, note } = MAX_CHARACTER_COUNTS;
  throw new Error(`Record "${key}" exceeds ${label} characters in label or ${note} in note`);
}

/** Stores a new record in one write. Throws if the key is in use or the record would not open. */
export function insertRecord(storage: Storage, record: HistoryRecord): void {
  const key = getRecordKey(record);
  assertValidAnnotation(key, record);
  if (storage.get(key) !== undefined) throw new Error(`Record "${key}" already exists`);
  const json = JSON.stringify(record);
  if (!parseStoredJson(historyRecordSchema, json)) {
    throw new Error(`Record "${key}" does not match schemaVersion ${SCHEMA_VERSION}`);
  }
  storage.set(key, json);
}

/** Replaces the label and note in one write. Throws unless the record is readable. */
export function updateAnnotation(storage: Storage, key: string, annotation: Annotation): void {
  assertValidAnnotation(key, annotation);
  const { status } = readEntry(storage, key);
  if (status !== 'readable') throw new Error(`Cannot edit record "${key}" with status "${status}"`);
  // historyRecordSchema strips unknown fields, so the edit starts from the stored object.
  const storedFields = parseStoredJson(v.looseObject({}), storage.get(key));
  const { label, note } = annotation;
  storage.set(key, JSON.stringify({ ...storedFields, label, note }));
}
