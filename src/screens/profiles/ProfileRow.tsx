import type { ReactElement } from 'react';
import { ListRow } from '../../../components';
import { IllustrationThumbnail } from '../../components/illustrations/IllustrationThumbnail';
import type { Profile } from '../../services/content/schemas/profileSchema';

interface ProfileRowProps {
  profile: Profile;
  onPress: () => void;
}

export function ProfileRow({ profile, onPress }: ProfileRowProps): ReactElement {
  return (
    <ListRow
      title={profile.name}
      subtitle={profile.signature}
      leading={
        <IllustrationThumbnail illustrationId={profile.illustrationId} width={60} height={52} />
      }
      trailing={null}
      onPress={onPress}
    />
  );
}
