import type { Band, Condition } from '../content/schemas/calculatorSchema';

/** Field values and rounded outputs by id, with diameters in mm. */
export type Values = Readonly<Record<string, number>>;

const COMPARATORS: Record<Condition['operator'], (value: number, threshold: number) => boolean> = {
  '<': (value, threshold) => value < threshold,
  '<=': (value, threshold) => value <= threshold,
  '>': (value, threshold) => value > threshold,
  '>=': (value, threshold) => value >= threshold,
};

/** A condition on an absent value is not met. */
export function meetsConditions(conditions: readonly Condition[], values: Values): boolean {
  return conditions.every(({ valueId, operator, threshold }) => {
    const value = values[valueId];
    return value !== undefined && COMPARATORS[operator](value, threshold);
  });
}

/** Returns the band of `values`. `loadContent` has verified that exactly one applies. */
export function classifyResult(bands: readonly Band[], values: Values): Band {
  const band = bands.find(({ conditions }) => meetsConditions(conditions, values));
  if (!band) throw new Error(`No band for values ${JSON.stringify(values)}`);
  return band;
}

/** Returns the distinct thresholds that `bands` have for `valueId`, in ascending order. */
export function listBandLimits(bands: readonly Band[], valueId: string): number[] {
  const thresholds = bands
    .flatMap((band) => band.conditions)
    .filter((condition) => condition.valueId === valueId)
    .map((condition) => condition.threshold);
  return [...new Set(thresholds)].sort((first, second) => first - second);
}
