import type { ReactElement } from 'react';
import {
  ListRow,
  RowGroup,
  Screen,
  Section,
  SegmentedControl,
  Text,
  useShowToast,
} from '../../../components';
import { useContent, useServices, useSettings, useSettingsStore } from '../../hooks/appState';
import type { Settings } from '../../services/settings/settings';
import type { ScreenProps } from '../navigation/rootStack';
import { DeleteHistoryRow } from './DeleteHistoryRow';
import { ResetPracticeRow } from './ResetPracticeRow';
import { TextSizeControl } from './TextSizeControl';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const DIAMETER_UNIT_OPTIONS = [
  { value: 'mm', label: 'mm' },
  { value: 'cm', label: 'cm' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const settings = useSettings();
  const settingsStore = useSettingsStore();
  const showToast = useShowToast();
  const { appVersion } = useServices();
  const { manifest } = useContent();

  function updateSettings(changes: Partial<Settings>): void {
    if (settingsStore.updateSettings(changes)) return;
    showToast({ kind: 'error', message: 'Could not save the setting. Try again.' });
  }

  // Text size is first, so that its controls stay under the finger while everything else reflows.
  return (
    <Screen>
      <Section title="Text size">
        <TextSizeControl
          textScale={settings.textScale}
          onChange={(textScale) => updateSettings({ textScale })}
        />
      </Section>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </Section>
      <Section title="Units for diameters">
        <SegmentedControl
          label="Units for diameters"
          options={DIAMETER_UNIT_OPTIONS}
          value={settings.diameterUnit}
          onChange={(diameterUnit) => updateSettings({ diameterUnit })}
        />
        <Text variant="secondary" color="textMuted" paddingHorizontal={4}>
          Applies to calculators, normal values and History.
        </Text>
      </Section>
      <Section title="About">
        <RowGroup>
          <ListRow title="Disclaimer" onPress={() => navigation.navigate('Disclaimer')} />
          <ListRow title="Privacy" onPress={() => navigation.navigate('Privacy')} />
          <ListRow title="Sources" onPress={() => navigation.navigate('Sources')} />
          <ListRow title="Licenses" onPress={() => navigation.navigate('Licenses')} />
          <ListRow title="Content version" value={manifest.version} />
          <ListRow title="App version" value={appVersion} />
        </RowGroup>
      </Section>
      <Section title="Your data">
        <RowGroup>
          <ResetPracticeRow />
          <DeleteHistoryRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
