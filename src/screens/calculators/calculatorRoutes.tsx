import type { ReactElement } from 'react';
import type { Predecessor } from '../../services/history/predecessor';
import { Stack } from '../navigation/rootStack';
import { CalculatorScreen } from './CalculatorScreen';
import { StepCalculatorScreen } from './StepCalculatorScreen';

export type CalculatorParamList = {
  Calculator: { calculatorId: string; overrideIds?: string[]; predecessor?: Predecessor };
  StepCalculator: { calculatorId: string; nodeId: string; fixedModeId?: string };
};

export function renderCalculatorRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="Calculator" component={CalculatorScreen} options={{ title: '' }} />
      <Stack.Screen
        name="StepCalculator"
        component={StepCalculatorScreen}
        // Not a native modal: on iOS that covers the toast, and no sheet can open while it closes.
        options={{ title: '', animation: 'slide_from_bottom', headerBackVisible: false }}
      />
    </>
  );
}
