import type { LegRaiseGuide } from '../content/schemas/calculatorSchema';
import type { MeasurementResult } from './evaluateMeasurement';

export interface LegRaiseTimer {
  phase: 'countdown' | 'measuring' | 'expired';
  elapsedSeconds: number;
  remainingSeconds: number;
}

export type EntryTiming = Pick<LegRaiseTimer, 'phase' | 'elapsedSeconds'>;

/** Derives the timer from timestamps, so that time spent in the background counts. */
export function getLegRaiseTimer(
  { timerSeconds, windowSeconds }: LegRaiseGuide,
  startedAt: Date,
  currentTime: Date,
): LegRaiseTimer {
  const elapsedMs = Math.max(0, currentTime.getTime() - startedAt.getTime());
  const elapsedSeconds = Math.floor(elapsedMs / 1000);
  const remainingSeconds = Math.max(0, timerSeconds - elapsedSeconds);
  if (remainingSeconds > 0) return { phase: 'countdown', elapsedSeconds, remainingSeconds };
  const phase = elapsedSeconds > windowSeconds ? 'expired' : 'measuring';
  return { phase, elapsedSeconds, remainingSeconds };
}

/** Formats a duration as "1:05". */
export function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Records when the second measurement was entered, with a caution if that was late. */
export function addTiming(
  result: MeasurementResult,
  guide: LegRaiseGuide,
  timer: EntryTiming,
): MeasurementResult {
  const timing = `Entered ${formatSeconds(timer.elapsedSeconds)} after the legs were raised.`;
  const cautions = timer.phase === 'expired' ? [guide.lateWarning] : [];
  return {
    ...result,
    cautions: [...result.cautions, ...cautions],
    calculation: {
      ...result.calculation,
      notes: [...result.calculation.notes, timing, ...cautions],
      cautions: [...result.cautions, ...cautions],
    },
  };
}
