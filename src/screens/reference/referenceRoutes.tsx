import type { ReactElement } from 'react';
import { Stack } from '../navigation/rootStack';
import { NormalValuesScreen } from './NormalValuesScreen';
import { SourcesScreen } from './SourcesScreen';

export type ReferenceParamList = { NormalValues: undefined; Sources: undefined };

export function renderReferenceRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen
        name="NormalValues"
        component={NormalValuesScreen}
        options={{ title: 'Normal values' }}
      />
      <Stack.Screen name="Sources" component={SourcesScreen} />
    </>
  );
}
