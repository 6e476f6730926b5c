import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function ReferenceScreen(): ReactElement {
  return <TabScreen title="Reference">{null}</TabScreen>;
}
