import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function AlgorithmsScreen(): ReactElement {
  return <TabScreen title="Algorithms">{null}</TabScreen>;
}
