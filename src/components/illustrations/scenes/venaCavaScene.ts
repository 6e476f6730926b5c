import { SECTOR_FIELD } from '../drawing/fields';
import {
  createEllipse,
  createRibbon,
  getPoint,
  interpolate,
  interpolateContour,
  offsetContour,
  parsePoints,
} from '../drawing/geometry';
import {
  createDepthGradient,
  createSoftFill,
  createSoftStroke,
  FLUID,
  getGray,
  OUTLINE_PAINT,
} from '../drawing/paints';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Contour, Layer, ParametersOf, Scene } from '../drawing/scene';
import {
  BREATH_PERIOD_MS,
  createTimingCurve,
  END_INSPIRATION,
  getContraction,
  memoizeByPhase,
} from '../drawing/timing';
import { createCalipers, createOrientationMarker } from './annotations';
import { createBackground, createBodyWall } from './tissue';

const UNITS_PER_MM = 1.9;
const BEATS_PER_BREATH = 4;

/** The axis of the vein, from the feet to the right atrium. */
const AXIS = '20,196 80,194 135,190 185,187 228,186 262,184 290,180';
/** The index on the axis just below the hepatic vein, where the diameter is measured. */
export const MEASUREMENT_INDEX = 3;
/** The fraction of the inspiratory narrowing at each point. The diaphragm holds the end open. */
const COMPLIANCES = [0.6, 0.75, 0.95, 1, 0.9, 0.45, 0.1];
const RELATIVE_WIDTHS = [0.86, 0.92, 0.98, 1, 1.02, 1.08, 1.3];
/** The fraction of the narrowing that comes from the anterior wall. */
const ANTERIOR_SHARE = 0.7;

const HEPATIC_VEIN = '168,92 192,116 218,144 244,168 268,182';
const HEPATIC_BRANCH = '150,128 178,132 212,142';
const RIGHT_ATRIUM = {
  diastole: '274,176 281,148 296,122 322,104 362,130 372,190 344,222 304,222 280,204',
  systole: '274,176 278,144 291,116 318,96 366,126 380,192 350,230 304,227 279,206',
};

const getSniff = createTimingCurve(`0,0 0.1,0 ${END_INSPIRATION},1 0.5,1 0.8,0 1,0`);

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
    [40, getGray(50)],
    [180, getGray(47)],
    [260, getGray(40)],
  ]);

  const layers: Layer[] = [
    createBackground(SECTOR_FIELD, 40, 20),
    {
      name: 'liver',
      curve: 'closedSpline',
      paints: createSoftFill(liver, 8),
      contours: [parsePoints('200,0 290,70 282,130 268,200 226,232 150,238 60,226 10,190 90,90')],
    },
    ...createBodyWall(SECTOR_FIELD, 40),
    {
      name: 'diaphragm',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(92), 4.5),
      contours: ['270,62 279,96 276,130 268,166', '272,208 250,232 208,247 150,254 84,252'].map(
        parsePoints,
      ),
    },
    {
      name: 'portalVeins',
      curve: 'closedSpline',
      paints: [...createSoftStroke(getGray(88), 4), ...createSoftFill(FLUID, 1)],
      contours: [createEllipse([112, 146], 12, 7.5, -20), createEllipse([218, 84], 4.5, 2.5, 15)],
    },
    {
      name: 'rightAtrium',
      curve: 'closedSpline',
      paints: [
        { stroke: getGray(72), strokeWidth: 11, strokeOpacity: 0.7 },
        { fill: FLUID, stroke: FLUID, strokeWidth: 3, strokeOpacity: 0.5 },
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
      paints: createSoftFill(FLUID, 1.2),
      contours: (phase) => {
        const [anterior, posterior] = getWalls(phase);
        const size = radius * interpolate(1, 1 - maxNarrowing * 0.6, getSniff(phase));
        return [
          anterior.concat([...posterior].reverse()),
          createRibbon(
            hepaticVein,
            [0.02, 0.17, 0.3, 0.4, 0.5].map((width) => width * size),
          ),
          createRibbon(
            hepaticBranch,
            [0.01, 0.1, 0.17].map((width) => width * size),
          ),
        ];
      },
    },
  ];

  const inspiratoryOutline: Layer = {
    name: 'inspiratoryOutline',
    curve: 'openSpline',
    paints: [OUTLINE_PAINT],
    contours: getWalls(END_INSPIRATION).map((wall) => wall.slice(1, -1)),
    form: 'still',
  };
  const getDiameter = (phase: number): Contour =>
    getWalls(phase).map((wall) => getPoint(wall, MEASUREMENT_INDEX));

  return {
    periodMs: BREATH_PERIOD_MS,
    stillPhase: 0,
    panels: [createFullPanel('sector', layers)],
    annotations: [
      createOrientationMarker([232, 12]),
      ...(hasCalipers ? createCalipers(getDiameter) : [inspiratoryOutline]),
    ],
    anchors: {
      liver: [200, 62],
      venaCava: [62, 196],
      rightAtrium: [322, 178],
      hepaticVein: [236, 110],
    },
    thumbnailCrop: createCrop([208, 172], 230),
  };
}
