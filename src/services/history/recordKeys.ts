import type { Storage } from '../storage/storage';

const RUN_PREFIX = 'runs/';
const CALCULATION_PREFIX = 'calcs/';
const UUID_V7_TIMESTAMP = /^([0-9a-f]{8})-([0-9a-f]{4})-7/;

export function getRunKeyPrefix(algorithmId: string): string {
  return `${RUN_PREFIX}${algorithmId}/`;
}

export function getCalculationKeyPrefix(calculatorId: string): string {
  return `${CALCULATION_PREFIX}${calculatorId}/`;
}

export function getRunKey(algorithmId: string, runId: string): string {
  return getRunKeyPrefix(algorithmId) + runId;
}

export function getCalculationKey(calculatorId: string, recordId: string): string {
  return getCalculationKeyPrefix(calculatorId) + recordId;
}

function getRecordId(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

/** Returns the ISO timestamp that the UUID v7 in `key` encodes, or `undefined` for any other id. */
export function getKeyTimestamp(key: string): string | undefined {
  const match = UUID_V7_TIMESTAMP.exec(getRecordId(key));
  return match ? new Date(parseInt(`${match[1]}${match[2]}`, 16)).toISOString() : undefined;
}

/** Returns the key of every record, newest first, without reading any value. */
export function listRecordKeys(storage: Storage): string[] {
  return storage
    .getKeys()
    .filter((key) => key.startsWith(RUN_PREFIX) || key.startsWith(CALCULATION_PREFIX))
    .map((key) => ({ key, id: getRecordId(key) }))
    .sort((first, second) => (first.id < second.id ? 1 : -1))
    .map(({ key }) => key);
}

/** How many records History reads when it opens, and each time that it is scrolled to the end. */
export const PAGE_SIZE = 30;
