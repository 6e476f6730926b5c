import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { Callout, Icon, Text, Touchable, XStack } from '../../../components';
import type { ResultAlert } from '../../services/algorithm/runResult';
import { AlertSheet } from './AlertSheet';

/** The time-critical alerts above a result. Each opens its first actions. */
export function CriticalAlerts({ alerts }: { alerts: readonly ResultAlert[] }): ReactElement {
  const [openAlerts, setOpenAlerts] = useState<ResultAlert[]>([]);
  return (
    <>
      {alerts.map((alert) => (
        <Touchable
          key={alert.id}
          aria-label={`Time-critical: ${alert.title}. ${alert.message} First actions`}
          onPress={() => setOpenAlerts([alert])}
        >
          <Callout tone="critical" icon={TriangleAlert} title={alert.title} message={alert.message}>
            <XStack alignItems="center" gap={2} paddingTop={4}>
              <Text variant="secondary" weight="semibold" color="critical" flexShrink={1}>
                Time-critical: first actions
              </Text>
              <Icon icon={ChevronRight} size={16} color="critical" />
            </XStack>
          </Callout>
        </Touchable>
      ))}
      <AlertSheet alerts={openAlerts} onClose={() => setOpenAlerts([])} />
    </>
  );
}
