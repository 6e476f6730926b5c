import { createDash, createList, parsePoints, sampleContour } from '../drawing/geometry';
import { CALIPER_LINE_PAINT, CALIPER_PAINT, scanColors } from '../drawing/paints';
import type { Contour, Layer, Point, Rect } from '../drawing/scene';

/** One beat from the R wave to the next, as "phase,amplitude". */
const ECG_BEAT = parsePoints(
  '0,1 0.025,-0.25 0.05,0 0.18,0.02 0.25,0.14 0.3,0.28 0.34,0.26 0.4,0 0.78,0 0.81,0.13 0.84,0.14 0.87,0 0.96,0 0.975,-0.1',
);

export const TRACE_PAINT = { stroke: scanColors.scanLabel, strokeWidth: 1.2, strokeOpacity: 0.7 };

export function createOrientationMarker(center: Point): Layer {
  return {
    name: 'orientationMarker',
    curve: 'polyline',
    paints: [{ stroke: scanColors.scanLabel, strokeWidth: 7 }],
    contours: [createDash(center, 0.2)],
  };
}

/** Returns an ECG that fills `bounds`, with an R wave at `firstBeatX` and after each `beatWidth`. */
export function createEcgTrace(bounds: Rect, firstBeatX: number, beatWidth: number): Point[] {
  const baselineY = bounds.y + bounds.height * 0.8;
  const beatCount = Math.ceil(bounds.width / beatWidth) + 1;
  const points = createList(beatCount, (beatIndex) =>
    ECG_BEAT.map(([phase, amplitude]): Point => [
      firstBeatX + (beatIndex - 1 + phase) * beatWidth,
      baselineY - amplitude * bounds.height * 0.8,
    ]),
  );
  return points.flat().filter(([x]) => x >= bounds.x && x <= bounds.x + bounds.width);
}

/** Returns one ECG beat in the corner below a sector, with a cursor at the current phase. */
export function createEcgMonitor(): Layer[] {
  const bounds: Rect = { x: 10, y: 274, width: 68, height: 18 };
  const beatWidth = 54;
  const beatX = bounds.x + 12;
  const cursor = parsePoints(`0,${bounds.y} 0,${bounds.y + bounds.height}`);
  return [
    {
      name: 'ecg',
      curve: 'polyline',
      paints: [TRACE_PAINT],
      contours: [createEcgTrace(bounds, beatX, beatWidth)],
      form: 'moving',
    },
    {
      name: 'ecgCursor',
      curve: 'polyline',
      paints: [{ stroke: scanColors.scanLabel, strokeWidth: 1.5 }],
      contours: (phase) => [cursor.map(([, y]) => [beatX + phase * beatWidth, y])],
      form: 'moving',
    },
  ];
}

export function createCross([x, y]: Point): Contour[] {
  return [createDash([x, y], 12), parsePoints(`${x},${y - 6} ${x},${y + 6}`)];
}

/** Returns two crosses and a dotted line on the segment that `getSegment` gives for each phase. */
export function createCalipers(getSegment: (phase: number) => Contour): Layer[] {
  return [
    {
      name: 'caliperLine',
      curve: 'polyline',
      paints: [CALIPER_LINE_PAINT],
      contours: (phase) => [getSegment(phase)],
    },
    {
      name: 'caliperCrosses',
      curve: 'polyline',
      paints: [CALIPER_PAINT],
      contours: (phase) => getSegment(phase).flatMap(createCross),
    },
  ];
}

/** Returns the gap that crosses a spectral or M-mode trace as the machine redraws it. */
export function createSweepBar({ x, y, width, height }: Rect): Layer {
  const track = parsePoints(`${x},${y} ${x + width},${y}`);
  return {
    name: 'sweepBar',
    curve: 'polyline',
    paints: [{ stroke: scanColors.scanBackground, strokeWidth: 6 }],
    contours: (phase) => {
      const top = sampleContour(track, phase);
      return [[top, [top[0], y + height]]];
    },
    form: 'moving',
  };
}
