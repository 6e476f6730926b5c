import { formatDay, isSameDay } from './formatTime';
import { getKeyTimestamp } from './recordKeys';
import type { HistoryEntry } from './recordStorage';

export interface DayGroup {
  title: string;
  entries: HistoryEntry[];
}

/** An entry that cannot be read still has the time that its key encodes. */
export function getEntryTimestamp(entry: HistoryEntry): string | undefined {
  return entry.status === 'readable' ? entry.record.recordedAt : getKeyTimestamp(entry.key);
}

/** Groups consecutive entries of one calendar day, keeping their order. */
export function groupEntriesByDay(entries: readonly HistoryEntry[], currentTime: Date): DayGroup[] {
  const groups: DayGroup[] = [];
  let previousDate: Date | undefined;
  for (const entry of entries) {
    const timestamp = getEntryTimestamp(entry);
    const date = timestamp === undefined ? undefined : new Date(timestamp);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup && date && previousDate && isSameDay(date, previousDate)) {
      lastGroup.entries.push(entry);
    } else {
      const title = timestamp === undefined ? 'Unknown date' : formatDay(timestamp, currentTime);
      groups.push({ title, entries: [entry] });
    }
    previousDate = date;
  }
  return groups;
}
