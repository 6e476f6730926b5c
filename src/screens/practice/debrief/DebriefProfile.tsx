import type { ReactElement } from 'react';
import { BulletSection, Section, YStack } from '../../../../components';
import { SourceLinks } from '../../../components/reference/SourceLinks';
import { useContent } from '../../../hooks/appState';
import { getById } from '../../../services/content/getById';
import { ProfileManagement } from '../../profiles/ProfileManagement';
import { ProfileOverview } from '../../profiles/ProfileOverview';

interface DebriefProfileProps {
  profileId: string;
  findingTags: readonly string[];
}

/** Embeds the profile, because its own screen leads to calculators that save to History. */
export function DebriefProfile({ profileId, findingTags }: DebriefProfileProps): ReactElement {
  const profile = getById(useContent().profiles, profileId);
  return (
    <>
      <ProfileOverview profile={profile} />
      <BulletSection title="Key ultrasound findings" items={profile.keyFindings} />
      <ProfileManagement profile={profile} findingTags={findingTags} />
      <BulletSection title="Pitfalls" items={profile.pitfalls} />
      <Section title="Sources">
        <YStack paddingHorizontal={4}>
          <SourceLinks sourceIds={profile.sourceIds} />
        </YStack>
      </Section>
    </>
  );
}
