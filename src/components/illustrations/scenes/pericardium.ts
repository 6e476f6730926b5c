import { SECTOR_FIELD } from '../drawing/fields';
import { parsePoints } from '../drawing/geometry';
import {
  createDepthGradient,
  createSoftFill,
  FLUID,
  getGray,
  RAGGED_DASHES,
} from '../drawing/paints';
import type { Layer, Paint } from '../drawing/scene';

/** The pericardium echoes most behind the heart, where the beam meets it at a right angle. */
const PERICARDIUM = createDepthGradient(SECTOR_FIELD, [
  [40, getGray(85), 0.6],
  [90, getGray(80), 0.35],
  [170, getGray(95), 0.6],
  [225, getGray(85), 0.45],
  [268, getGray(100)],
]);

export const PERICARDIUM_PAINTS: Paint[] = [
  { stroke: PERICARDIUM, strokeWidth: 16, strokeOpacity: 0.28, strokeDasharray: RAGGED_DASHES },
  { stroke: PERICARDIUM, strokeWidth: 7, strokeOpacity: 0.7 },
];

const SACS = {
  effusion:
    '210,50 252,69 284,124 293,180 281,228 247,254 198,258 146,258 114,230 108,176 123,122 162,74',
  tamponade:
    '205,41 250,61 289,120 303,180 287,232 248,255 198,259 146,264 106,238 94,182 109,120 154,63',
};

export function createEffusion(size: keyof typeof SACS): Layer {
  return {
    name: 'effusion',
    curve: 'closedSpline',
    paints: [
      ...PERICARDIUM_PAINTS,
      { stroke: getGray(90), strokeWidth: 8, strokeOpacity: 0.45 },
      ...createSoftFill(FLUID, 1.5),
    ],
    contours: [parsePoints(SACS[size])],
  };
}
