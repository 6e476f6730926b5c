import { useEffect, useState } from 'react';
import { getLegRaiseTimer, type LegRaiseTimer } from '../services/calculators/legRaiseTimer';
import type { LegRaiseGuide } from '../services/content/schemas/calculatorSchema';
import { useServices } from './appState';

const REFRESH_INTERVAL_MS = 250;

interface LegRaiseTimerState {
  /** `undefined` until the timer is started. */
  timer: LegRaiseTimer | undefined;
  startTimer(): void;
  resetTimer(): void;
}

/** Plays the haptic cue when the countdown ends. While `isStopped`, the last reading is kept. */
export function useLegRaiseTimer(guide: LegRaiseGuide, isStopped: boolean): LegRaiseTimerState {
  const { getCurrentTime, haptics } = useServices();
  const [startedAt, setStartedAt] = useState<Date>();
  const [currentTime, setCurrentTime] = useState(getCurrentTime);
  const timer = startedAt && getLegRaiseTimer(guide, startedAt, currentTime);
  const hasCountdownEnded = timer !== undefined && timer.phase !== 'countdown';

  useEffect(() => {
    if (!startedAt || isStopped) return;
    const interval = setInterval(() => setCurrentTime(getCurrentTime()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [startedAt, isStopped, getCurrentTime]);

  useEffect(() => {
    if (hasCountdownEnded) haptics.playAlert();
  }, [hasCountdownEnded, haptics]);

  return {
    timer,
    startTimer: () => setStartedAt(getCurrentTime()),
    resetTimer: () => setStartedAt(undefined),
  };
}
