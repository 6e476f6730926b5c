import { getById } from '../content/getById';
import type { MeasurementCalculator } from '../content/schemas/calculatorSchema';
import type { Values } from './classifyResult';
import type { MeasurementForm } from './measurementForm';
import type { DiameterUnit } from './quantity';
import { roundDecimal } from './roundDecimal';
import { validateEntry } from './validateEntry';

const MEAN_FRACTION_DIGITS = 2;

export interface EntryError {
  fieldId: string;
  beatIndex: number;
  message: string;
}

export interface FormValidation {
  errors: EntryError[];
  /** The value of each field that is filled and valid. Several beats give their mean. */
  values: Values;
  beatsByFieldId: Readonly<Record<string, number[]>>;
}

/** The mean is rounded before use, so that the displayed formula reproduces the result. */
function averageBeats(beats: readonly number[]): number {
  const sum = beats.reduce((total, beat) => total + beat, 0);
  return beats.length === 1 ? sum : roundDecimal(sum / beats.length, MEAN_FRACTION_DIGITS);
}

function checkFieldOrder({ fields }: MeasurementCalculator, values: Values): EntryError[] {
  return fields.flatMap(({ id, maxFieldId }) => {
    if (maxFieldId === undefined) return [];
    const [value, maxValue] = [values[id], values[maxFieldId]];
    if (value === undefined || maxValue === undefined || value <= maxValue) return [];
    const maxLabel = getById(fields, maxFieldId).label.toLowerCase();
    return { fieldId: id, beatIndex: 0, message: `Cannot be larger than the ${maxLabel}.` };
  });
}

export function validateForm(
  calculator: MeasurementCalculator,
  form: MeasurementForm,
  diameterUnit: DiameterUnit,
): FormValidation {
  const errors: EntryError[] = [];
  const values: Record<string, number> = {};
  const beatsByFieldId: Record<string, number[]> = {};

  for (const field of calculator.fields) {
    const texts = form.textsByFieldId[field.id] ?? [];
    const entries = texts.map((text) => validateEntry(field, text, diameterUnit));
    const beats = entries.flatMap((entry) => (entry.status === 'valid' ? entry.value : []));
    const fieldErrors = entries.flatMap((entry, beatIndex) =>
      entry.status === 'invalid' ? { fieldId: field.id, beatIndex, message: entry.message } : [],
    );
    errors.push(...fieldErrors);
    if (fieldErrors.length === 0 && beats.length > 0) {
      values[field.id] = averageBeats(beats);
      beatsByFieldId[field.id] = beats;
    }
  }
  return { errors: [...errors, ...checkFieldOrder(calculator, values)], values, beatsByFieldId };
}
