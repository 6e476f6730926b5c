import type { ReactElement } from 'react';
import { Sheet } from '../../../components';
import type { Calculation } from '../../services/calculators/calculation';
import { CalculationSummary } from './CalculationSummary';

interface CalculationSheetProps {
  /** The sheet is open while this is set. */
  calculation: Calculation | undefined;
  onClose: () => void;
}

/** The details of a calculation that a step links to. */
export function CalculationSheet({
  calculation,
  onClose,
}: CalculationSheetProps): ReactElement | null {
  if (!calculation) return null;
  return (
    <Sheet isOpen title={calculation.calculatorName} onClose={onClose}>
      <CalculationSummary calculation={calculation} />
    </Sheet>
  );
}
