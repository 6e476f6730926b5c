import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';

export function ProfilesScreen(): ReactElement {
  return <TabScreen title="Profiles">{null}</TabScreen>;
}
