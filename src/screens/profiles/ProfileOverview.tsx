import type { ReactElement } from 'react';
import { Text } from '../../../components';
import { IllustrationCard } from '../../components/illustrations/IllustrationCard';
import { IllustrationComparison } from '../../components/illustrations/IllustrationComparison';
import { useContent } from '../../hooks/appState';
import { getById } from '../../services/content/getById';
import type { Profile } from '../../services/content/schemas/profileSchema';

/** The profile's scan beside a normal one, or alone when its scan is normal, and its description. */
export function ProfileOverview({ profile }: { profile: Profile }): ReactElement {
  const { illustrationId, normalIllustrationId } = profile;
  const { name } = getById(useContent().illustrations, illustrationId);
  return (
    <>
      {illustrationId === normalIllustrationId ? (
        <IllustrationCard illustrationId={illustrationId} />
      ) : (
        <IllustrationComparison
          items={[
            { illustrationId: normalIllustrationId, label: 'Normal' },
            { illustrationId, label: name },
          ]}
        />
      )}
      <Text paddingHorizontal={4}>{profile.description}</Text>
    </>
  );
}
