import type {
  Band,
  MeasurementCalculator,
  Method,
  Output,
} from '../content/schemas/calculatorSchema';
import type { Calculation } from './calculation';
import { classifyResult, meetsConditions, type Values } from './classifyResult';
import { describeVerdict } from './describeVerdict';
import { createFieldQuantity } from './fieldUnits';
import { findUnitQuestion, type UnitQuestion } from './findUnitQuestion';
import { FORMULAS } from './formulas';
import { findMode, listMethods, type MeasurementForm } from './measurementForm';
import type { DiameterUnit, Observation, Quantity } from './quantity';
import { roundDecimal } from './roundDecimal';
import { validateForm, type EntryError, type FormValidation } from './validateForm';

export interface MeasurementResult {
  method: Method;
  values: Values;
  band: Band;
  secondaryBand: Band | undefined;
  cautions: string[];
  calculation: Calculation;
}

export type MeasurementEvaluation =
  | { status: 'incomplete' }
  | { status: 'invalid'; errors: EntryError[] }
  | { status: 'unitUnconfirmed'; question: UnitQuestion }
  | { status: 'valid'; result: MeasurementResult };

type OutputObservation = Observation & { value: Quantity };

/** Returns the rounded output, or `undefined` when one of its fields has no value. */
function calculateOutput(output: Output, values: Values): OutputObservation | undefined {
  const { id, label, ...format } = output;
  const { fieldIds, calculate } = FORMULAS[id];
  const operands = fieldIds.flatMap((fieldId) => values[fieldId] ?? []);
  if (operands.length < fieldIds.length) return undefined;
  const value = roundDecimal(calculate(...operands), format.fractionDigits);
  return { id, label, value: { value, ...format } };
}

function listInputs(
  calculator: MeasurementCalculator,
  modeId: string | undefined,
  { values, beatsByFieldId }: FormValidation,
): Observation[] {
  const inputs: Observation[] = [];
  const mode = findMode(calculator, modeId);
  if (calculator.modeSwitch && mode) {
    inputs.push({ id: 'mode', label: calculator.modeSwitch.label, value: mode.label });
  }
  for (const field of calculator.fields) {
    const value = values[field.id];
    if (value === undefined) continue;
    inputs.push({ id: field.id, label: field.label, value: createFieldQuantity(field, value) });
    const beats = beatsByFieldId[field.id] ?? [];
    if (beats.length > 1) {
      const text = `${beats.join(', ')} ${field.unit}`;
      inputs.push({ id: `${field.id}_beats`, label: `${field.symbol} beats`, value: text });
    }
  }
  return inputs;
}

function applyMethod(
  calculator: MeasurementCalculator,
  method: Method,
  fieldValues: Values,
  entered: Pick<Calculation, 'modeId' | 'inputs'>,
): MeasurementResult | undefined {
  const mainOutput = calculateOutput(method.result, fieldValues);
  if (!mainOutput) return undefined;
  const secondaryOutputs = method.secondaryOutputs.flatMap(
    (output) => calculateOutput(output, fieldValues) ?? [],
  );
  const values = { ...fieldValues };
  for (const output of [mainOutput, ...secondaryOutputs]) values[output.id] = output.value.value;

  const band = classifyResult(method.bands, values);
  const scale = method.secondaryScale;
  const secondaryBand = scale && classifyResult(scale.bands, values);
  const scaleResults =
    scale && secondaryBand
      ? [{ id: scale.id, label: scale.label, value: secondaryBand.interpretation }]
      : [];
  const cautions = method.notes
    .filter((note) => meetsConditions(note.conditions, values))
    .map((note) => note.text);

  const calculation: Calculation = {
    ...describeVerdict(calculator, band, cautions),
    ...entered,
    resultLabel: mainOutput.label,
    result: mainOutput.value,
    secondaryResults: [...secondaryOutputs, ...scaleResults],
  };
  return { method, values, band, secondaryBand, cautions, calculation };
}

/** Turns the texts of `form` into a result, or into the reason why there is none. */
export function evaluateMeasurement(
  calculator: MeasurementCalculator,
  form: MeasurementForm,
  diameterUnit: DiameterUnit,
): MeasurementEvaluation {
  const question = findUnitQuestion(calculator, form, diameterUnit);
  if (question) return { status: 'unitUnconfirmed', question };

  const validation = validateForm(calculator, form, diameterUnit);
  if (validation.errors.length > 0) return { status: 'invalid', errors: validation.errors };

  const inputs = listInputs(calculator, form.modeId, validation);
  for (const method of listMethods(calculator, form.modeId)) {
    const result = applyMethod(calculator, method, validation.values, {
      modeId: form.modeId,
      inputs,
    });
    if (result) return { status: 'valid', result };
  }
  return { status: 'incomplete' };
}
