import type { ReactElement } from 'react';
import { Stack } from '../navigation/rootStack';
import { RecordDetailScreen } from './RecordDetailScreen';

export type HistoryParamList = { RecordDetail: { recordKey: string } };

export function renderHistoryRoutes(): ReactElement {
  return (
    <Stack.Screen
      name="RecordDetail"
      component={RecordDetailScreen}
      getId={({ params }) => params.recordKey}
      options={{ title: 'Record' }}
    />
  );
}
