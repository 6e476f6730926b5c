import type { ReactElement } from 'react';
import { Card, Text } from '../../../../components';
import { useSettings } from '../../../hooks/appState';
import { formatExpression } from '../../../services/calculators/formatExpression';
import { formatValue, type DiameterUnit } from '../../../services/calculators/quantity';
import type { CaseMeasurement } from '../../../services/practice/caseMeasurement';
import type { Question } from '../../../services/practice/listQuestions';

function formatEquation(
  { calculator, method, values, calculation }: CaseMeasurement,
  diameterUnit: DiameterUnit,
): string {
  const expression = formatExpression(calculator, method, values, diameterUnit);
  return `${calculation.resultLabel}: ${expression} = ${formatValue(calculation.result, diameterUnit)}`;
}

/** Why the expected answer is right, with the worked calculation of a measured step. */
export function Explanation({ question }: { question: Question }): ReactElement {
  const { diameterUnit } = useSettings();
  return (
    <Card paddingHorizontal={15} paddingVertical={12} gap={6} borderRadius="$control">
      <Text>{question.explanation}</Text>
      {question.measurement && (
        <Text variant="secondary" color="textMuted" isTabular>
          {formatEquation(question.measurement, diameterUnit)}
        </Text>
      )}
    </Card>
  );
}
