import { LINEAR_FIELD } from '../drawing/fields';
import {
  createEllipse,
  createList,
  createRectangle,
  interpolate,
  parsePoints,
} from '../drawing/geometry';
import {
  CALIPER_PAINT,
  createSoftFill,
  createSoftStroke,
  FLUID,
  getGray,
  OUTLINE_PAINT,
} from '../drawing/paints';
import { createRandom } from '../drawing/random';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Contour, Gradient, Layer, ParametersOf, Scene } from '../drawing/scene';
import { createTimingCurve } from '../drawing/timing';
import { createOrientationMarker } from './annotations';

const PERIOD_MS = 4000;
const BEATS_PER_PERIOD = 5;
export const FULL_COMPRESSION = 0.5;

/** The fraction of its depth that tissue keeps under full pressure. */
const COMPRESSED_DEPTH = 0.84;

const getPressure = createTimingCurve('0,0 0.15,0 0.4,1 0.65,1 0.9,0 1,0');

const FASCIAE = [
  '30,84 110,78 190,84 270,92 370,88',
  '30,122 70,112 112,100 170,98 250,108 320,126 370,122',
  '30,176 80,196 130,214 200,228 280,226 370,196',
];

const TISSUE: Gradient = {
  type: 'linear',
  start: [0, LINEAR_FIELD.y],
  end: [0, LINEAR_FIELD.y + LINEAR_FIELD.height],
  stops: [
    [0, getGray(95)],
    [0.03, getGray(72)],
    [0.06, getGray(26)],
    [0.22, getGray(32)],
    [0.36, getGray(50)],
    [0.62, getGray(46)],
    [0.8, getGray(28)],
    [1, getGray(16)],
  ],
};

function compressDepth(y: number, pressure: number): number {
  return LINEAR_FIELD.y + (y - LINEAR_FIELD.y) * interpolate(1, COMPRESSED_DEPTH, pressure);
}

function followPressure(contours: Contour[]): (phase: number) => Contour[] {
  return (phase) => {
    const pressure = getPressure(phase);
    return contours.map((contour) =>
      contour.map((point) => [point[0], compressDepth(point[1], pressure)]),
    );
  };
}

function createFibers(): Contour[] {
  const getRandom = createRandom(6);
  return createList(30, (index) => {
    const x = getRandom(30, 340);
    const y = index < 12 ? getRandom(34, 74) : getRandom(200, 300);
    return [
      [x, y],
      [x + getRandom(14, 44), y + getRandom(-5, 5)],
    ];
  });
}

/** The right groin: the artery is lateral, on the left of the screen, and the vein is medial. */
export function createFemoralVeinScene({ hasThrombus }: ParametersOf<'femoralVein'>): Scene {
  function getArtery(phase: number): Contour {
    const pressure = getPressure(phase);
    const radius = 33 + 1.2 * Math.cos(2 * Math.PI * BEATS_PER_PERIOD * phase);
    const flattening = pressure * (hasThrombus ? 0.2 : 0.08);
    return createEllipse(
      [138, compressDepth(144, pressure)],
      radius * (1 + flattening / 2),
      radius * (1 - flattening),
    );
  }

  function getVein(pressure: number, scale = 1): Contour {
    const radiusX = hasThrombus ? interpolate(48, 50, pressure) : interpolate(48, 45, pressure);
    const radiusY = hasThrombus ? interpolate(45, 42, pressure) : interpolate(38, 0, pressure);
    return createEllipse([230, compressDepth(166, pressure)], radiusX * scale, radiusY * scale, 8);
  }

  const thrombus: Layer = {
    name: 'thrombus',
    curve: 'closedSpline',
    paints: createSoftFill(getGray(40), 3.5),
    contours: (phase) => [
      getVein(getPressure(phase), 0.84).map(([x, y], index) => [
        x + 2 + (index % 3),
        y + 3 - (index % 2) * 2,
      ]),
    ],
  };
  const layers: Layer[] = [
    {
      name: 'tissue',
      curve: 'polygon',
      paints: [{ fill: TISSUE }],
      contours: [createRectangle(LINEAR_FIELD)],
    },
    {
      name: 'fibers',
      curve: 'polyline',
      paints: [{ stroke: getGray(72), strokeWidth: 1.8, strokeOpacity: 0.5 }],
      contours: followPressure(createFibers()),
    },
    {
      name: 'fasciae',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(86), 2.4, 0.8),
      contours: followPressure(FASCIAE.map(parsePoints)),
    },
    {
      name: 'vein',
      curve: 'closedSpline',
      paints: [
        { stroke: getGray(84), strokeWidth: 7, strokeOpacity: 0.6 },
        { fill: FLUID, stroke: FLUID, strokeWidth: 1.5, strokeOpacity: 0.5 },
      ],
      contours: (phase) => [getVein(getPressure(phase))],
    },
    ...(hasThrombus ? [thrombus] : []),
    {
      name: 'artery',
      curve: 'closedSpline',
      paints: [
        { stroke: getGray(90), strokeWidth: 14, strokeOpacity: 0.3 },
        { fill: FLUID, stroke: getGray(94), strokeWidth: 4 },
      ],
      contours: (phase) => [getArtery(phase)],
    },
  ];

  const arrow = ['230,28 230,58', '220,48 230,58 240,48'].map(parsePoints);
  const annotations: Layer[] = [
    createOrientationMarker([24, 16]),
    {
      name: 'pressureArrow',
      curve: 'polyline',
      paints: [{ ...CALIPER_PAINT, strokeWidth: 3 }],
      contours: () => arrow,
      getOpacity: getPressure,
    },
  ];
  if (!hasThrombus) {
    annotations.push({
      name: 'restingOutline',
      curve: 'closedSpline',
      paints: [OUTLINE_PAINT],
      contours: [createEllipse([230, compressDepth(166, 1)], 48, 38, 8)],
      form: 'still',
    });
  }

  return {
    periodMs: PERIOD_MS,
    stillPhase: FULL_COMPRESSION,
    panels: [createFullPanel('linear', layers)],
    annotations,
    anchors: { artery: [132, 198], vein: [236, 226] },
    thumbnailCrop: createCrop([192, 130], 220),
  };
}
