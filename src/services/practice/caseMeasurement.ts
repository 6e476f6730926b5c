import { evaluateMeasurement, type MeasurementResult } from '../calculators/evaluateMeasurement';
import { createForm } from '../calculators/measurementForm';
import type { Content } from '../content/contentSchema';
import { getById } from '../content/getById';
import type { StepNode } from '../content/schemas/algorithmSchema';
import type { MeasurementCalculator } from '../content/schemas/calculatorSchema';
import type { CaseFinding } from '../content/schemas/practiceCaseSchema';

export interface CaseMeasurement extends MeasurementResult {
  calculator: MeasurementCalculator;
}

/** Runs the `values` of a finding through the calculator of `node`. Throws when it rejects them. */
export function evaluateFindingValues(
  content: Content,
  node: StepNode,
  { values, modeId }: CaseFinding,
): CaseMeasurement | undefined {
  if (!values) return undefined;
  const calculator = node.calculator && getById(content.calculators, node.calculator.calculatorId);
  if (calculator?.kind !== 'measurement') {
    throw new Error(`Node "${node.id}" has values but no measurement calculator`);
  }
  const form = {
    modeId: modeId ?? createForm(calculator).modeId,
    textsByFieldId: Object.fromEntries(
      Object.entries(values).map(([fieldId, value]) => [fieldId, [String(value)]]),
    ),
    isUnitConfirmed: true,
  };
  const evaluation = evaluateMeasurement(calculator, form, 'mm');
  if (evaluation.status !== 'valid') {
    throw new Error(`Values of node "${node.id}" have status "${evaluation.status}"`);
  }
  return { ...evaluation.result, calculator };
}
