import type { ReactElement } from 'react';
import { Text } from '../../../components';
import { formatValue, type Quantity } from '../../services/calculators/quantity';

/** The main number of a calculation in large figures. No calculator's result is a diameter. */
export function ResultValue({ quantity }: { quantity: Quantity }): ReactElement {
  const numberText = formatValue({ ...quantity, unit: '' }, 'mm');
  const unitText = formatValue(quantity, 'mm').slice(numberText.length);
  return (
    <Text variant="result" isTabular>
      {numberText}
      <Text variant="title" weight="semibold" color="textMuted">
        {unitText}
      </Text>
    </Text>
  );
}
