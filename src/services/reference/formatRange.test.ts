import { formatRange } from './formatRange';

const DIAMETER = { unit: 'mm', isDiameter: true };

test.each([
  ['a percentage', { unit: '%' }, { low: 52, high: 72 }, '52–72%'],
  ['a ratio', { unit: '', fractionDigits: 2 }, { low: 0.5, high: 1.4 }, '0.50–1.40'],
  ['a range from zero', { unit: 'mmHg' }, { low: 0, high: 5 }, '0–5 mmHg'],
  ['an inclusive lower limit', { unit: 'mm' }, { low: 17 }, '≥ 17 mm'],
  ['an exclusive lower limit', { unit: 'mm' }, { low: 17, isExclusive: true }, '> 17 mm'],
  ['an inclusive upper limit', DIAMETER, { high: 21 }, '≤ 21 mm'],
  ['a negative upper limit', { unit: '%' }, { high: -18, isExclusive: true }, '< −18%'],
])('formats %s', (_description, normalValue, range, expected) => {
  expect(formatRange(normalValue, range, 'mm')).toBe(expected);
});

test('converts both limits of a diameter to cm', () => {
  expect(formatRange(DIAMETER, { low: 42, high: 58 }, 'cm')).toBe('4.2–5.8 cm');
});

test('keeps an excursion in mm when diameters are in cm', () => {
  expect(formatRange({ unit: 'mm' }, { low: 12, high: 15 }, 'cm')).toBe('12–15 mm');
});
