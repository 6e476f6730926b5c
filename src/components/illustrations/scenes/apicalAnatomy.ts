import {
  createRibbon,
  getPoint,
  interpolate,
  interpolateContour,
  interpolatePoint,
  offsetContour,
  parsePoints,
  translate,
} from '../drawing/geometry';
import type { Contour, ParametersOf, Point } from '../drawing/scene';

type Parameters = ParametersOf<'apical'>;

/** An endocardial border at end-diastole and end-systole. */
interface Border {
  diastole: string;
  systole: string;
}

interface LeftVentricle extends Border {
  wallThickness: number;
}

/** Nine points, clockwise from the septal hinge of the mitral valve over the apex. */
const LEFT_VENTRICLES: Record<Parameters['leftVentricle'] | 'compressed', LeftVentricle> = {
  normal: {
    diastole: '201,188 193,161 190,124 194,82 212,52 240,74 260,116 266,159 259,190',
    systole: '202,174 201,152 201,121 202,86 212,57 231,81 245,116 253,150 256,172',
    wallThickness: 14,
  },
  hyperdynamic: {
    diastole: '202,184 199,160 198,125 200,88 213,60 234,82 248,119 254,157 253,185',
    systole: '204,168 212,148 217,121 214,96 214,72 219,94 224,119 235,145 248,166',
    wallThickness: 18,
  },
  dilated: {
    diastole: '197,200 182,172 175,128 184,80 214,50 252,76 280,124 284,172 266,203',
    systole: '197,196 185,169 179,127 187,81 214,52 249,78 275,124 279,169 265,198',
    wallThickness: 10,
  },
  ballooning: {
    diastole: '201,188 193,161 188,124 188,82 213,52 246,75 262,116 265,159 259,190',
    systole: '204,179 212,157 198,126 184,84 213,50 249,76 255,118 241,155 253,178',
    wallThickness: 13,
  },
  compressed: {
    diastole: '219,190 221,163 225,127 223,91 229,64 251,84 269,122 276,161 271,191',
    systole: '219,178 225,155 232,125 228,93 230,68 244,89 257,122 266,154 268,176',
    wallThickness: 13,
  },
};

/** Five points of the free wall, clockwise from the lateral tricuspid hinge to the apex. */
const RIGHT_VENTRICLES: Record<Parameters['rightVentricle'], Border> = {
  normal: {
    diastole: '135,188 128,166 134,138 152,108 174,88',
    systole: '140,168 140,152 147,132 162,112 179,97',
  },
  dilated: {
    diastole: '124,194 112,160 124,118 157,79 197,59',
    systole: '125,187 115,157 127,118 162,85 199,65',
  },
};

/** The free wall of a normal right ventricle at the depth of its collapse. */
const COLLAPSED_FREE_WALL = '136,186 138,166 163,146 167,116 175,92';

/** The septum of the normal heart, which the normal right ventricle is drawn against. */
const REFERENCE_SEPTUM_X = 176;
const ATRIAL_ROOF_Y = 258;

/** The fraction of the inward endocardial motion that the epicardium follows. */
const EPICARDIAL_MOTION = 0.4;

export interface HeartState {
  contraction: number;
  ventricularCollapse: number;
  atrialCollapse: number;
}

export interface HeartPose {
  epicardium: Contour;
  leftVentricle: Contour;
  rightVentricle: Contour;
  leftAtrium: Contour;
  rightAtrium: Contour;
}

/** Returns five points, clockwise from below `rightHinge` over the roof to below `leftHinge`. */
function createAtrium(leftHinge: Point, rightHinge: Point, bulges: [number, number]): Point[] {
  const [leftBulge, rightBulge] = bulges;
  const roofY = ATRIAL_ROOF_Y + (rightHinge[0] - leftHinge[0] - 56) * 0.35;
  const getY = (hinge: Point, fraction: number): number => interpolate(hinge[1], roofY, fraction);
  return [
    [rightHinge[0] + rightBulge, getY(rightHinge, 0.33)],
    [rightHinge[0] + rightBulge * 0.7 - 6, getY(rightHinge, 0.76)],
    [(leftHinge[0] - leftBulge + rightHinge[0] + rightBulge) / 2, roofY],
    [leftHinge[0] - leftBulge * 0.7 + 5, getY(leftHinge, 0.8)],
    [leftHinge[0] - leftBulge, getY(leftHinge, 0.36)],
  ];
}

