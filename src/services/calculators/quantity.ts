import * as v from 'valibot';

export const diameterUnitSchema = v.picklist(['mm', 'cm']);
export type DiameterUnit = v.InferOutput<typeof diameterUnitSchema>;

export const quantitySchema = v.object({
  value: v.number(),
  unit: v.string(),
  /** Fixed number of decimals. Without it, the value is shown as entered. */
  fractionDigits: v.optional(v.number()),
  /** Shows a plus sign before a positive value. */
  isSigned: v.optional(v.boolean()),
  /** `value` is in mm, and is displayed in the user's diameter unit. */
  isDiameter: v.optional(v.boolean()),
});
export type Quantity = v.InferOutput<typeof quantitySchema>;

/** A labeled number or text, as it was displayed. `id` is stable across content versions. */
export const observationSchema = v.object({
  id: v.string(),
  label: v.string(),
  value: v.union([quantitySchema, v.string()]),
});
export type Observation = v.InferOutput<typeof observationSchema>;

/** Formats a quantity with its unit, such as "22 mm" or "−6.3%". Text is returned unchanged. */
export function formatValue(quantity: Quantity | string, diameterUnit: DiameterUnit): string {
  if (typeof quantity === 'string') return quantity;
  const isConverted = quantity.isDiameter === true && diameterUnit === 'cm';
  const value = isConverted ? Number((quantity.value / 10).toPrecision(12)) : quantity.value;
  const unit = isConverted ? 'cm' : quantity.unit;
  const magnitude = Math.abs(value);
  const digits =
    quantity.fractionDigits === undefined || isConverted
      ? String(magnitude)
      : magnitude.toFixed(quantity.fractionDigits);
  const positiveSign = quantity.isSigned && value > 0 ? '+' : '';
  const separator = unit === '' || unit === '%' ? '' : ' ';
  return `${value < 0 ? '−' : positiveSign}${digits}${separator}${unit}`;
}
