import type { ReactElement } from 'react';
import { Text, useLayoutScale, YStack, type ColorName } from '../../../../components';
import type { Gauge } from '../../../services/calculators/buildGauge';

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 20;
const TICK_WIDTH = 96;
const MAX_TICK_SCALE = 1.2;

function formatPercent(position: number): `${number}%` {
  return `${position * 100}%`;
}

/** Decorative: the interpretation and the threshold table say the same in text. */
export function GaugeTrack({ gauge, color }: { gauge: Gauge; color: ColorName }): ReactElement {
  const tickScale = Math.min(useLayoutScale().scale, MAX_TICK_SCALE);
  return (
    <YStack aria-hidden gap={2}>
      {gauge.label ? (
        <Text variant="caption" color="textMuted" maxScale={MAX_TICK_SCALE}>
          {gauge.label}
        </Text>
      ) : null}
      <YStack height={MARKER_SIZE}>
        {gauge.segments.map(({ start, end, isActive }) => (
          <YStack
            key={start}
            position="absolute"
            top={(MARKER_SIZE - TRACK_HEIGHT) / 2}
            left={formatPercent(start)}
            right={formatPercent(1 - end)}
            height={TRACK_HEIGHT}
            marginLeft={start > 0 ? 2 : 0}
            marginRight={end < 1 ? 2 : 0}
            borderRadius={TRACK_HEIGHT / 2}
            backgroundColor={isActive ? `$${color}` : '$border'}
          />
        ))}
        {gauge.markerPosition !== undefined && (
          <YStack
            position="absolute"
            left={formatPercent(gauge.markerPosition)}
            marginLeft={-MARKER_SIZE / 2}
            width={MARKER_SIZE}
            height={MARKER_SIZE}
            borderRadius={MARKER_SIZE / 2}
            borderWidth={3}
            borderColor="$surface"
            backgroundColor="$text"
          />
        )}
      </YStack>
      <YStack height={16 * tickScale}>
        {gauge.ticks.map(({ position, text }) => (
          <Text
            key={text}
            variant="caption"
            color="textMuted"
            maxScale={MAX_TICK_SCALE}
            position="absolute"
            left={formatPercent(position)}
            marginLeft={-TICK_WIDTH / 2}
            width={TICK_WIDTH}
            textAlign="center"
          >
            {text}
          </Text>
        ))}
      </YStack>
    </YStack>
  );
}
