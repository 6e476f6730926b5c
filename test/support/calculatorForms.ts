import { evaluateMeasurement } from '../../src/services/calculators/evaluateMeasurement';
import { createForm } from '../../src/services/calculators/measurementForm';
import type { DiameterUnit } from '../../src/services/calculators/quantity';
import { getById } from '../../src/services/content/getById';
import { content } from './shippedContent';

interface FormOptions {
  modeId?: string;
  diameterUnit?: DiameterUnit;
  isUnitConfirmed?: boolean;
  content?: typeof content;
}

/** One text per field in content order. An array holds the beats of one field. */
type FieldTexts = (string | string[])[];

export function getMeasurementCalculator(calculatorId: string, source = content) {
  const calculator = getById(source.calculators, calculatorId);
  if (calculator.kind !== 'measurement') throw new Error(`"${calculatorId}" is not a measurement`);
  return calculator;
}

export function getScoreCalculator(source = content) {
  const calculator = getById(source.calculators, 'tamponade');
  if (calculator.kind !== 'score') throw new Error('"tamponade" is not a score');
  return calculator;
}

export function evaluateTexts(calculatorId: string, texts: FieldTexts, options: FormOptions = {}) {
  const calculator = getMeasurementCalculator(calculatorId, options.content);
  const form = {
    modeId: options.modeId ?? createForm(calculator).modeId,
    textsByFieldId: Object.fromEntries(
      calculator.fields.map(({ id }, index) => [id, [texts[index] ?? ''].flat()]),
    ),
    isUnitConfirmed: options.isUnitConfirmed ?? false,
  };
  return evaluateMeasurement(calculator, form, options.diameterUnit ?? 'mm');
}

/** Returns the result for `texts`, or throws when they give none. */
export function requireResult(calculatorId: string, texts: FieldTexts, options?: FormOptions) {
  const evaluation = evaluateTexts(calculatorId, texts, options);
  if (evaluation.status !== 'valid') throw new Error(`No result: ${JSON.stringify(evaluation)}`);
  return evaluation.result;
}
