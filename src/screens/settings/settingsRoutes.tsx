import type { ReactElement } from 'react';

export type SettingsParamList = { Settings: undefined };

export function renderSettingsRoutes(): ReactElement {
  return <></>;
}
