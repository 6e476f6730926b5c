import type { ReactElement } from 'react';

export type ReferenceParamList = { Sources: undefined };

export function renderReferenceRoutes(): ReactElement {
  return <></>;
}
