import { useCallback, useEffect, useState } from 'react';
import {
  evaluateMeasurement,
  type MeasurementEvaluation,
} from '../services/calculators/evaluateMeasurement';
import {
  createForm,
  setEntryText,
  type MeasurementForm,
} from '../services/calculators/measurementForm';
import { validateForm, type EntryError } from '../services/calculators/validateForm';
import type { MeasurementCalculator } from '../services/content/schemas/calculatorSchema';
import { useSettings } from './appState';

const TYPING_PAUSE_MS = 400;

export interface MeasurementFormState {
  calculator: MeasurementCalculator;
  form: MeasurementForm;
  /** `undefined` from a keystroke until the next pause or blur. */
  evaluation: MeasurementEvaluation | undefined;
  /** While the user types, only the errors that were already shown and still hold. */
  errors: EntryError[];
  /** The value of each valid field, which is the mean when it has several beats. */
  fieldValues: Readonly<Record<string, number>>;
  beatCount: number;
  typeText(fieldId: string, beatIndex: number, text: string): void;
  finishTyping(): void;
  /** Applies a change that is not a keystroke, and evaluates it at once. */
  replaceForm(form: MeasurementForm): void;
  addBeat(): void;
  /** Empties the fields and keeps the mode. A stable function. */
  clearFields(): void;
}

export function useMeasurementForm(
  calculator: MeasurementCalculator,
  initialModeId?: string,
): MeasurementFormState {
  const { diameterUnit } = useSettings();
  const [beatCount, setBeatCount] = useState(1);
  const [{ form, settledForm }, setForms] = useState(() => {
    const emptyForm = createForm(calculator, initialModeId);
    return { form: emptyForm, settledForm: emptyForm };
  });
  const isTyping = form !== settledForm;

  const finishTyping = useCallback(() => {
    setForms((forms) => ({ form: forms.form, settledForm: forms.form }));
  }, []);

  useEffect(() => {
    if (form === settledForm) return;
    const timeout = setTimeout(finishTyping, TYPING_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [form, settledForm, finishTyping]);

  const clearFields = useCallback(() => {
    setBeatCount(1);
    setForms((forms) => {
      const emptyForm = createForm(calculator, forms.form.modeId);
      return { form: emptyForm, settledForm: emptyForm };
    });
  }, [calculator]);

  const settledEvaluation = evaluateMeasurement(calculator, settledForm, diameterUnit);
  const settledErrors = settledEvaluation.status === 'invalid' ? settledEvaluation.errors : [];
  const validation = validateForm(calculator, form, diameterUnit);

  return {
    calculator,
    form,
    evaluation: isTyping ? undefined : settledEvaluation,
    errors: settledErrors.filter((settledError) =>
      validation.errors.some(
        ({ fieldId, beatIndex, message }) =>
          fieldId === settledError.fieldId &&
          beatIndex === settledError.beatIndex &&
          message === settledError.message,
      ),
    ),
    fieldValues: validation.values,
    beatCount,
    typeText: (fieldId, beatIndex, text) =>
      setForms((forms) => ({ ...forms, form: setEntryText(forms.form, fieldId, beatIndex, text) })),
    finishTyping,
    replaceForm: (nextForm) => setForms({ form: nextForm, settledForm: nextForm }),
    addBeat: () => setBeatCount(beatCount + 1),
    clearFields,
  };
}
