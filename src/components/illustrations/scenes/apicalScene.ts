import { SECTOR_FIELD } from '../drawing/fields';
import { getPoint, interpolatePoint, parsePoints, transform } from '../drawing/geometry';
import {
  createDepthGradient,
  createSoftFill,
  createSoftStroke,
  FLUID,
  getGray,
  OUTLINE_PAINT,
} from '../drawing/paints';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Contour, Gradient, Layer, ParametersOf, Point, Scene } from '../drawing/scene';
import {
  createTimingCurve,
  EARLY_DIASTOLE,
  END_SYSTOLE,
  getBeatPeriodMs,
  getContraction,
  getInflowOpening,
  memoizeByPhase,
  MID_SYSTOLE,
} from '../drawing/timing';
import { createEcgMonitor, createOrientationMarker } from './annotations';
import { createHeartModel, createLeaflets, type HeartPose } from './apicalAnatomy';
import { createRegurgitationLayers } from './colorDoppler';
import { createBackground, createBodyWall } from './tissue';

type Parameters = ParametersOf<'apical'>;

const PERICARDIAL_SACS = {
  effusion:
    '209,50 250,70 281,124 290,180 279,228 246,255 198,259 148,258 118,228 113,176 127,122 162,76',
  tamponade:
    '205,40 250,61 288,120 301,180 286,232 248,257 198,262 146,265 109,238 98,182 112,120 154,63',
};

/** A heart in an effusion is scanned at a greater depth, so it is drawn smaller. */
const EFFUSION_SCALE = 0.85;
const EFFUSION_PIVOT: Point = [206, 215];

const getVentricularCollapse = createTimingCurve('0,0 0.42,0 0.55,1 0.68,0.9 0.88,0 1,0');
const getAtrialCollapse = createTimingCurve('0,0.9 0.12,1 0.4,0 0.85,0 1,0.9');

const MYOCARDIUM: Gradient = {
  type: 'radial',
  center: [190, 160],
  radius: 125,
  stops: [
    [0, getGray(74)],
    [0.45, getGray(58)],
    [1, getGray(46)],
  ],
};

const PERICARDIUM = createDepthGradient(SECTOR_FIELD, [
  [40, getGray(85), 0.8],
  [100, getGray(80), 0.55],
  [190, getGray(92), 0.8],
  [270, getGray(100)],
]);

/** Blood is darkest away from the clutter near the probe. */
const BLOOD = createDepthGradient(SECTOR_FIELD, [
  [50, getGray(15)],
  [120, getGray(5)],
  [300, getGray(5)],
]);

export function createPoseGetter(parameters: Parameters): (phase: number) => HeartPose {
  const getModelPose = createHeartModel(parameters);
  const severity = parameters.pericardium === 'tamponade' ? 1 : 0;
  return memoizeByPhase((phase) => {
    const pose = getModelPose({
      contraction: getContraction(phase),
      ventricularCollapse: severity * getVentricularCollapse(phase),
      atrialCollapse: severity * getAtrialCollapse(phase),
    });
    if (parameters.pericardium === 'normal') return pose;
    const swingDegrees = severity * 3.5 * Math.sin(2 * Math.PI * phase) - 1;
    const place = (contour: Contour): Contour =>
      transform(contour, EFFUSION_PIVOT, EFFUSION_SCALE, swingDegrees);
    return {
      epicardium: place(pose.epicardium),
      leftVentricle: place(pose.leftVentricle),
      rightVentricle: place(pose.rightVentricle),
      leftAtrium: place(pose.leftAtrium),
      rightAtrium: place(pose.rightAtrium),
    };
  });
}

function createSurroundings({ pericardium }: Parameters): Layer[] {
  const layers = [createBackground(SECTOR_FIELD, 30, 17), ...createBodyWall(SECTOR_FIELD, 40)];
  if (pericardium === 'normal') return layers;
  const sac: Layer = {
    name: 'effusion',
    curve: 'closedSpline',
    paints: [
      { stroke: PERICARDIUM, strokeWidth: 26, strokeOpacity: 0.14 },
      ...createSoftStroke(PERICARDIUM, 8),
      ...createSoftFill(FLUID, 1.5),
    ],
    contours: [parsePoints(PERICARDIAL_SACS[pericardium])],
  };
  return [...layers, sac];
}

