import {
  createArc,
  createWedge,
  getBeamPoint,
  SECTOR_FIELD,
  type FanField,
} from '../drawing/fields';
import { createList } from '../drawing/geometry';
import { createDepthGradient, createSoftStroke, getGray } from '../drawing/paints';
import { createRandom } from '../drawing/random';
import type { Gradient, GradientStop, Layer, Point } from '../drawing/scene';

/** Blood is darkest away from the clutter near a sector probe. */
export const BLOOD = createDepthGradient(SECTOR_FIELD, [
  [50, getGray(19)],
  [115, getGray(7)],
  [300, getGray(6)],
]);

function fillField(field: FanField, fill: Gradient): Layer {
  const { nearRadius, farRadius, halfAngleDegrees } = field;
  return {
    name: 'background',
    curve: 'polygon',
    paints: [{ fill }],
    contours: [
      createWedge(field, [-halfAngleDegrees, halfAngleDegrees], [nearRadius - 2, farRadius + 2]),
    ],
  };
}

/** Fills `field` with tissue that darkens from `nearBrightness` to `farBrightness`. */
export function createBackground(
  field: FanField,
  nearBrightness: number,
  farBrightness: number,
): Layer {
  const fill = createDepthGradient(field, [
    [field.nearRadius, getGray(nearBrightness)],
    [field.farRadius, getGray(farBrightness)],
  ]);
  return fillField(field, fill);
}

/** Fills a sector with tissue that is bright around `center` and fades into the lungs. */
export function createMediastinum(center: Point): Layer {
  const stops: GradientStop[] = [
    [0.3, getGray(40)],
    [0.55, getGray(24)],
    [1, getGray(11)],
  ];
  return fillField(SECTOR_FIELD, { type: 'radial', center, radius: 200, stops });
}

/** Returns skin, fat and striated muscle from the probe face down to `radius`. */
export function createBodyWall(field: FanField, radius: number): Layer[] {
  const { nearRadius, halfAngleDegrees } = field;
  const edgeDegrees = halfAngleDegrees + 1;
  const thickness = radius - nearRadius;
  const getRandom = createRandom(11);
  const fill = createDepthGradient(field, [
    [nearRadius, getGray(92)],
    [nearRadius + thickness * 0.08, getGray(70)],
    [nearRadius + thickness * 0.18, getGray(30)],
    [nearRadius + thickness * 0.4, getGray(40)],
    [nearRadius + thickness * 0.6, getGray(26)],
    [radius, getGray(32)],
  ]);
  const fasciae = [0.36, 0.7].map((depth) =>
    createList(9, (index) =>
      getBeamPoint(
        field,
        edgeDegrees * (index / 4 - 1),
        nearRadius + thickness * (depth + getRandom(-0.025, 0.025)),
      ),
    ),
  );
  const fibers = createList(Math.round(thickness / 2.5), () => {
    const degrees = getRandom(-edgeDegrees, edgeDegrees - 6);
    const fiberRadius = nearRadius + thickness * getRandom(0.18, 0.92);
    return createArc(field, degrees, degrees + getRandom(3, 10), fiberRadius, 3);
  });
  return [
    {
      name: 'bodyWall',
      curve: 'polygon',
      paints: [{ fill }],
      contours: [createWedge(field, [-edgeDegrees, edgeDegrees], [nearRadius - 2, radius], 13)],
    },
    {
      name: 'fasciae',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(88), 1.5, 0.6),
      contours: fasciae,
    },
    {
      name: 'muscleFibers',
      curve: 'openSpline',
      paints: [{ stroke: getGray(75), strokeWidth: 1.3, strokeOpacity: 0.4 }],
      contours: fibers,
    },
  ];
}
