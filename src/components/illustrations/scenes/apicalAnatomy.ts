import {
  createRibbon,
  getPoint,
  interpolateNumber,
  interpolateContour,
  interpolatePoint,
  offsetContour,
  parsePoints,
  translateContour,
} from '../drawing/geometry';
import type { Contour, ParametersOf, Point } from '../drawing/scene';

type ApicalParameters = ParametersOf<'apical'>;

/** An endocardial border at end-diastole and end-systole. */
interface Border {
  diastole: string;
  systole: string;
}

interface LeftVentricle extends Border {
  wallThickness: number;
}

/** Nine points, clockwise from the septal hinge of the mitral valve over the apex. */
const LEFT_VENTRICLES: Record<ApicalParameters['leftVentricle'] | 'compressed', LeftVentricle> = {
  normal: {
    diastole: '200,188 192,160 188,120 194,74 214,53 241,71 264,114 270,159 261,190',
    systole: '201,174 201,150 200,117 202,78 214,58 232,77 248,114 256,150 258,172',
    wallThickness: 17,
  },
  hyperdynamic: {
    diastole: '201,184 198,159 196,122 199,82 214,62 235,79 251,117 258,157 255,185',
    systole: '203,168 212,147 218,120 215,94 215,72 220,92 226,118 237,144 250,166',
    wallThickness: 20,
  },
  dilated: {
    diastole: '197,200 181,172 173,126 183,76 214,52 252,73 282,122 287,172 267,203',
    systole: '197,196 184,169 177,125 186,77 214,54 249,75 277,122 282,169 266,198',
    wallThickness: 12,
  },
  ballooning: {
    diastole: '200,188 192,160 186,120 188,76 214,53 246,72 265,114 269,159 261,190',
    systole: '203,179 212,157 197,124 184,78 214,51 249,73 257,116 243,155 255,178',
    wallThickness: 15,
  },
  compressed: {
    diastole: '215,190 221,163 226,126 223,89 229,64 253,81 272,121 279,161 272,191',
    systole: '215,178 225,155 231,124 228,91 230,68 246,86 260,121 269,154 269,176',
    wallThickness: 15,
  },
};

/** Five points of the free wall, clockwise from the lateral tricuspid hinge to the apex. */
const RIGHT_VENTRICLES: Record<ApicalParameters['rightVentricle'], Border> = {
  normal: {
    diastole: '129,188 121,164 128,134 148,103 171,85',
    systole: '135,168 134,151 142,129 158,107 176,93',
  },
  dilated: {
    diastole: '122,194 111,160 123,118 155,80 194,61',
    systole: '123,187 114,157 126,118 160,86 196,67',
  },
};

/** The free wall of a normal right ventricle at the depth of its collapse. */
const COLLAPSED_FREE_WALL = '130,184 128,163 156,142 156,108 172,88';

/** The septum of the normal heart, which the normal right ventricle is drawn against. */
const REFERENCE_SEPTUM_X = 171;
const ATRIAL_ROOF_Y = 258;

/** The fraction of the inward endocardial motion that the epicardium follows. */
const EPICARDIAL_MOTION = 0.4;

interface HeartState {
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
  const roofY = ATRIAL_ROOF_Y + (rightHinge[0] - leftHinge[0] - 60) * 0.35;
  const getY = (hinge: Point, fraction: number): number =>
    interpolateNumber(hinge[1], roofY, fraction);
  return [
    [rightHinge[0] + rightBulge, getY(rightHinge, 0.33)],
    [rightHinge[0] + rightBulge * 0.7 - 6, getY(rightHinge, 0.76)],
    [(leftHinge[0] - leftBulge + rightHinge[0] + rightBulge) / 2, roofY],
    [leftHinge[0] - leftBulge * 0.7 + 5, getY(leftHinge, 0.8)],
    [leftHinge[0] - leftBulge, getY(leftHinge, 0.36)],
  ];
}

/** Returns the function that gives the four chambers of the heart that `parameters` describe. */
export function createHeartModel(parameters: ApicalParameters): (state: HeartState) => HeartPose {
  const isRightDilated = parameters.rightVentricle === 'dilated';
  const left = LEFT_VENTRICLES[isRightDilated ? 'compressed' : parameters.leftVentricle];
  const leftDiastole = parsePoints(left.diastole);
  const leftSystole = parsePoints(left.systole);
  const thicknesses = [0.7, 1, 1, 0.95, 0.75, 0.9, 1, 1, 0.8].map(
    (factor) => factor * left.wallThickness,
  );
  const outerDiastole = offsetContour(leftDiastole, thicknesses);
  const outerSystole = outerDiastole.map(([x, y], index): Point => {
    const start = getPoint(leftDiastole, index);
    const end = getPoint(leftSystole, index);
    const deltaY = (end[1] - start[1]) * (index === 4 ? EPICARDIAL_MOTION : 1);
    return [x + (end[0] - start[0]) * EPICARDIAL_MOTION, y + deltaY];
  });

  const right = RIGHT_VENTRICLES[parameters.rightVentricle];
  const septumShiftX = isRightDilated ? 0 : getPoint(outerDiastole, 2)[0] - REFERENCE_SEPTUM_X;
  // An underfilled heart has a narrow right ventricle too.
  const shiftX = septumShiftX + (parameters.leftVentricle === 'hyperdynamic' ? 5 : 0);
  const rightDiastole = translateContour(parsePoints(right.diastole), shiftX, 0);
  const rightSystole = translateContour(parsePoints(right.systole), shiftX, 0);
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

    const filling = 3 + 6 * contraction;
    const leftAtrium = createAtrium(getPoint(leftVentricle, 0), getPoint(leftVentricle, 8), [
      0,
      filling + 3,
    ]);
    const rightBulge = filling - 32 * atrialCollapse;
    const rightAtrium = createAtrium(getPoint(freeWall, 0), tricuspidHinge, [rightBulge, 7]);

    const rightWall = offsetContour([...rightAtrium.slice(2), ...freeWall], 8);
    const leftAtrialWall = offsetContour(leftAtrium, 7).slice(0, 3);
    const epicardium = [...outer.slice(4), ...leftAtrialWall, ...rightWall];
    return { epicardium, leftVentricle, rightVentricle, leftAtrium, rightAtrium };
  };
}

/** Leaflet centerlines as "fraction of the annulus from the hinge, fraction toward the apex". */
const LONG_LEAFLET = {
  closed: parsePoints('-0.06,-0.02 0.2,0.02 0.44,0.07 0.62,0.16'),
  open: parsePoints('-0.06,-0.02 0.06,0.18 0.08,0.42 0.04,0.64'),
};
const SHORT_LEAFLET = {
  closed: parsePoints('-0.06,-0.02 0.12,0.02 0.26,0.07 0.38,0.16'),
  open: parsePoints('-0.06,-0.02 0.05,0.1 0.08,0.24 0.07,0.4'),
};
const LEAFLET_HALF_WIDTHS = [2.6, 1.1, 0.9, 1.3];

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
