import type { ReactElement } from 'react';
import type { ResultProfile } from '../../services/algorithm/runResult';
import type { Profile } from '../../services/content/schemas/profileSchema';
import { Stack } from '../navigation/rootStack';
import { ComparisonScreen } from './ComparisonScreen';
import { ProfileScreen } from './ProfileScreen';

export type ProfileParamList = {
  Profile: {
    profileId: string;
    /** The findings of the result that the profile was opened from. They withhold unsafe advice. */
    findingTags?: string[];
    /** The calculator that this result offers, with the overrides that its findings set. */
    resultCalculator?: ResultProfile['calculator'];
  };
  ProfileComparison: { group: Profile['group'] };
};

export function renderProfileRoutes(): ReactElement {
  return (
    <>
      <Stack.Screen name="Profile" component={ProfileScreen} options={{ headerTitle: '' }} />
      <Stack.Screen
        name="ProfileComparison"
        component={ComparisonScreen}
        options={{ title: 'Compare profiles' }}
      />
    </>
  );
}
