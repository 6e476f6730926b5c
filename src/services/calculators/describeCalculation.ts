import type { Calculation } from './calculation';
import { formatValue, type DiameterUnit } from './quantity';

/** Returns a result as one text for screen readers. */
export function describeCalculation(calculation: Calculation, diameterUnit: DiameterUnit): string {
  const { resultLabel, result, interpretation, notes } = calculation;
  return [
    `${resultLabel} ${formatValue(result, diameterUnit)}.`,
    `${interpretation}.`,
    ...notes,
  ].join(' ');
}
