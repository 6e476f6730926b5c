import { CONVEX_FIELD, getBeamPoint } from '../drawing/fields';
import { createDash, parsePoints, translateContour } from '../drawing/geometry';
import {
  createDepthGradient,
  createSoftFill,
  createSoftStroke,
  FLUID,
  getGray,
} from '../drawing/paints';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Contour, Gradient, Layer, Point, Scene } from '../drawing/scene';
import { BREATH_PERIOD_MS, createTimingCurve, getInspiration } from '../drawing/timing';
import { CONVEX_MARKER, createCalipers, createOrientationMarker } from './annotations';
import { createBackground, createBodyWall } from './tissue';

const PARIETAL_PLEURA_RADIUS = 146;
const LUNG_SURFACE: Point = [200, 146];
const INSPIRATORY_EXPANSION = 14;

const EFFUSION = '56,220 84,140 134,82 200,62 262,78 312,130 344,214 200,280';
const LUNG = '60,214 96,176 146,153 200,146 252,156 292,186 312,236 290,330 60,330';
const AIR_POCKETS = '110,184 140,176 168,192 196,186 222,204 150,210 120,216 186,222';

/** The calipers show only at end-expiration, when the separation is measured. */
const getCaliperOpacity = createTimingCurve('0,1 0.1,1 0.15,0 0.7,0 0.8,1 1,1');

export function createPleuralSeparationScene(): Scene {
  const expandContours =
    (contours: Contour[]) =>
    (phase: number): Contour[] =>
      contours.map((contour) =>
        translateContour(contour, 0, -INSPIRATORY_EXPANSION * getInspiration(phase)),
      );
  const lung = createDepthGradient(CONVEX_FIELD, [
    [230, getGray(58)],
    [CONVEX_FIELD.farRadius, getGray(26)],
  ]);
  // A surface echoes most where the beam meets it at a right angle.
  const pleura: Gradient = {
    type: 'linear',
    start: [50, 0],
    end: [350, 0],
    stops: [
      [0, getGray(70), 0],
      [0.5, getGray(100)],
      [1, getGray(70), 0],
    ],
  };
  const layers: Layer[] = [
    createBackground(CONVEX_FIELD, 36, 18),
    ...createBodyWall(CONVEX_FIELD, PARIETAL_PLEURA_RADIUS - 4),
    {
      name: 'effusion',
      curve: 'closedSpline',
      paints: [...createSoftStroke(pleura, 10), ...createSoftFill(FLUID, 2)],
      contours: [parsePoints(EFFUSION)],
    },
    {
      name: 'lung',
      curve: 'closedSpline',
      paints: [
        { stroke: pleura, strokeWidth: 9, strokeOpacity: 0.25 },
        { fill: lung, stroke: pleura, strokeWidth: 3.5 },
      ],
      contours: expandContours([parsePoints(LUNG)]),
    },
    {
      name: 'residualAir',
      curve: 'polyline',
      paints: createSoftStroke(getGray(96), 2.4),
      contours: expandContours(
        parsePoints(AIR_POCKETS).map((point, index) => createDash(point, 3 + (index % 3) * 3)),
      ),
    },
  ];
  const separation = [getBeamPoint(CONVEX_FIELD, 0, PARIETAL_PLEURA_RADIUS), LUNG_SURFACE];
  const calipers = createCalipers(() => separation).map((layer) => ({
    ...layer,
    getOpacity: getCaliperOpacity,
  }));

  return {
    periodMs: BREATH_PERIOD_MS,
    stillPhase: 0,
    panels: [createFullPanel('convex', layers)],
    annotations: [createOrientationMarker(CONVEX_MARKER), ...calipers],
    anchors: { chestWall: [200, 38], effusion: [250, 116], lung: [160, 244] },
    thumbnailCrop: createCrop([200, 124], 250),
  };
}
