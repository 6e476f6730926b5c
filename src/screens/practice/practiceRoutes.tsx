import type { ReactElement } from 'react';

export type PracticeParamList = { PracticeCases: undefined };

export function renderPracticeRoutes(): ReactElement {
  return <></>;
}
