import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import {
  Button,
  Card,
  CheckboxRow,
  Screen,
  Text,
  useLayoutScale,
  useShowToast,
  YStack,
} from '../../../components';
import { DisclaimerText } from '../../components/DisclaimerText';
import { useContent, useSettings, useSettingsStore } from '../../hooks/appState';

const APP_ICON: number = require('../../../assets/images/icon.png');

export function DisclaimerScreen(): ReactElement {
  const { version } = useContent().manifest;
  const { acceptDisclaimer } = useSettingsStore();
  const isContentUpdate = useSettings().disclaimerAcceptedVersion !== undefined;
  const { isStacked } = useLayoutScale();
  const showToast = useShowToast();
  const [isProfessional, setIsProfessional] = useState(false);

  function submitAcceptance(): void {
    if (acceptDisclaimer(version)) return;
    showToast({
      kind: 'error',
      message: 'Your acceptance could not be stored. You will be asked again next time.',
    });
  }

  // The controls follow the text and are not pinned, so that accepting requires scrolling past it.
  return (
    <Screen safeEdges={['top', 'bottom']}>
      <YStack
        flexGrow={1}
        maxHeight={isStacked ? undefined : 360}
        justifyContent="center"
        gap={4}
        paddingTop={24}
        paddingBottom={12}
        paddingHorizontal={4}
      >
        <Image source={APP_ICON} aria-hidden style={styles.icon} />
        <Text role="heading" variant="largeTitle">
          Sonotrail
        </Text>
        <Text color="textMuted">
          {isContentUpdate
            ? `The clinical content was updated to version ${version}. Please confirm again.`
            : 'Bedside ultrasound for shock and acute dyspnea, step by step.'}
        </Text>
      </YStack>
      <DisclaimerText />

      <Card>
        <CheckboxRow
          label="I am a healthcare professional"
          isChecked={isProfessional}
          onChange={setIsProfessional}
        />
      </Card>
      <Button label="Continue" isDisabled={!isProfessional} onPress={submitAcceptance} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 88, height: 88, borderRadius: 20, marginBottom: 12 },
});
