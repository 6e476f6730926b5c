import type { ReactElement } from 'react';

export type HistoryParamList = { RecordDetail: { recordKey: string } };

export function renderHistoryRoutes(): ReactElement {
  return <></>;
}
