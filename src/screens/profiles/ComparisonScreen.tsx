import type { ReactElement } from 'react';
import { Screen, SegmentedControl } from '../../../components';
import { useContent } from '../../hooks/appState';
import { getById } from '../../services/content/getById';
import type { ScreenProps } from '../navigation/rootStack';
import { ComparisonTable } from './ComparisonTable';
import { GROUP_NAMES } from './profileGroups';

export function ComparisonScreen({
  route,
  navigation,
}: ScreenProps<'ProfileComparison'>): ReactElement {
  const { profileComparisons } = useContent();
  const comparison = getById(profileComparisons, route.params.group);
  return (
    <Screen layout="list">
      <ComparisonTable
        comparison={comparison}
        header={
          <SegmentedControl
            label="Profile group"
            options={profileComparisons.map(({ id }) => ({ value: id, label: GROUP_NAMES[id] }))}
            value={comparison.id}
            onChange={(group) => navigation.setParams({ group })}
          />
        }
        onOpenProfile={(profileId) => navigation.navigate('Profile', { profileId })}
      />
    </Screen>
  );
}
