import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { buildCalculationRecord, buildRunRecord } from '../../../test/support/recordBuilders';
import { getKeyTimestamp, listRecordKeys } from './recordKeys';
import { getRecordKey } from './recordStorage';

test('lists runs and calculations together, newest first', () => {
  const oldest = getRecordKey(buildRunRecord({ recordedAt: '2027-01-08T10:00:00.000Z' }));
  const middle = getRecordKey(buildCalculationRecord({ recordedAt: '2027-01-09T10:00:00.000Z' }));
  const newest = getRecordKey(buildRunRecord({ recordedAt: '2027-01-10T10:00:00.000Z' }));
  const storage = createMemoryStorage({ [middle]: '', [newest]: '', [oldest]: '' });
  expect(listRecordKeys(storage)).toEqual([newest, middle, oldest]);
});

test('does not list the draft', () => {
  expect(listRecordKeys(createMemoryStorage({ draft: '{}' }))).toEqual([]);
});

test('reads the creation time from a key', () => {
  const record = buildRunRecord();
  expect(getKeyTimestamp(getRecordKey(record))).toBe(record.recordedAt);
});

test('reads no time from a key without a UUID v7', () => {
  expect(getKeyTimestamp('runs/shock/damaged')).toBeUndefined();
});
