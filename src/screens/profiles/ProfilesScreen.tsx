import { useNavigation } from '@react-navigation/native';
import Table from 'lucide-react-native/icons/table-2';
import type { ReactElement } from 'react';
import { Chip } from '../../../components';
import { SearchTabScreen } from '../../components/reference/SearchTabScreen';
import { useContent } from '../../hooks/appState';
import { getProfileIndex } from '../../services/search/contentIndexes';
import { GROUP_NAMES } from './profileGroups';
import { ProfileRow } from './ProfileRow';

export function ProfilesScreen(): ReactElement {
  const navigation = useNavigation();
  const content = useContent();
  const sections = content.profileComparisons.map(({ id: group }) => ({
    title: GROUP_NAMES[group],
    data: content.profiles.filter((profile) => profile.group === group),
    trailing: (
      <Chip
        label="Compare"
        accessibilityLabel={`Compare ${GROUP_NAMES[group].toLowerCase()} profiles`}
        tone="accent"
        icon={Table}
        maxScale={1.15}
        onPress={() => navigation.navigate('ProfileComparison', { group })}
      />
    ),
  }));
  return (
    <SearchTabScreen
      title="Profiles"
      searchLabel="Search names and findings"
      searchIndex={getProfileIndex(content)}
      noMatchHint="Try a diagnosis, an abbreviation or a finding, such as B-lines."
      sections={sections}
      renderRow={(profile) => (
        <ProfileRow
          profile={profile}
          onPress={() => navigation.navigate('Profile', { profileId: profile.id })}
        />
      )}
    />
  );
}
