import type { ReactElement } from 'react';
import { Text, useLayoutScale, XStack, YStack } from '../../../components';
import { useContent } from '../../hooks/appState';
import type { ResultProfile } from '../../services/algorithm/runResult';
import { IllustrationThumbnail } from '../illustrations/IllustrationThumbnail';

function describeSupport(profile: ResultProfile, isTied: boolean): string {
  if (profile.matchCount === 0) return 'By exclusion';
  const support = `${profile.matchCount} supporting ${profile.matchCount === 1 ? 'finding' : 'findings'}`;
  return isTied ? `${support} · tied` : support;
}

interface ProfileHeadingProps {
  profile: ResultProfile;
  /** True when another profile of the same list has the same rank. */
  isTied: boolean;
  /** Shown above the name, which is then larger. */
  rankLabel?: string;
}

export function ProfileHeading({ profile, isTied, rankLabel }: ProfileHeadingProps): ReactElement {
  const { isStacked } = useLayoutScale();
  // A saved result can name a profile that the current content no longer has.
  const illustrationId = useContent().profiles.find(
    ({ id }) => id === profile.profileId,
  )?.illustrationId;
  const thumbnailWidth = rankLabel ? 96 : 64;
  return (
    <XStack gap={12} alignItems="center">
      <YStack flex={1}>
        {rankLabel ? (
          <Text variant="secondary" weight="semibold" color="accent">
            {rankLabel}
          </Text>
        ) : null}
        <Text role="heading" variant={rankLabel ? 'title' : 'headline'}>
          {profile.name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {describeSupport(profile, isTied)}
        </Text>
      </YStack>
      {illustrationId && !isStacked ? (
        <IllustrationThumbnail
          illustrationId={illustrationId}
          width={thumbnailWidth}
          height={thumbnailWidth * 0.75}
        />
      ) : null}
    </XStack>
  );
}
