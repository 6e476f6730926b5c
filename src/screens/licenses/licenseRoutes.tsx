import type { ReactElement } from 'react';

export type LicenseParamList = { Licenses: undefined };

export function renderLicenseRoutes(): ReactElement {
  return <></>;
}
