import type { ReactElement } from 'react';
import type { Predecessor } from '../../services/history/predecessor';

export type CalculatorParamList = {
  Calculator: { calculatorId: string; overrideIds?: string[]; predecessor?: Predecessor };
  StepCalculator: { calculatorId: string; nodeId: string };
};

export function renderCalculatorRoutes(): ReactElement {
  return <></>;
}
