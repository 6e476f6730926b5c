import type { ReactElement } from 'react';
import { Card, Divider, Text, XStack, YStack } from '../../../components';
import { useContent } from '../../hooks/appState';
import { getById } from '../../services/content/getById';
import { DrawingPanel } from './DrawingPanel';
import { Probe } from './Probe';
import { PROBE_SITES } from './probeSites';
import { Torso } from './Torso';

const VISIBLE_WIDTH_MM = 580;
const VISIBLE_HEIGHT_MM = 400;

/** Where the probe goes for one ultrasound view, and how to hold it. */
export function ProbePosition({ ultrasoundViewId }: { ultrasoundViewId: string }): ReactElement {
  const view = getById(useContent().ultrasoundViews, ultrasoundViewId);
  const site = PROBE_SITES[view.site];
  const viewBox = {
    x: site.centerX - VISIBLE_WIDTH_MM / 2,
    y: site.centerY - VISIBLE_HEIGHT_MM / 2,
    width: VISIBLE_WIDTH_MM,
    height: VISIBLE_HEIGHT_MM,
  };

  return (
    <Card>
      <YStack>
        <DrawingPanel
          description={`Drawing of the probe ${site.description}, with the patient seen from the front.`}
          viewBox={viewBox}
        >
          <Torso organGroup={site.organGroup} />
          <Probe view={view} />
        </DrawingPanel>
        <XStack
          aria-hidden
          position="absolute"
          left={12}
          right={12}
          bottom={8}
          justifyContent="space-between"
        >
          {['Right', 'Left'].map((side) => (
            <Text key={side} variant="caption" weight="semibold" color="textMuted" maxScale={1.2}>
              {side}
            </Text>
          ))}
        </XStack>
      </YStack>
      <Divider />
      <YStack padding={16} gap={8}>
        <YStack gap={2}>
          <Text role="heading" variant="headline">
            {view.name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {view.probeLabel}
          </Text>
        </YStack>
        <Text>{view.technique}</Text>
        <XStack alignItems="center" gap={8}>
          <YStack
            width={12}
            height={12}
            borderRadius={6}
            borderWidth={1.5}
            borderColor="$warning"
            backgroundColor="$scanCaliper"
          />
          <Text variant="secondary" weight="medium" flex={1}>
            {view.markerLabel}
          </Text>
        </XStack>
      </YStack>
    </Card>
  );
}
