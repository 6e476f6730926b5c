/**
 * Decimals kept when floating-point error is removed. With inputs of at most three decimals, that
 * error is below 1e-9, and a quotient that is not a tie is at least 1e-6 away from one.
 */
const EXACT_FRACTION_DIGITS = 8;

/** Rounds half away from zero, as exact decimal arithmetic would. Never returns negative zero. */
export function roundDecimal(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  const scaledMagnitude = Number((Math.abs(value) * scale).toFixed(EXACT_FRACTION_DIGITS));
  const magnitude = Math.round(scaledMagnitude) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
