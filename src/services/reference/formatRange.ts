import { formatValue, type DiameterUnit } from '../calculators/quantity';
import type { NormalRange, NormalValue } from '../content/schemas/referenceSchemas';

/** Formats a range of `normalValue` with its unit, such as "52–72%", "> 17 mm" or "≤ 2.1 cm". */
export function formatRange(
  normalValue: NormalValue,
  { low, high, isExclusive }: NormalRange,
  diameterUnit: DiameterUnit,
): string {
  const { unit, isDiameter, fractionDigits } = normalValue;
  const formatLimit = (value: number): string =>
    formatValue({ value, unit, isDiameter, fractionDigits }, diameterUnit);

  if (low !== undefined && high !== undefined) {
    const lowWithoutUnit = formatLimit(low).replace(/[ %].*/, '');
    return `${lowWithoutUnit}–${formatLimit(high)}`;
  }
  if (low !== undefined) return `${isExclusive ? '>' : '≥'} ${formatLimit(low)}`;
  if (high !== undefined) return `${isExclusive ? '<' : '≤'} ${formatLimit(high)}`;
  throw new Error(`Range without low or high in normal value "${normalValue.id}"`);
}
