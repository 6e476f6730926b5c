import type { Field } from '../content/schemas/calculatorSchema';
import { MAX_FRACTION_DIGITS } from './parseDecimal';
import { formatValue, type DiameterUnit, type Quantity } from './quantity';
import { roundDecimal } from './roundDecimal';

const MM_PER_UNIT: Record<DiameterUnit, number> = { mm: 1, cm: 10 };

export function getOtherDiameterUnit(diameterUnit: DiameterUnit): DiameterUnit {
  return diameterUnit === 'mm' ? 'cm' : 'mm';
}

export function getDisplayUnit(field: Field, diameterUnit: DiameterUnit): string {
  return field.isDiameter ? diameterUnit : field.unit;
}

/** Multiplies an entered value by a power of ten without adding floating-point error. */
export function scaleValue(value: number, factor: number): number {
  return roundDecimal(value * factor, MAX_FRACTION_DIGITS + 2);
}

/** Converts a value that was typed in the display unit to `field.unit`. */
export function toStoredValue(field: Field, value: number, diameterUnit: DiameterUnit): number {
  return field.isDiameter ? scaleValue(value, MM_PER_UNIT[diameterUnit]) : value;
}

/** Converts a value in `field.unit` to the display unit. */
export function toDisplayValue(field: Field, value: number, diameterUnit: DiameterUnit): number {
  return field.isDiameter ? scaleValue(value, 1 / MM_PER_UNIT[diameterUnit]) : value;
}

export function createFieldQuantity(field: Field, value: number): Quantity {
  return { value, unit: field.unit, ...(field.isDiameter && { isDiameter: true }) };
}

/** Replaces each placeholder such as `{20 mm}` with that diameter in `diameterUnit`. */
export function formatDiameters(text: string, diameterUnit: DiameterUnit): string {
  return text.replace(/\{([\d.]+) mm\}/g, (_, digits: string) =>
    formatValue({ value: Number(digits), unit: 'mm', isDiameter: true }, diameterUnit),
  );
}
