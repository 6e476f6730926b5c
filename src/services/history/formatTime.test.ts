import { formatDate, formatDay, formatElapsedTime } from './formatTime';

describe('formatElapsedTime', () => {
  test.each([
    ['2027-01-10T00:00:59Z', 'less than 1 min'],
    ['2027-01-10T00:59:00Z', '59 min'],
    ['2027-01-10T01:00:00Z', '1 h'],
    ['2027-01-10T02:05:00Z', '2 h 5 min'],
    ['2027-01-11T00:30:00Z', '1 d'],
    ['2027-01-12T03:30:00Z', '2 d 3 h'],
  ])('from midnight to %s is %s', (end, expectedText) => {
    expect(formatElapsedTime('2027-01-10T00:00:00Z', end)).toBe(expectedText);
  });

  test('is undefined after the clock was set back', () => {
    expect(formatElapsedTime('2027-01-10T00:00:01Z', '2027-01-10T00:00:00Z')).toBeUndefined();
  });
});

describe('formatDay', () => {
  const currentTime = new Date(2027, 0, 1, 0, 5);

  test('a time after local midnight is today', () => {
    expect(formatDay(new Date(2027, 0, 1, 0, 0).toISOString(), currentTime)).toBe('Today');
  });

  test('a time before local midnight is yesterday, across a year boundary', () => {
    expect(formatDay(new Date(2026, 11, 31, 23, 59).toISOString(), currentTime)).toBe('Yesterday');
  });

  test('an older day is its date', () => {
    const timestamp = new Date(2026, 11, 30, 23, 59).toISOString();
    expect(formatDay(timestamp, currentTime)).toBe(formatDate(timestamp));
  });
});