export function createApicalLayers(
  parameters: Parameters,
  getPose: (phase: number) => HeartPose,
): Layer[] {
  // A low stroke volume opens the mitral valve less.
  const mitralExcursion = parameters.leftVentricle === 'dilated' ? 0.5 : 1;
  const wallPaints =
    parameters.pericardium === 'normal'
      ? [
          { stroke: PERICARDIUM, strokeWidth: 15, strokeOpacity: 0.2 },
          { fill: MYOCARDIUM, stroke: PERICARDIUM, strokeWidth: 4 },
        ]
      : createSoftFill(MYOCARDIUM, 2);
  return [
    ...createSurroundings(parameters),
    {
      name: 'myocardium',
      curve: 'closedSpline',
      paints: wallPaints,
      contours: (phase) => [getPose(phase).epicardium],
    },
    {
      name: 'cavities',
      curve: 'closedSpline',
      paints: createSoftFill(BLOOD, 2.4),
      contours: (phase) => {
        const { leftVentricle, leftAtrium, rightVentricle, rightAtrium } = getPose(phase);
        return [leftVentricle.concat(leftAtrium), rightVentricle.concat(rightAtrium)];
      },
    },
    {
      name: 'inflowValves',
      curve: 'closedSpline',
      paints: createSoftFill(getGray(92), 1.6),
      contours: (phase) => {
        const { leftVentricle, rightVentricle } = getPose(phase);
        const opening = getInflowOpening(phase);
        return [
          ...createLeaflets(
            getPoint(leftVentricle, 0),
            getPoint(leftVentricle, 8),
            opening * mitralExcursion,
          ),
          ...createLeaflets(
            getPoint(rightVentricle, 0),
            getPoint(rightVentricle, 8),
            opening * 0.8,
          ),
        ];
      },
    },
  ];
}

function getCenter(contour: Contour, firstIndex: number, secondIndex: number): Point {
  return interpolatePoint(getPoint(contour, firstIndex), getPoint(contour, secondIndex), 0.5);
}

function getStillPhase({ pericardium, hasMitralRegurgitation }: Parameters): number {
  if (pericardium === 'tamponade') return EARLY_DIASTOLE;
  return hasMitralRegurgitation ? MID_SYSTOLE : 0;
}

export function createApicalScene(parameters: Parameters): Scene {
  const getPose = createPoseGetter(parameters);
  const stillPhase = getStillPhase(parameters);
  const systole = getPose(END_SYSTOLE);
  const diastole = getPose(0);

  const annotations = [createOrientationMarker([232, 12]), ...createEcgMonitor()];
  if (parameters.hasMitralRegurgitation) {
    annotations.push(...createRegurgitationLayers((phase) => getPose(phase).leftVentricle));
  } else if (parameters.pericardium === 'normal' && parameters.rightVentricle === 'normal') {
    annotations.push({
      name: 'endSystolicOutline',
      curve: 'openSpline',
      paints: [OUTLINE_PAINT],
      contours: [systole.leftVentricle],
      form: 'still',
    });
  }

  const [leftX] = getCenter(systole.leftVentricle, 2, 6);
  const [rightX] = getCenter(systole.rightVentricle, 1, 7);
  return {
    periodMs: getBeatPeriodMs(parameters.heartRateBpm),
    stillPhase,
    panels: [createFullPanel('sector', createApicalLayers(parameters, getPose))],
    annotations,
    anchors: {
      leftVentricle: [leftX, 122],
      rightVentricle: [rightX, 140],
      leftAtrium: getCenter(diastole.leftAtrium, 0, 3),
      rightAtrium: getCenter(diastole.rightAtrium, 0, 3),
      effusion: [128, 160],
    },
    thumbnailCrop: createCrop([200, 154], 320),
  };
}

/** Returns a normal heart without motion. With `hasAorticRoot` it is the five-chamber view. */
export function createStillApicalLayers(hasAorticRoot: boolean): Layer[] {
  const parameters: Parameters = {
    type: 'apical',
    heartRateBpm: 60,
    leftVentricle: 'normal',
    rightVentricle: 'normal',
    pericardium: 'normal',
    hasMitralRegurgitation: false,
  };
  const phase = hasAorticRoot ? 0 : EARLY_DIASTOLE;
  const layers = createApicalLayers(parameters, createPoseGetter(parameters)).map((layer) => ({
    ...layer,
    contours: typeof layer.contours === 'function' ? layer.contours(phase) : layer.contours,
  }));
  if (!hasAorticRoot) return layers;
  const aorticRoot: Layer = {
    name: 'aorticRoot',
    curve: 'openSpline',
    paints: [{ fill: FLUID }, ...createSoftStroke(getGray(85), 5)],
    contours: [parsePoints('186,156 180,184 170,208 184,228 208,218 216,194 226,176')],
  };
  return [...layers, aorticRoot];
}
