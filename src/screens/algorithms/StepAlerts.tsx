import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  Icon,
  Text,
  Touchable,
  useAnnouncement,
  XStack,
} from '../../../components';
import { AlertSheet } from '../../components/result/AlertSheet';
import { useContent, useServices } from '../../hooks/appState';
import { evaluateRun } from '../../services/algorithm/evaluateRun';
import { listCriticalAlerts } from '../../services/algorithm/listAlerts';
import type { StepAnswer } from '../../services/algorithm/run';
import type { Algorithm } from '../../services/content/schemas/algorithmSchema';

interface StepAlertsProps {
  algorithm: Algorithm;
  path: StepAnswer[];
}

/** Opens each new time-critical alert as a sheet, then keeps it in view as one line. */
export function StepAlerts({ algorithm, path }: StepAlertsProps): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics } = useServices();
  const alerts = listCriticalAlerts(evaluateRun(useContent(), algorithm, path));
  const alertIds = alerts.map(({ id }) => id);
  const [acknowledgedIds, setAcknowledgedIds] = useState(alertIds);

  // A finding that is removed and entered again raises its alert again.
  const retainedIds = acknowledgedIds.filter((id) => alertIds.includes(id));
  if (retainedIds.length < acknowledgedIds.length) setAcknowledgedIds(retainedIds);

  const newAlerts = alerts.filter(({ id }) => !acknowledgedIds.includes(id));
  const newTitles = newAlerts.map(({ title }) => title).join(', ');
  useAnnouncement(newTitles && `Time-critical: ${newTitles}`);
  useEffect(() => {
    if (newTitles) haptics.playAlert();
  }, [haptics, newTitles]);

  function acknowledgeAlerts(): void {
    setAcknowledgedIds(alertIds);
  }

  function openResult(): void {
    acknowledgeAlerts();
    navigation.navigate('Result');
  }

  const [firstAlert] = alerts;
  if (!firstAlert) return null;
  const summary = alerts.length > 1 ? `${alerts.length} time-critical findings` : firstAlert.title;
  return (
    <>
      <Touchable aria-label={`Time-critical: ${summary}`} onPress={() => setAcknowledgedIds([])}>
        <XStack
          minHeight={44}
          marginBottom={4}
          alignItems="center"
          gap={8}
          paddingHorizontal={12}
          borderRadius="$control"
          backgroundColor="$criticalSurface"
        >
          <Icon icon={TriangleAlert} size={18} color="critical" />
          <Text variant="secondary" weight="semibold" color="critical" flex={1} maxScale={1.3}>
            {summary}
          </Text>
          <Icon icon={ChevronRight} size={18} color="critical" />
        </XStack>
      </Touchable>
      <AlertSheet
        alerts={isFocused ? newAlerts : []}
        onClose={acknowledgeAlerts}
        footer={
          <ButtonRow>
            <Button label="See result" variant="secondary" isFlexible onPress={openResult} />
            <Button label="Continue scan" isFlexible onPress={acknowledgeAlerts} />
          </ButtonRow>
        }
      />
    </>
  );
}
