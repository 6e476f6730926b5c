import { SECTOR_FIELD } from '../drawing/fields';
import {
  createEllipse,
  createRibbon,
  getPoint,
  interpolateContour,
  parsePoints,
  translateContour,
} from '../drawing/geometry';
import {
  createRaggedFill,
  createSoftFill,
  createSoftStroke,
  FLUID,
  getGray,
  RAGGED_DASHES,
} from '../drawing/paints';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Contour, Gradient, Layer, ParametersOf, Point, Scene } from '../drawing/scene';
import {
  createTimingCurve,
  getAorticOpening,
  getBeatPeriodMs,
  getContraction,
  getInflowOpening,
  memoizeByPhase,
} from '../drawing/timing';
import { createSectorAnnotations } from './annotations';
import { BLOOD, createBodyWall, createMediastinum } from './tissue';

/** A contour at end-diastole and at end-systole. */
type Motion = readonly [diastole: string, systole: string];

/** Clockwise from the posterior wall below the mitral valve, round the apex, to the septal base. */
const NORMAL_VENTRICLE: Motion = [
  '200,216 160,208 116,194 72,174 44,150 76,128 124,119 170,119 205,123',
  '197,204 160,190 120,179 80,167 56,151 82,140 126,134 168,132 201,125',
];
const HYPERTROPHIED_VENTRICLE: Motion = [
  '202,211 162,200 120,187 80,171 56,152 82,138 126,133 168,136 204,133',
  '199,202 162,184 124,170 88,163 70,154 88,148 128,147 168,146 200,137',
];

/** From the anterior aortic annulus along the aorta and back to the posterior annulus. */
const AORTA = '228,121 247,109 270,110 300,102 360,88 366,130 312,148 283,158 260,169 238,165';
const ANTERIOR_AORTIC_WALL = '214,115 228,116 246,104 270,105 300,97 350,85';
const POSTERIOR_AORTIC_WALL = '236,168 260,173 284,163 313,152 364,134';

/** From behind the aortic root to the posterior mitral annulus. */
const LEFT_ATRIUM: Motion = [
  '240,172 262,178 292,169 322,176 330,204 306,228 262,233 228,218',
  '236,165 258,171 292,162 328,170 338,204 312,233 262,235 222,207',
];
const RIGHT_VENTRICLE: Motion = [
  '112,100 150,74 196,60 240,60 266,75 262,95 238,99 208,104 162,101',
  '128,103 158,84 198,68 238,64 262,74 258,89 234,92 204,103 164,106',
];
const EPICARDIUM: Motion = [
  '20,140 80,92 140,62 196,48 250,50 330,70 380,120 345,208 312,237 262,241 226,232 196,235 152,227 106,212 56,190',
  '20,140 82,96 142,66 196,52 250,52 330,70 380,120 348,208 316,241 262,242 222,228 192,228 152,218 108,205 58,186',
];

/** Leaflet centerlines relative to their hinges. */
const ANTERIOR_LEAFLET = {
  closed: '3,-1 -12,12 -26,22 -40,27',
  open: '3,-1 -17,-5 -37,-17 -56,-32',
  anteriorMotion: '3,-1 -13,11 -29,8 -40,-17',
};
const POSTERIOR_LEAFLET = {
  closed: '3,3 -8,-8 -18,-17 -29,-22',
  open: '3,3 -9,-5 -21,-8 -33,-9',
  anteriorMotion: '3,3 -6,-11 -14,-24 -22,-36',
};
const AORTIC_CUSPS: readonly Motion[] = [
  ['228,120 236,133 248,139 262,137', '228,120 238,120 249,118 260,116'],
  ['238,166 241,152 249,141 262,137', '238,166 247,163 257,161 268,157'],
];

/** The aortic root moves toward the probe and the apex in systole. */
const ROOT_MOTION: Point = [-4, -7];

const getAnteriorMotion = createTimingCurve('0,0 0.06,0 0.22,1 0.38,1 0.48,0 1,0');

function createMotion([diastole, systole]: Motion): (fraction: number) => Point[] {
  const start = parsePoints(diastole);
  const end = parsePoints(systole);
  return (fraction) => interpolateContour(start, end, fraction);
}

function moveWithRoot(contour: Contour, phase: number): Point[] {
  const contraction = getContraction(phase);
  return translateContour(contour, ROOT_MOTION[0] * contraction, ROOT_MOTION[1] * contraction);
}

function createLeafletGetter(
  shapes: typeof ANTERIOR_LEAFLET,
  severity: number,
): (hinge: Point, phase: number) => Contour {
  const getOpened = createMotion([shapes.closed, shapes.open]);
  const displaced = parsePoints(shapes.anteriorMotion);
  // A thick septum limits the opening.
  const excursion = 1 - 0.2 * severity;
  return (hinge, phase) => {
    const opened = getOpened(getInflowOpening(phase) * excursion);
    const centerline = interpolateContour(opened, displaced, severity * getAnteriorMotion(phase));
    return createRibbon(translateContour(centerline, ...hinge), [2.4, 1.2, 1.2, 1.7]);
  };
}

