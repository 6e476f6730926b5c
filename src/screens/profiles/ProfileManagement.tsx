import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { BulletList, Callout, Section, Text } from '../../../components';
import { AdviceList } from '../../components/AdviceList';
import { useContent } from '../../hooks/appState';
import { resolveAdvice } from '../../services/algorithm/resolveAdvice';
import type { Profile } from '../../services/content/schemas/profileSchema';

interface ProfileManagementProps {
  profile: Profile;
  findingTags: readonly string[];
}

export function ProfileManagement({ profile, findingTags }: ProfileManagementProps): ReactElement {
  const advice = resolveAdvice(useContent(), profile.management, findingTags);
  return (
    <>
      <Section title="Suggested management">
        {advice.some((item) => item.isWithheld) && (
          <Text variant="secondary" color="textMuted" paddingHorizontal={4}>
            Adjusted for this run’s findings.
          </Text>
        )}
        <AdviceList items={advice} />
      </Section>
      <Callout tone="critical" icon={Ban} title="Avoid">
        <BulletList items={profile.contraindications} />
      </Callout>
    </>
  );
}
