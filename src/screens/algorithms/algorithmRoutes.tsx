import type { ReactElement } from 'react';
import { Stack } from '../navigation/rootStack';
import { ResultScreen } from './ResultScreen';
import { StepScreen } from './StepScreen';

export type AlgorithmParamList = { Step: undefined; Result: undefined };

export function renderAlgorithmRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen
        name="Step"
        component={StepScreen}
        options={{ title: '', headerBackVisible: false }}
      />
      <Stack.Screen name="Result" component={ResultScreen} />
    </>
  );
}
