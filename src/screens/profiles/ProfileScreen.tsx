import { useLayoutEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  BulletSection,
  IconTile,
  LIST_CONTENT_STYLE,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Text,
  YStack,
} from '../../../components';
import { getCalculatorIcon } from '../../components/calculation/calculatorIcons';
import { SourceLinks } from '../../components/reference/SourceLinks';
import { TermChips } from '../../components/reference/TermChips';
import { useContent } from '../../hooks/appState';
import { listProfileCalculatorIds } from '../../services/algorithm/listProfileCalculatorIds';
import { getById } from '../../services/content/getById';
import { listProfileTexts } from '../../services/reference/listProfileTexts';
import type { ScreenProps } from '../navigation/rootStack';
import { GROUP_NAMES } from './profileGroups';
import { ProfileManagement } from './ProfileManagement';
import { ProfileOverview } from './ProfileOverview';
import { ProfileRow } from './ProfileRow';

/** The scroll offset from which the navigation bar names the profile. */
const TITLE_OFFSET = 56;

/** Opened from a result, with `findingTags`, it leads with management. Otherwise with the scan. */
export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactElement {
  const { profileId, findingTags, resultCalculator } = route.params;
  const content = useContent();
  const profile = getById(content.profiles, profileId);
  const calculatorIds = findingTags
    ? listProfileCalculatorIds(content, profile, resultCalculator?.calculatorId)
    : profile.calculatorIds;
  const [isHeadingOffScreen, setIsHeadingOffScreen] = useState(false);
  useLayoutEffect(() => {
    navigation.setOptions({
      title: profile.name,
      headerTitle: isHeadingOffScreen ? profile.name : '',
    });
  }, [isHeadingOffScreen, navigation, profile.name]);

  function openCalculator(calculatorId: string): void {
    const overrideIds =
      resultCalculator?.calculatorId === calculatorId ? resultCalculator.overrideIds : undefined;
    navigation.push('Calculator', { calculatorId, overrideIds });
  }

  /** Keeps the other params, so that the run's findings also filter the next profile's advice. */
  function openDifferential(differentialId: string): void {
    navigation.push('Profile', { ...route.params, profileId: differentialId });
  }

  return (
    <Screen layout="list">
      <ScrollView
        tabIndex={0}
        contentContainerStyle={styles.content}
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsHeadingOffScreen(event.nativeEvent.contentOffset.y > TITLE_OFFSET)
        }
      >
        <YStack paddingHorizontal={4} gap={2}>
          <Text variant="secondary" weight="semibold" color="accent">
            {GROUP_NAMES[profile.group]}
          </Text>
          <Text role="heading" variant="largeTitle">
            {profile.name}
          </Text>
        </YStack>
        {findingTags && <ProfileManagement profile={profile} findingTags={findingTags} />}
        <ProfileOverview profile={profile} />
        <BulletSection title="Key ultrasound findings" items={profile.keyFindings} />
        {!findingTags && <ProfileManagement profile={profile} findingTags={[]} />}
        <BulletSection title="Pitfalls" items={profile.pitfalls} />
        {calculatorIds.length > 0 && (
          <Section title="Calculators">
            <RowGroup>
              {calculatorIds.map((calculatorId) => (
                <ListRow
                  key={calculatorId}
                  title={getById(content.calculators, calculatorId).name}
                  leading={<IconTile icon={getCalculatorIcon(calculatorId)} size={32} />}
                  onPress={() => openCalculator(calculatorId)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <Section title="Often confused with">
          <RowGroup>
            {profile.differentialProfileIds.map((differentialId) => (
              <ProfileRow
                key={differentialId}
                profile={getById(content.profiles, differentialId)}
                onPress={() => openDifferential(differentialId)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title="Terms">
          <TermChips texts={listProfileTexts(profile)} />
        </Section>
        <Section title="Sources">
          <YStack paddingHorizontal={4}>
            <SourceLinks sourceIds={profile.sourceIds} />
          </YStack>
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { ...LIST_CONTENT_STYLE, gap: 12 } });