export function createParasternalScene(parameters: ParametersOf<'parasternal'>): Scene {
  const { hasSystolicAnteriorMotion, heartRateBpm } = parameters;
  const severity = hasSystolicAnteriorMotion ? 1 : 0;
  const getVentricle = createMotion(
    hasSystolicAnteriorMotion ? HYPERTROPHIED_VENTRICLE : NORMAL_VENTRICLE,
  );
  const getAtriumShape = createMotion(LEFT_ATRIUM);
  const getAtrium = memoizeByPhase((phase) => getAtriumShape(getContraction(phase)));
  const getRightVentricle = createMotion(RIGHT_VENTRICLE);
  const getEpicardium = createMotion(EPICARDIUM);
  const getAnteriorLeaflet = createLeafletGetter(ANTERIOR_LEAFLET, severity);
  const getPosteriorLeaflet = createLeafletGetter(POSTERIOR_LEAFLET, severity);
  const getLeaflets = memoizeByPhase((phase) => {
    const atrium = getAtrium(phase);
    const [x, y] = getPoint(atrium, 0);
    return [
      getAnteriorLeaflet([x - 3, y - 4], phase),
      getPosteriorLeaflet(getPoint(atrium, 7), phase),
    ];
  });
  const cuspGetters = AORTIC_CUSPS.map(createMotion);
  const aorta = parsePoints(AORTA);
  const aorticWalls = [ANTERIOR_AORTIC_WALL, POSTERIOR_AORTIC_WALL].map(parsePoints);
  const pericardium: Gradient = {
    type: 'radial',
    center: [165, 232],
    radius: 190,
    stops: [
      [0.3, getGray(100)],
      [0.7, getGray(80), 0.4],
      [1, getGray(75), 0.45],
    ],
  };

  const layers: Layer[] = [
    createMediastinum([190, 170]),
    ...createBodyWall(SECTOR_FIELD, 50),
    {
      name: 'descendingAorta',
      curve: 'closedSpline',
      paints: [...createSoftStroke(getGray(60), 7, 0.6), ...createSoftFill(FLUID, 2)],
      contours: [createEllipse([244, 267], 19, 17)],
    },
    {
      name: 'myocardium',
      curve: 'closedSpline',
      paints: [
        {
          stroke: pericardium,
          strokeWidth: 20,
          strokeOpacity: 0.25,
          strokeDasharray: RAGGED_DASHES,
        },
        { stroke: pericardium, strokeWidth: 11, strokeOpacity: 0.9 },
        { fill: getGray(56), fillOpacity: 0.92 },
      ],
      contours: (phase) => [getEpicardium(getContraction(phase))],
    },
    {
      name: 'cavities',
      curve: 'closedSpline',
      paints: createRaggedFill(BLOOD),
      contours: (phase) => {
        const contraction = getContraction(phase);
        return [
          getVentricle(contraction).concat(moveWithRoot(aorta, phase), getAtrium(phase)),
          getRightVentricle(contraction),
        ];
      },
    },
    {
      name: 'chordae',
      curve: 'polyline',
      paints: [
        {
          stroke: getGray(70),
          strokeWidth: 1.6,
          strokeOpacity: 0.4,
          strokeDasharray: RAGGED_DASHES,
        },
      ],
      contours: (phase) => {
        const papillaryMuscle = getPoint(getVentricle(getContraction(phase)), 2);
        return getLeaflets(phase).map((leaflet) => [getPoint(leaflet, 3), papillaryMuscle]);
      },
    },
    {
      name: 'aorticWalls',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(90), 4.5),
      contours: (phase) => aorticWalls.map((wall) => moveWithRoot(wall, phase)),
    },
    {
      name: 'aorticValve',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(85), 1.8),
      contours: (phase) =>
        cuspGetters.map((getCusp) => moveWithRoot(getCusp(getAorticOpening(phase)), phase)),
    },
    {
      name: 'mitralValve',
      curve: 'closedSpline',
      paints: createSoftFill(getGray(96), 1.6),
      contours: getLeaflets,
    },
  ];

  return {
    periodMs: getBeatPeriodMs(heartRateBpm),
    stillPhase: 0.3,
    panels: [createFullPanel('sector', layers)],
    annotations: createSectorAnnotations(),
    anchors: {
      leftVentricle: [140, 158],
      rightVentricle: [214, 82],
      leftAtrium: [284, 200],
      aorta: [298, 125],
    },
    thumbnailCrop: createCrop([210, 160], 220),
  };
}
