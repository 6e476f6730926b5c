import { useEffect, useState } from 'react';
import { getLegRaiseTimer, type LegRaiseTimer } from '../services/calculators/legRaiseTimer';
import type { LegRaiseGuide } from '../services/content/schemas/calculatorSchema';
import { useServices } from './appState';
import { useCurrentTime } from './useCurrentTime';

const REFRESH_INTERVAL_MS = 500;

/** Plays the haptic cue when the countdown ends. While `isStopped`, the last reading is kept. */
export function useLegRaiseTimer(
  guide: LegRaiseGuide,
  startedAt: Date,
  isStopped: boolean,
): LegRaiseTimer {
  const { haptics } = useServices();
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  const [readingTime, setReadingTime] = useState(currentTime);
  if (!isStopped && readingTime !== currentTime) setReadingTime(currentTime);

  const timer = getLegRaiseTimer(guide, startedAt, readingTime);
  const hasCountdownEnded = timer.phase !== 'countdown';
  useEffect(() => {
    if (hasCountdownEnded) haptics.playAlert();
  }, [hasCountdownEnded, haptics]);

  return timer;
}
