import type { ReactElement } from 'react';

export type AlgorithmParamList = { Step: undefined; Result: undefined };

export function renderAlgorithmRoutes(): ReactElement {
  return <></>;
}
