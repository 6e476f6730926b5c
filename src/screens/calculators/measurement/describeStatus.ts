import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';
import type { MeasurementResult } from '../../../services/calculators/evaluateMeasurement';

export function getCurrentResult({
  evaluation,
}: MeasurementFormState): MeasurementResult | undefined {
  return evaluation?.status === 'valid' ? evaluation.result : undefined;
}

/** Returns the interpretation, or the reason why there is none. */
export function describeStatus({ evaluation, calculator }: MeasurementFormState): string {
  if (!evaluation) return 'Typing…';
  switch (evaluation.status) {
    case 'valid':
      return evaluation.result.band.interpretation;
    case 'incomplete':
      return calculator.prompt;
    case 'invalid':
      return 'Correct the marked value';
    case 'unitUnconfirmed':
      return 'Confirm the unit first';
  }
}
