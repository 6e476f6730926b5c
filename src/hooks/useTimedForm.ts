import { useState } from 'react';
import { addTiming, type EntryTiming } from '../services/calculators/legRaiseTimer';
import { findMode, isFieldEmpty } from '../services/calculators/measurementForm';
import type { MeasurementFormState } from './useMeasurementForm';

/**
 * Adds the time of a guided leg raise's second entry to the result of `state`. The timing outlasts
 * the guide, until that entry is emptied.
 */
export function useTimedForm(
  state: MeasurementFormState,
): [MeasurementFormState, (timing: EntryTiming) => void] {
  const [timing, setTiming] = useState<EntryTiming>();
  const { calculator, form, evaluation } = state;
  const guide = findMode(calculator, form.modeId)?.guide;
  if (timing && guide && isFieldEmpty(form, guide.postFieldId)) setTiming(undefined);

  if (!timing || !guide || evaluation?.status !== 'valid') return [state, setTiming];
  const result = addTiming(evaluation.result, guide, timing);
  return [{ ...state, evaluation: { ...evaluation, result } }, setTiming];
}
