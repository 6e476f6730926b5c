import { SECTOR_FIELD } from '../drawing/fields';
import {
  createEllipse,
  createRibbon,
  getPoint,
  interpolateNumber,
  interpolateContour,
  offsetContour,
  parsePoints,
} from '../drawing/geometry';
import {
  createDepthGradient,
  createRaggedFill,
  createSoftFill,
  createSoftStroke,
  FLUID,
  getGray,
  OUTLINE_PAINT,
} from '../drawing/paints';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Contour, Gradient, Layer, ParametersOf, Scene } from '../drawing/scene';
import {
  BREATH_PERIOD_MS,
  createTimingCurve,
  END_INSPIRATION,
  getContraction,
  memoizeByPhase,
} from '../drawing/timing';
import { createCalipers, createOrientationMarker, SECTOR_MARKER } from './annotations';
import { BLOOD, createBackground, createBodyWall } from './tissue';

export const UNITS_PER_MM = 1.9;
const BEATS_PER_BREATH = 4;

/** The axis of the vein, from the feet to the right atrium. */
const AXIS = '10,176 66,184 118,190 164,192 204,190 238,185 266,178';
/** The index on the axis just below the hepatic vein, where the diameter is measured. */
export const MEASUREMENT_INDEX = 3;
/** The fraction of the inspiratory narrowing at each point. The diaphragm holds the end open. */
const COMPLIANCES = [0.6, 0.75, 0.95, 1, 0.9, 0.45, 0.1];
const RELATIVE_WIDTHS = [0.86, 0.92, 0.98, 1, 1.02, 1.08, 1.3];
/** The fraction of the narrowing that comes from the anterior wall. */
const ANTERIOR_SHARE = 0.7;

const HEPATIC_VEIN = '158,88 168,116 188,143 216,165 246,181';
const HEPATIC_BRANCH = '132,122 156,128 184,141';
const LIVER = '200,0 246,50 256,110 244,190 208,230 140,238 60,222 10,180 90,90';
const DIAPHRAGM = ['236,44 251,84 252,124 244,162', '250,210 230,232 192,246 140,251 80,244'];
const RIGHT_ATRIUM = {
  diastole: '250,176 258,148 272,130 304,128 334,156 338,196 314,220 280,220 256,204',
  systole: '250,176 256,144 270,118 306,116 340,150 346,198 319,227 280,224 255,206',
};
const RIGHT_VENTRICLE = '266,112 264,84 280,60 340,90 352,142 326,130 298,114';

const getSniff = createTimingCurve(`0,0 0.1,0 ${END_INSPIRATION},1 0.5,1 0.8,0 1,0`);

function joinWalls([anterior, posterior]: readonly [Contour, Contour]): Contour {
  return anterior.concat([...posterior].reverse());
}

