import type { ReactElement } from 'react';
import {
  Card,
  ProgressBar,
  Text,
  useAnnouncement,
  useLayoutScale,
  XStack,
  YStack,
} from '../../../../components';
import { formatSeconds, type LegRaiseTimer } from '../../../services/calculators/legRaiseTimer';
import type { LegRaiseGuide } from '../../../services/content/schemas/calculatorSchema';

const PHASE_STYLES = {
  countdown: { title: 'Keep the legs raised', color: 'text' },
  measuring: { title: 'Measure now', color: 'accent' },
  expired: { title: 'The measuring window has passed', color: 'warning' },
} as const;

/** With less room beside the time, the caption wraps under it. */
const MIN_CAPTION_WIDTH = 140;

const STOPPED_STYLE = { title: 'Timer stopped', color: 'text' } as const;

interface TimerCardProps {
  guide: LegRaiseGuide;
  timer: LegRaiseTimer;
  /** The second measurement has been entered. */
  isStopped?: boolean;
}

/** Counts down to the cue, then shows the time since the legs were raised. */
export function TimerCard({ guide, timer, isStopped = false }: TimerCardProps): ReactElement {
  const { phase, elapsedSeconds, remainingSeconds } = timer;
  const { title, color } = isStopped && phase !== 'expired' ? STOPPED_STYLE : PHASE_STYLES[phase];
  const isCountdown = phase === 'countdown' && !isStopped;
  const progress = Math.min(1, elapsedSeconds / guide.timerSeconds);
  const { scale } = useLayoutScale();
  useAnnouncement(title);
  return (
    <Card paddingHorizontal={16} paddingVertical={12} gap={8}>
      <XStack flexWrap="wrap" alignItems="center" columnGap={16}>
        <Text role="timer" variant={isCountdown ? 'result' : 'title'} color={color} isTabular>
          {formatSeconds(isCountdown ? remainingSeconds : elapsedSeconds)}
        </Text>
        <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_CAPTION_WIDTH * scale}>
          <Text weight="semibold" color={color}>
            {title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {isCountdown
              ? 'Time left'
              : `Since the raise. Limit ${formatSeconds(guide.windowSeconds)}`}
          </Text>
        </YStack>
      </XStack>
      {isCountdown && <ProgressBar fraction={progress} height={8} />}
    </Card>
  );
}
