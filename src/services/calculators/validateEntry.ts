import type { Field } from '../content/schemas/calculatorSchema';
import {
  createFieldQuantity,
  getDisplayUnit,
  getOtherDiameterUnit,
  scaleValue,
  toDisplayValue,
  toStoredValue,
} from './fieldUnits';
import { MAX_FRACTION_DIGITS, parseDecimal } from './parseDecimal';
import { formatValue, type DiameterUnit } from './quantity';

/** A valid `value` is in `field.unit`. */
type Entry =
  { status: 'empty' } | { status: 'valid'; value: number } | { status: 'invalid'; message: string };

function isInRange(field: Field, value: number): boolean {
  return value >= field.min && value <= field.max;
}

function describeRange(field: Field, diameterUnit: DiameterUnit): string {
  const min = toDisplayValue(field, field.min, diameterUnit);
  const max = toDisplayValue(field, field.max, diameterUnit);
  return `Enter ${min}–${max} ${getDisplayUnit(field, diameterUnit)}.`;
}

function listMistakenUnits(
  field: Field,
  diameterUnit: DiameterUnit,
): NonNullable<Field['mistakenUnits']> {
  if (!field.isDiameter) return field.mistakenUnits ?? [];
  const unit = getOtherDiameterUnit(diameterUnit);
  return [{ unit, factor: toStoredValue(field, 1, unit) }];
}

/** Names the likely cause of a `typedValue` that is out of range. */
function describeCause(field: Field, typedValue: number, diameterUnit: DiameterUnit): string {
  if (typedValue === 0 && field.zeroHint) {
    const min = formatValue(createFieldQuantity(field, field.min), diameterUnit);
    return field.zeroHint.replace('{min}', min);
  }
  for (const { unit, factor } of listMistakenUnits(field, diameterUnit)) {
    const value = scaleValue(typedValue, factor);
    if (isInRange(field, value)) {
      return `If ${typedValue} is in ${unit}, enter ${toDisplayValue(field, value, diameterUnit)}.`;
    }
  }
  return '';
}

/** Validates the text of one input against the limits of `field`. */
export function validateEntry(field: Field, text: string, diameterUnit: DiameterUnit): Entry {
  const parsed = parseDecimal(text);
  const range = describeRange(field, diameterUnit);
  if ('value' in parsed) {
    const value = toStoredValue(field, parsed.value, diameterUnit);
    if (isInRange(field, value)) return { status: 'valid', value };
    const cause = describeCause(field, parsed.value, diameterUnit);
    return { status: 'invalid', message: `${range} ${cause}`.trim() };
  }
  switch (parsed.error) {
    case 'empty':
      return { status: 'empty' };
    case 'malformed':
      return { status: 'invalid', message: `Use digits and one decimal mark only. ${range}` };
    case 'tooPrecise':
      return { status: 'invalid', message: `Use at most ${MAX_FRACTION_DIGITS} decimals.` };
    case 'tooLarge':
      return { status: 'invalid', message: range };
  }
}
