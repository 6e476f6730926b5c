import type { ReactElement } from 'react';
import { Stack } from '../navigation/rootStack';
import { AcceptedDisclaimerScreen } from './AcceptedDisclaimerScreen';
import { LicensesScreen } from './LicensesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export function renderSettingsRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Disclaimer" component={AcceptedDisclaimerScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </>
  );
}
