import { getById } from '../content/getById';
import type { Calculator, Condition } from '../content/schemas/calculatorSchema';
import { SCORE_VALUE_ID } from './evaluateScore';
import { formatValue, type DiameterUnit } from './quantity';

interface ValueDefinition {
  id: string;
  label: string;
  unit: string;
  isDiameter?: boolean;
}

/** Separates the limits on different values. */
export const RULE_SEPARATOR = ' · ';

const OPERATOR_TEXTS: Record<Condition['operator'], string> = {
  '<': 'below',
  '<=': 'at most',
  '>': 'above',
  '>=': 'at least',
};

/** Returns the fields and outputs that a condition of `calculator` may refer to. */
export function listValueDefinitions(calculator: Calculator): ValueDefinition[] {
  if (calculator.kind === 'score') {
    return [{ id: SCORE_VALUE_ID, label: calculator.resultLabel, unit: '' }];
  }
  const outputs = calculator.methods.flatMap((method) => [
    method.result,
    ...method.secondaryOutputs,
  ]);
  return [...calculator.fields, ...outputs];
}

export function formatThreshold(
  { unit, isDiameter }: ValueDefinition,
  threshold: number,
  diameterUnit: DiameterUnit,
): string {
  return formatValue({ value: threshold, unit, isDiameter }, diameterUnit);
}

/** Returns the limits on one value, such as "above 20%, at most 50%". */
export function describeLimits(
  calculator: Calculator,
  conditions: readonly Condition[],
  diameterUnit: DiameterUnit,
): string {
  const definitions = listValueDefinitions(calculator);
  return conditions
    .map(({ valueId, operator, threshold }) => {
      const limit = formatThreshold(getById(definitions, valueId), threshold, diameterUnit);
      return `${OPERATOR_TEXTS[operator]} ${limit}`;
    })
    .join(', ');
}

/** Returns text such as "Collapsibility at most 20% · Maximum diameter above 21 mm". */
export function describeConditions(
  calculator: Calculator,
  conditions: readonly Condition[],
  diameterUnit: DiameterUnit,
): string {
  const valueIds = [...new Set(conditions.map(({ valueId }) => valueId))];
  return valueIds
    .map((valueId) => {
      const { label } = getById(listValueDefinitions(calculator), valueId);
      const limits = conditions.filter((condition) => condition.valueId === valueId);
      return `${label} ${describeLimits(calculator, limits, diameterUnit)}`;
    })
    .join(RULE_SEPARATOR);
}
