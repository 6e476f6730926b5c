import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function CalculatorsScreen(): ReactElement {
  return <TabScreen title="Calculators">{null}</TabScreen>;
}
