import type { ReactElement } from 'react';
import { Stack } from '../navigation/rootStack';
import { AcceptedDisclaimerScreen } from './AcceptedDisclaimerScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
};

export function renderSettingsRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Disclaimer" component={AcceptedDisclaimerScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </>
  );
}
