import { getMeasurementCalculator } from '../../../test/support/calculatorForms';
import { formatSeconds, getLegRaiseTimer } from './legRaiseTimer';
import { findMode } from './measurementForm';

const guide = findMode(getMeasurementCalculator('vti'), 'leg_raise')?.guide;
if (!guide) throw new Error('Mode "leg_raise" has no guide');

test.each([
  [-5000, 'countdown', 60],
  [0, 'countdown', 60],
  [59_999, 'countdown', 1],
  [60_000, 'measuring', 0],
  [90_999, 'measuring', 0],
  [91_000, 'expired', 0],
])('%d ms after the start is %s with %d s left', (elapsedMs, phase, remainingSeconds) => {
  expect(getLegRaiseTimer(guide, new Date(0), new Date(elapsedMs))).toMatchObject({
    phase,
    remainingSeconds,
  });
});

test('65 seconds read 1:05', () => {
  expect(formatSeconds(65)).toBe('1:05');
});
