import { getById } from '../content/getById';
import type { MeasurementCalculator, Method } from '../content/schemas/calculatorSchema';
import type { Values } from './classifyResult';
import { createFieldQuantity } from './fieldUnits';
import { FORMULAS } from './formulas';
import { formatValue, type DiameterUnit } from './quantity';

/** Returns the formula of `method` with `values` in it. A field without a value shows its symbol. */
export function formatExpression(
  calculator: MeasurementCalculator,
  method: Method,
  values: Values,
  diameterUnit: DiameterUnit,
): string {
  const { expression = '', expressionInCm = expression } = FORMULAS[method.result.id];
  const template = diameterUnit === 'cm' ? expressionInCm : expression;
  return template.replace(/\{(\w+)\}/g, (_, fieldId: string) => {
    const field = getById(calculator.fields, fieldId);
    const value = values[fieldId];
    if (value === undefined) return field.symbol;
    return formatValue(createFieldQuantity(field, value), diameterUnit);
  });
}
