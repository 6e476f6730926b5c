import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BulletList, Button, ButtonRow, Card, Text, YStack } from '../../../components';
import { useContent } from '../../hooks/appState';
import type { ResultProfile, RunResult } from '../../services/algorithm/runResult';
import { AdviceList } from '../AdviceList';
import { FindingChips } from './FindingChips';
import { ProfileHeading } from './ProfileHeading';
import { UnassessedStepRow } from './UnassessedStepRow';

interface ProfileCardProps {
  profile: ResultProfile;
  isTied: boolean;
  /** Given for a likely profile. */
  rankLabel?: string;
  result: RunResult;
  hasLinks: boolean;
  onOpenStep?: (nodeId: string) => void;
}

export function ProfileCard({
  profile,
  isTied,
  rankLabel,
  result,
  hasLinks,
  onOpenStep,
}: ProfileCardProps): ReactElement {
  const navigation = useNavigation();
  const { profileId, calculator } = profile;
  const isInContent = useContent().profiles.some(({ id }) => id === profileId);

  function openProfile(): void {
    const resultCalculator = [...result.likely, ...result.possible].find(
      (entry) => entry.calculator,
    )?.calculator;
    navigation.navigate('Profile', {
      profileId,
      findingTags: result.findingTags,
      resultCalculator,
    });
  }

  return (
    <Card padding={16} gap={14}>
      <ProfileHeading profile={profile} isTied={isTied} rankLabel={rankLabel} />
      <FindingChips profile={profile} />
      {profile.firstActions.length > 0 && (
        <YStack gap={8}>
          <Text variant="secondary" weight="semibold" color="textMuted">
            First actions
          </Text>
          <AdviceList items={profile.firstActions} isCompact />
        </YStack>
      )}
      {profile.contraindications.length > 0 && (
        <YStack gap={6}>
          <Text variant="secondary" weight="semibold" color="critical">
            Avoid
          </Text>
          <BulletList items={profile.contraindications} variant="secondary" />
        </YStack>
      )}
      <UnassessedStepRow steps={profile.unassessedSteps} onOpenStep={onOpenStep} />
      {hasLinks && isInContent && (
        <ButtonRow>
          <Button
            label="Management"
            accessibilityLabel={`Management of ${profile.name}`}
            variant={rankLabel ? 'tinted' : 'secondary'}
            isFlexible
            onPress={openProfile}
          />
          {calculator && (
            <Button
              label={calculator.label}
              variant="secondary"
              isFlexible
              onPress={() =>
                navigation.navigate('Calculator', {
                  calculatorId: calculator.calculatorId,
                  overrideIds: calculator.overrideIds,
                })
              }
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