/** Returns the function that gives the four chambers of the heart that `parameters` describe. */
export function createHeartModel(parameters: Parameters): (state: HeartState) => HeartPose {
  const isRightDilated = parameters.rightVentricle === 'dilated';
  const left = LEFT_VENTRICLES[isRightDilated ? 'compressed' : parameters.leftVentricle];
  const leftDiastole = parsePoints(left.diastole);
  const leftSystole = parsePoints(left.systole);
  const thicknesses = [0.7, 1, 1, 0.95, 0.75, 0.9, 1, 1, 0.8].map((f) => f * left.wallThickness);
  const outerDiastole = offsetContour(leftDiastole, thicknesses);
  const outerSystole = outerDiastole.map(([x, y], index): Point => {
    const start = getPoint(leftDiastole, index);
    const end = getPoint(leftSystole, index);
    const deltaY = (end[1] - start[1]) * (index === 4 ? EPICARDIAL_MOTION : 1);
    return [x + (end[0] - start[0]) * EPICARDIAL_MOTION, y + deltaY];
  });

  const right = RIGHT_VENTRICLES[parameters.rightVentricle];
  const shiftX = isRightDilated ? 0 : getPoint(outerDiastole, 2)[0] - REFERENCE_SEPTUM_X;
  const rightDiastole = translate(parsePoints(right.diastole), shiftX, 0);
  const rightSystole = translate(parsePoints(right.systole), shiftX, 0);
  const collapsedFreeWall = parsePoints(COLLAPSED_FREE_WALL);

  return ({ contraction, ventricularCollapse, atrialCollapse }) => {
    const leftVentricle = interpolateContour(leftDiastole, leftSystole, contraction);
    const outer = interpolateContour(outerDiastole, outerSystole, contraction);
    const contractedWall = interpolateContour(rightDiastole, rightSystole, contraction);
    const freeWall = interpolateContour(contractedWall, collapsedFreeWall, ventricularCollapse);

    // The tricuspid valve inserts closer to the apex than the mitral valve.
    const tricuspidHinge = interpolatePoint(getPoint(outer, 0), getPoint(outer, 1), 0.3);
    const septum = [getPoint(outer, 3), getPoint(outer, 2), getPoint(outer, 1), tricuspidHinge];
    const septumStart = interpolatePoint(getPoint(outer, 3), getPoint(outer, 2), 0.35);
    const rightVentricle = [
      ...freeWall,
      isRightDilated ? getPoint(outer, 3) : septumStart,
      ...septum.slice(1),
    ];

    const filling = 5 + 6 * contraction;
    const leftAtrium = createAtrium(getPoint(leftVentricle, 0), getPoint(leftVentricle, 8), [
      0,
      filling + 3,
    ]);
    const rightBulge = filling - 32 * atrialCollapse;
    const rightAtrium = createAtrium(getPoint(freeWall, 0), tricuspidHinge, [rightBulge, 6]);

    const rightWall = offsetContour([...rightAtrium.slice(2), ...freeWall], 7);
    const leftAtrialWall = offsetContour(leftAtrium, 6).slice(0, 3);
    const epicardium = [...outer.slice(4), ...leftAtrialWall, ...rightWall];
    return { epicardium, leftVentricle, rightVentricle, leftAtrium, rightAtrium };
  };
}

/** Leaflet centerlines as "fraction of the annulus from the hinge, fraction toward the apex". */
const LONG_LEAFLET = {
  closed: parsePoints('-0.06,-0.02 0.2,0 0.45,0.05 0.62,0.17'),
  open: parsePoints('-0.06,-0.02 0.06,0.18 0.08,0.42 0.04,0.64'),
};
const SHORT_LEAFLET = {
  closed: parsePoints('-0.06,-0.02 0.12,0 0.27,0.05 0.38,0.17'),
  open: parsePoints('-0.06,-0.02 0.05,0.1 0.08,0.24 0.07,0.4'),
};
const LEAFLET_HALF_WIDTHS = [2.4, 1.3, 1.2, 1.5];

/** Returns the outlines of both leaflets of an atrioventricular valve, the long one first. */
export function createLeaflets(longHinge: Point, shortHinge: Point, opening: number): Contour[] {
  const width = Math.abs(shortHinge[0] - longHinge[0]);
  const createLeaflet = (shape: typeof LONG_LEAFLET, hinge: Point, opposite: Point): Contour => {
    const centerline = interpolateContour(shape.closed, shape.open, opening).map((point): Point => {
      const base = interpolatePoint(hinge, opposite, point[0]);
      return [base[0], base[1] - point[1] * width];
    });
    return createRibbon(centerline, LEAFLET_HALF_WIDTHS);
  };
  return [
    createLeaflet(LONG_LEAFLET, longHinge, shortHinge),
    createLeaflet(SHORT_LEAFLET, shortHinge, longHinge),
  ];
}
