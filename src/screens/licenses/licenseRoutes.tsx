import type { ReactElement } from 'react';
import { Stack } from '../navigation/rootStack';
import { LicensesScreen } from './LicensesScreen';

export type LicenseParamList = { Licenses: undefined };

export function renderLicenseRoutes(): ReactElement {
  return <Stack.Screen name="Licenses" component={LicensesScreen} />;
}
