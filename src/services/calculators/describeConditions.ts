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

/** Returns text such as "Collapsibility above 20%, at most 50% · Maximum diameter above 21 mm". */
export function describeConditions(
  calculator: Calculator,
  conditions: readonly Condition[],
  diameterUnit: DiameterUnit,
): string {
  const definitions = listValueDefinitions(calculator);
  const valueIds = [...new Set(conditions.map(({ valueId }) => valueId))];
  return valueIds
    .map((valueId) => {
      const definition = getById(definitions, valueId);
      const limits = conditions
        .filter((condition) => condition.valueId === valueId)
        .map(
          ({ operator, threshold }) =>
            `${OPERATOR_TEXTS[operator]} ${formatThreshold(definition, threshold, diameterUnit)}`,
        );
      return `${definition.label} ${limits.join(', ')}`;
    })
    .join(' · ');
}
