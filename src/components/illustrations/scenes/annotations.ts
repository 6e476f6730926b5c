import {
  createDash,
  createList,
  createRectangle,
  getPoint,
  parsePoints,
  transformContour,
} from '../drawing/geometry';
import { CALIPER_LINE_PAINT, CALIPER_PAINT, scanColors } from '../drawing/paints';
import type { Contour, Layer, Point, Rect } from '../drawing/scene';

/** One beat from the R wave to the next, as "phase,amplitude". */
const ECG_BEAT = parsePoints(
  '0,1 0.025,-0.25 0.05,0 0.18,0.02 0.25,0.14 0.3,0.28 0.34,0.26 0.4,0 0.78,0 0.81,0.13 0.84,0.14 0.87,0 0.96,0 0.975,-0.1',
);

export const TRACE_PAINT = { stroke: scanColors.scanLabel, strokeWidth: 1.2, strokeOpacity: 0.7 };

export const SECTOR_MARKER: Point = [232, 12];
export const CONVEX_MARKER: Point = [132, 10];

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
  const beatCount = Math.ceil((bounds.x + bounds.width - firstBeatX) / beatWidth) + 1;
  const points = createList(beatCount, (beatIndex) =>
    ECG_BEAT.map(([phase, amplitude]): Point => [
      firstBeatX + (beatIndex - 1 + phase) * beatWidth,
      baselineY - amplitude * bounds.height * 0.8,
    ]),
  );
  const endX = bounds.x + bounds.width;
  const visiblePoints = points.flat().filter(([x]) => x > bounds.x && x < endX);
  return [[bounds.x, baselineY], ...visiblePoints, [endX, baselineY]];
}

/** Returns the orientation marker of a heart view, and one ECG beat with a dot at the phase. */
export function createSectorAnnotations(): Layer[] {
  const bounds: Rect = { x: 10, y: 274, width: 68, height: 18 };
  const beatWidth = 54;
  const beatX = bounds.x + 12;
  const cursorY = bounds.y + bounds.height * 0.8;
  return [
    createOrientationMarker(SECTOR_MARKER),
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
      paints: [{ stroke: scanColors.scanLabel, strokeWidth: 4.5 }],
      contours: (phase) => [createDash([beatX + phase * beatWidth, cursorY], 0.2)],
      form: 'moving',
    },
  ];
}

/** Returns an arrow for each of `shafts`, which run from the tail to the tip. */
export function createArrows(name: string, shafts: readonly Contour[]): Layer {
  const heads = shafts.map((shaft) => {
    const tail = getPoint(shaft, 0);
    const tip = getPoint(shaft, 1);
    const scale = 11 / Math.hypot(tip[0] - tail[0], tip[1] - tail[1]);
    return [
      ...transformContour([tail], tip, scale, 40),
      tip,
      ...transformContour([tail], tip, scale, -40),
    ];
  });
  return {
    name,
    curve: 'polyline',
    paints: [{ ...CALIPER_PAINT, strokeWidth: 3.2 }],
    contours: [...shafts, ...heads],
  };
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
  return {
    name: 'sweepBar',
    curve: 'polygon',
    paints: [{ fill: scanColors.scanBackground }],
    contours: (phase) => [createRectangle({ x: x + phase * (width - 5), y, width: 5, height })],
    form: 'moving',
  };
}