export function createVenaCavaScene(parameters: ParametersOf<'venaCava'>): Scene {
  const { maxDiameterMm, minDiameterMm, hasCalipers } = parameters;
  const axis = parsePoints(AXIS);
  const radius = (maxDiameterMm * UNITS_PER_MM) / 2;
  const maxNarrowing = 1 - minDiameterMm / maxDiameterMm;

  function createWall(phase: number, side: number, share: number): Contour {
    const narrowing = 2 * share * maxNarrowing * getSniff(phase);
    const offsets = RELATIVE_WIDTHS.map(
      (width, index) => side * radius * width * (1 - narrowing * (COMPLIANCES[index] ?? 0)),
    );
    return offsetContour(axis, offsets);
  }
  const getWalls = memoizeByPhase((phase): [Contour, Contour] => [
    createWall(phase, 1, ANTERIOR_SHARE),
    createWall(phase, -1, 1 - ANTERIOR_SHARE),
  ]);

  const hepaticVein = parsePoints(HEPATIC_VEIN);
  const hepaticBranch = parsePoints(HEPATIC_BRANCH);
  const atriumDiastole = parsePoints(RIGHT_ATRIUM.diastole);
  const atriumSystole = parsePoints(RIGHT_ATRIUM.systole);
  const liver = createDepthGradient(SECTOR_FIELD, [
    [40, getGray(52)],
    [180, getGray(50)],
    [260, getGray(42)],
  ]);

  const diaphragm: Gradient = {
    type: 'linear',
    start: [80, 0],
    end: [240, 0],
    stops: [
      [0, getGray(70), 0],
      [1, getGray(100)],
    ],
  };

  const layers: Layer[] = [
    createBackground(SECTOR_FIELD, 52, 22),
    {
      name: 'liver',
      curve: 'closedSpline',
      paints: createSoftFill(liver, 8),
      contours: [parsePoints(LIVER)],
    },
    ...createBodyWall(SECTOR_FIELD, 40),
    {
      name: 'diaphragm',
      curve: 'openSpline',
      paints: [
        { stroke: diaphragm, strokeWidth: 16, strokeOpacity: 0.15 },
        ...createSoftStroke(diaphragm, 4.5),
      ],
      contours: DIAPHRAGM.map(parsePoints),
    },
    {
      name: 'portalVeins',
      curve: 'closedSpline',
      paints: [...createSoftStroke(getGray(92), 5.5, 0.7), ...createSoftFill(FLUID, 1)],
      contours: [createEllipse([106, 148], 10, 5.5, -15), createEllipse([212, 96], 4, 1.8, 15)],
    },
    {
      name: 'rightVentricle',
      curve: 'closedSpline',
      paints: createRaggedFill(BLOOD),
      contours: [parsePoints(RIGHT_VENTRICLE)],
    },
    {
      name: 'rightAtrium',
      curve: 'closedSpline',
      paints: [
        { stroke: getGray(85), strokeWidth: 11, strokeOpacity: 0.55 },
        ...createRaggedFill(BLOOD),
      ],
      contours: (phase) => [
        interpolateContour(atriumDiastole, atriumSystole, getContraction(phase)),
      ],
      cycleCount: BEATS_PER_BREATH,
    },
    {
      name: 'venaCavaWalls',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(82), 5, 0.8),
      contours: (phase) => getWalls(phase).map((wall) => wall.slice(0, -1)),
    },
    {
      name: 'veins',
      curve: 'closedSpline',
      paints: createSoftFill(BLOOD, 1.6),
      contours: (phase) => {
        const size = radius * interpolateNumber(1, 1 - maxNarrowing * 0.6, getSniff(phase));
        return [
          joinWalls(getWalls(phase)),
          createRibbon(
            hepaticVein,
            [0.06, 0.18, 0.29, 0.36, 0.45].map((width) => width * size),
          ),
          createRibbon(
            hepaticBranch,
            [0.02, 0.08, 0.13].map((width) => width * size),
          ),
        ];
      },
    },
  ];

  const [anterior, posterior] = getWalls(END_INSPIRATION);
  const inspiratoryOutline: Layer = {
    name: 'inspiratoryOutline',
    curve: 'polygon',
    paints: [OUTLINE_PAINT],
    contours: [joinWalls([anterior.slice(2, -1), posterior.slice(2, -1)])],
    form: 'still',
  };
  const getDiameter = (phase: number): Contour =>
    getWalls(phase).map((wall) => getPoint(wall, MEASUREMENT_INDEX));

  return {
    periodMs: BREATH_PERIOD_MS,
    stillPhase: 0,
    panels: [createFullPanel('sector', layers)],
    annotations: [
      createOrientationMarker(SECTOR_MARKER),
      ...(hasCalipers ? createCalipers(getDiameter) : [inspiratoryOutline]),
    ],
    anchors: {
      liver: [200, 62],
      venaCava: [70, 184],
      rightAtrium: [296, 176],
      hepaticVein: [206, 112],
    },
    thumbnailCrop: createCrop([184, 176], 220),
  };
}
