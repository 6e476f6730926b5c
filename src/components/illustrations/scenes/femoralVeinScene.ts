import { LINEAR_FIELD } from '../drawing/fields';
import {
  createEllipse,
  createList,
  createRectangle,
  interpolateNumber,
  parsePoints,
} from '../drawing/geometry';
import { createSoftFill, createSoftStroke, FLUID, getGray } from '../drawing/paints';
import { createRandom } from '../drawing/random';
import { createCrop } from '../drawing/scene';
import type { Contour, Gradient, Layer, Panel, ParametersOf, Scene } from '../drawing/scene';
import { createTimingCurve } from '../drawing/timing';
import { createArrows } from './annotations';

const PERIOD_MS = 4000;
const BEATS_PER_PERIOD = 5;
const FULL_COMPRESSION_PHASE = 0.5;

/** The fraction of its depth that tissue keeps under full pressure. */
const COMPRESSED_DEPTH = 0.84;

const getPressure = createTimingCurve('0,0 0.1,0 0.35,1 0.7,1 0.95,0 1,0');

const FASCIAE = ['90,74 150,70 210,76 310,84', '90,112 130,94 180,90 240,102 310,122'];
const MUSCLES = [
  '40,140 90,146 108,190 140,226 150,290 120,370 40,370',
  '172,250 210,228 270,218 340,180 340,370 190,370',
];

const TISSUE: Gradient = {
  type: 'linear',
  start: [0, LINEAR_FIELD.y],
  end: [0, LINEAR_FIELD.y + LINEAR_FIELD.height],
  stops: [
    [0, getGray(95)],
    [0.03, getGray(72)],
    [0.06, getGray(24)],
    [0.2, getGray(28)],
    [0.34, getGray(48)],
    [0.62, getGray(48)],
    [0.8, getGray(34)],
    [1, getGray(18)],
  ],
};

const THROMBUS: Gradient = {
  type: 'radial',
  center: [244, 160],
  radius: 54,
  stops: [
    [0, getGray(58)],
    [0.6, getGray(40)],
    [1, getGray(26)],
  ],
};

function compressDepth(y: number, pressure: number): number {
  return LINEAR_FIELD.y + (y - LINEAR_FIELD.y) * interpolateNumber(1, COMPRESSED_DEPTH, pressure);
}

function createFibers(): Contour[] {
  const getRandom = createRandom(6);
  return createList(20, (index) => {
    const x = getRandom(90, 280);
    const y = index < 7 ? getRandom(34, 66) : getRandom(230, 330);
    return [
      [x, y],
      [x + getRandom(12, 36), y + getRandom(-5, 5)],
    ];
  });
}

function createArtery(pressure: number, phase: number, hasThrombus: boolean): Contour {
  const radius = 30 + 1.1 * Math.cos(2 * Math.PI * BEATS_PER_PERIOD * phase);
  const flattening = pressure * (hasThrombus ? 0.2 : 0.08);
  return createEllipse(
    [146, compressDepth(140, pressure)],
    radius * (1 + flattening / 2),
    radius * (1 - flattening),
  );
}

function createVein(pressure: number, hasThrombus: boolean, scale = 1): Contour {
  const radiusY = hasThrombus
    ? interpolateNumber(43, 41, pressure)
    : interpolateNumber(38, 0, pressure);
  const radiusX = interpolateNumber(45, hasThrombus ? 47 : 42, pressure);
  return createEllipse([232, compressDepth(160, pressure)], radiusX * scale, radiusY * scale, 8);
}

/** Returns the layers of one half of the screen. Only the half with `isPressed` moves. */
function createGroinLayers(hasThrombus: boolean, isPressed: boolean): Layer[] {
  const animateContours = (
    drawContours: (pressure: number, phase: number) => Contour[],
  ): Layer['contours'] =>
    isPressed ? (phase) => drawContours(getPressure(phase), phase) : drawContours(0, 0);
  const compressContours = (contours: Contour[]): Layer['contours'] =>
    animateContours((pressure) =>
      contours.map((contour) =>
        contour.map((point) => [point[0], compressDepth(point[1], pressure)]),
      ),
    );
  const thrombus: Layer = {
    name: 'thrombus',
    curve: 'closedSpline',
    paints: createSoftFill(THROMBUS, 3),
    contours: animateContours((pressure) => [
      createVein(pressure, true, 0.8).map(([x, y], index) => [
        x + (index % 3) * 1.5,
        y + 5 - (index % 2) * 3,
      ]),
    ]),
  };
  return [
    {
      name: 'tissue',
      curve: 'polygon',
      paints: [{ fill: TISSUE }],
      contours: [createRectangle(LINEAR_FIELD)],
    },
    {
      name: 'muscles',
      curve: 'closedSpline',
      paints: [
        {
          fill: getGray(18),
          fillOpacity: 0.6,
          stroke: getGray(66),
          strokeWidth: 4,
          strokeOpacity: 0.3,
        },
      ],
      contours: compressContours(MUSCLES.map(parsePoints)),
    },
    {
      name: 'fibers',
      curve: 'polyline',
      paints: [{ stroke: getGray(72), strokeWidth: 1.8, strokeOpacity: 0.45 }],
      contours: compressContours(createFibers()),
    },
    {
      name: 'fasciae',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(86), 2.4, 0.8),
      contours: compressContours(FASCIAE.map(parsePoints)),
    },
    {
      name: 'vein',
      curve: 'closedSpline',
      paints: [
        { stroke: getGray(88), strokeWidth: 8, strokeOpacity: 0.6 },
        { fill: FLUID, stroke: FLUID, strokeWidth: 2, strokeOpacity: 0.6 },
      ],
      contours: animateContours((pressure) => [createVein(pressure, hasThrombus)]),
    },
    ...(hasThrombus ? [thrombus] : []),
    {
      name: 'artery',
      curve: 'closedSpline',
      paints: [
        { stroke: getGray(90), strokeWidth: 13, strokeOpacity: 0.3 },
        { fill: FLUID, stroke: getGray(94), strokeWidth: 4, strokeOpacity: 0.75 },
      ],
      contours: animateContours((pressure, phase) => [createArtery(pressure, phase, hasThrombus)]),
    },
  ];
}

/**
 * The right groin on a dual screen, without and with pressure. In each half the artery is lateral,
 * on the left, and the vein is medial.
 */
export function createFemoralVeinScene({ hasThrombus }: ParametersOf<'femoralVein'>): Scene {
  const panels = [false, true].map((isPressed): Panel => {
    const size = { y: LINEAR_FIELD.y, width: 192, height: LINEAR_FIELD.height };
    return {
      overlayName: 'linear',
      frame: { ...size, x: isPressed ? 204 : 4 },
      viewBox: { ...size, x: 102 },
      layers: createGroinLayers(hasThrombus, isPressed),
    };
  });
  const arrow = createArrows('pressureArrow', [parsePoints('334,36 334,72')]);
  return {
    periodMs: PERIOD_MS,
    stillPhase: FULL_COMPRESSION_PHASE,
    panels,
    annotations: [{ ...arrow, getOpacity: getPressure }],
    anchors: { artery: [48, 190], vein: [134, 218], resting: [100, 270], pressed: [300, 270] },
    thumbnailCrop: createCrop([200, 152], 376),
  };
}
