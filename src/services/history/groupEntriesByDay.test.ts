import { buildRunRecord } from '../../../test/support/recordBuilders';
import { groupEntriesByDay } from './groupEntriesByDay';
import { getRecordKey, type HistoryEntry } from './recordStorage';

const currentTime = new Date(2027, 0, 10, 12);

function buildEntry(day: number, hour: number): HistoryEntry {
  const record = buildRunRecord({ recordedAt: new Date(2027, 0, day, hour).toISOString() });
  return { key: getRecordKey(record), status: 'readable', record };
}

test('groups entries by local calendar day', () => {
  const entries = [buildEntry(10, 9), buildEntry(10, 0), buildEntry(9, 23)];
  expect(groupEntriesByDay(entries, currentTime)).toEqual([
    { title: 'Today', entries: entries.slice(0, 2) },
    { title: 'Yesterday', entries: entries.slice(2) },
  ]);
});

test('dates an unreadable entry by its key', () => {
  const entry: HistoryEntry = { key: buildEntry(9, 23).key, status: 'unreadable' };
  expect(groupEntriesByDay([entry], currentTime)).toMatchObject([{ title: 'Yesterday' }]);
});

test('keeps an entry whose key has no time', () => {
  const entry: HistoryEntry = { key: 'runs/shock/damaged', status: 'unreadable' };
  expect(groupEntriesByDay([entry], currentTime)).toMatchObject([{ title: 'Unknown date' }]);
});
