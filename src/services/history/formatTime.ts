// Dates use the device locale and time zone. Hermes has no Intl.RelativeTimeFormat.

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

export function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: '2-digit', minute: '2-digit' });
}

export function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

export function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

/** Returns the start's date and time, then as much of the end's as differs. */
export function formatTimeRange(start: string, end: string): string {
  const startText = formatDateTime(start);
  const endText = formatDateTime(end);
  if (startText === endText) return startText;
  return `${startText} – ${isSameDay(new Date(start), new Date(end)) ? formatTime(end) : endText}`;
}

/** Returns "Today", "Yesterday" or the date, by calendar day in the device time zone. */
export function formatDay(timestamp: string, currentTime: Date): string {
  const date = new Date(timestamp);
  const yesterday = new Date(currentTime);
  yesterday.setDate(currentTime.getDate() - 1);
  if (isSameDay(date, currentTime)) return 'Today';
  return isSameDay(date, yesterday) ? 'Yesterday' : formatDate(timestamp);
}

/** Returns such as "2 h 5 min", or `undefined` when `end` precedes `start` after a clock change. */
export function formatElapsedTime(start: string, end: string): string | undefined {
  const minuteCount = Math.floor((Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE);
  if (minuteCount < 0) return undefined;
  if (minuteCount === 0) return 'less than 1 min';
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const dayCount = Math.floor(hourCount / HOURS_PER_DAY);
  return [
    dayCount > 0 && `${dayCount} d`,
    hourCount % HOURS_PER_DAY > 0 && `${hourCount % HOURS_PER_DAY} h`,
    dayCount === 0 && minuteCount % MINUTES_PER_HOUR > 0 && `${minuteCount % MINUTES_PER_HOUR} min`,
  ]
    .filter(Boolean)
    .join(' ');
}
