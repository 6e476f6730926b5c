import { CONVEX_FIELD, createArc, getBeamPoint } from '../drawing/fields';
import { createDash, parsePoints, translate } from '../drawing/geometry';
import {
  createDepthGradient,
  createSoftFill,
  createSoftStroke,
  FLUID,
  getGray,
} from '../drawing/paints';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Contour, Layer, Point, Scene } from '../drawing/scene';
import { BREATH_PERIOD_MS, createTimingCurve, getInspiration } from '../drawing/timing';
import { createCalipers, createOrientationMarker } from './annotations';
import { createBackground, createBodyWall } from './tissue';

const PARIETAL_PLEURA_RADIUS = 146;
const LUNG_SURFACE: Point = [200, 156];
const INSPIRATORY_EXPANSION = 14;

const EFFUSION = '90,40 200,40 300,50 336,130 330,200 290,256 200,250 60,220 40,140';
const LUNG = '20,150 80,146 140,149 200,156 246,174 278,208 278,208 262,250 220,310 60,310';
const AIR_POCKETS = '110,184 140,176 168,192 196,186 222,204 150,210 120,216 186,222';

/** The calipers show only at end-expiration, when the separation is measured. */
const getCaliperOpacity = createTimingCurve('0,1 0.1,1 0.15,0 0.7,0 0.8,1 1,1');

export function createPleuralSeparationScene(): Scene {
  const expand =
    (contours: Contour[]) =>
    (phase: number): Contour[] =>
      contours.map((contour) =>
        translate(contour, 0, -INSPIRATORY_EXPANSION * getInspiration(phase)),
      );
  const lung = createDepthGradient(CONVEX_FIELD, [
    [230, getGray(58)],
    [CONVEX_FIELD.farRadius, getGray(26)],
  ]);
  const layers: Layer[] = [
    createBackground(CONVEX_FIELD, 40, 20),
    {
      name: 'effusion',
      curve: 'closedSpline',
      paints: [...createSoftStroke(getGray(80), 8), ...createSoftFill(FLUID, 2)],
      contours: [parsePoints(EFFUSION)],
    },
    {
      name: 'lung',
      curve: 'closedSpline',
      paints: [
        { stroke: getGray(80), strokeWidth: 8, strokeOpacity: 0.25 },
        { fill: lung, stroke: getGray(90), strokeWidth: 3 },
      ],
      contours: expand([parsePoints(LUNG)]),
    },
    {
      name: 'residualAir',
      curve: 'polyline',
      paints: createSoftStroke(getGray(96), 2.4),
      contours: expand(
        parsePoints(AIR_POCKETS).map((point, index) => createDash(point, 3 + (index % 3) * 3)),
      ),
    },
    ...createBodyWall(CONVEX_FIELD, PARIETAL_PLEURA_RADIUS),
    {
      name: 'parietalPleura',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(92), 3),
      contours: [createArc(CONVEX_FIELD, -32, 32, PARIETAL_PLEURA_RADIUS)],
    },
  ];
  const separation = [getBeamPoint(CONVEX_FIELD, 0, PARIETAL_PLEURA_RADIUS + 2), LUNG_SURFACE];
  const calipers = createCalipers(() => separation).map((layer) => ({
    ...layer,
    getOpacity: getCaliperOpacity,
  }));

  return {
    periodMs: BREATH_PERIOD_MS,
    stillPhase: 0,
    panels: [createFullPanel('convex', layers)],
    annotations: [createOrientationMarker([132, 10]), ...calipers],
    anchors: { chestWall: [200, 38], effusion: [262, 112], lung: [160, 244] },
    thumbnailCrop: createCrop([200, 124], 250),
  };
}
