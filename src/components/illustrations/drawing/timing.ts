import { getPoint, interpolateNumber, parsePoints } from './geometry';

type TimingCurve = (phase: number) => number;

export const BREATH_PERIOD_MS = 3600;

/** Returns a curve that eases between `knots`, given as "phase,value" pairs from phase 0 to 1. */
export function createTimingCurve(knots: string): TimingCurve {
  const points = parsePoints(knots);
  return (phase) => {
    let index = 1;
    while (index < points.length - 1 && getPoint(points, index)[0] < phase) index++;
    const start = getPoint(points, index - 1);
    const end = getPoint(points, index);
    const fraction = (phase - start[0]) / (end[0] - start[0]);
    return interpolateNumber(start[1], end[1], fraction * fraction * (3 - 2 * fraction));
  };
}

/** Phase 0 of a heartbeat is the QRS complex. */
export const MID_SYSTOLE = 0.25;
export const END_SYSTOLE = 0.4;
export const EARLY_DIASTOLE = 0.55;

/** 0 at end-diastole and 1 at end-systole. */
export const getContraction = createTimingCurve('0,0 0.36,1 0.44,1 0.64,0.28 0.8,0.2 0.96,0 1,0');

/** The opening of the mitral and tricuspid valves: early filling, diastasis, atrial contraction. */
export const getInflowOpening = createTimingCurve('0,0 0.45,0 0.55,1 0.72,0.45 0.85,0.8 1,0');

export const getAorticOpening = createTimingCurve('0,0 0.05,0 0.1,1 0.33,0.9 0.4,0 1,0');

/** Phase 0 of a breath is end-expiration. */
export const END_INSPIRATION = 0.4;

/** 0 at end-expiration and 1 at end-inspiration. */
export const getInspiration = createTimingCurve('0,0 0.4,1 0.9,0 1,0');

export function getBeatPeriodMs(heartRateBpm: number): number {
  return 60_000 / heartRateBpm;
}

/** Lets the layers of a scene share one computation for each phase. */
export function memoizeByPhase<Value>(compute: (phase: number) => Value): (phase: number) => Value {
  const values = new Map<number, Value>();
  return (phase) => {
    const value = values.get(phase) ?? compute(phase);
    values.set(phase, value);
    return value;
  };
}
