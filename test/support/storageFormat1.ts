import records from '../fixtures/storageFormat1.json';
import { createMemoryStorage } from './memoryStorage';

/**
 * What release 1.0.0 wrote: a run and a calculation, each with and without a predecessor. The file
 * is frozen, because phones hold such records. If a test on it fails, fix the reader.
 */
export const FORMAT_1_RECORDS: Record<string, object> = records;

export function createFormat1Storage() {
  const entries = Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]);
  return createMemoryStorage(Object.fromEntries(entries));
}
