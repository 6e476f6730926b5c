import { SECTOR_FIELD } from '../drawing/fields';
import {
  createRibbon,
  getPoint,
  interpolatePoint,
  parsePoints,
  transformContour,
} from '../drawing/geometry';
import {
  createRaggedFill,
  createSoftFill,
  createSoftStroke,
  FLUID,
  getGray,
} from '../drawing/paints';
import type { Contour, Gradient, Layer, ParametersOf, Point } from '../drawing/scene';
import {
  createTimingCurve,
  EARLY_DIASTOLE,
  getContraction,
  getInflowOpening,
  memoizeByPhase,
} from '../drawing/timing';
import { createHeartModel, createLeaflets, type HeartPose } from './apicalAnatomy';
import { createEffusion, PERICARDIUM_PAINTS } from './pericardium';
import { BLOOD, createBodyWall, createMediastinum } from './tissue';

type ApicalParameters = ParametersOf<'apical'>;
export type GetPose = (phase: number) => HeartPose;

/** A heart in an effusion is scanned at a greater depth, so it is drawn smaller. */
const EFFUSION_SCALE = 0.86;
const EFFUSION_PIVOT: Point = [206, 215];

const getVentricularCollapse = createTimingCurve('0,0 0.44,0 0.55,1 0.68,0.9 0.88,0 1,0');
const getAtrialCollapse = createTimingCurve('0,0.8 0.1,1 0.22,0.9 0.42,0 0.85,0 1,0.8');

const MYOCARDIUM: Gradient = {
  type: 'radial',
  center: [188, 155],
  radius: 120,
  stops: [
    [0, getGray(82)],
    [0.35, getGray(68)],
    [0.7, getGray(54)],
    [1, getGray(52)],
  ],
};

export function createPoseGetter(parameters: ApicalParameters): GetPose {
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
    const swingContour = (contour: Contour): Contour =>
      transformContour(contour, EFFUSION_PIVOT, EFFUSION_SCALE, swingDegrees);
    return {
      epicardium: swingContour(pose.epicardium),
      leftVentricle: swingContour(pose.leftVentricle),
      rightVentricle: swingContour(pose.rightVentricle),
      leftAtrium: swingContour(pose.leftAtrium),
      rightAtrium: swingContour(pose.rightAtrium),
    };
  });
}

/** Returns the moderator band, and a papillary muscle with its chord. */
function createTrabeculae({ leftVentricle, rightVentricle }: HeartPose): Contour[] {
  const bandStart = interpolatePoint(getPoint(rightVentricle, 2), getPoint(rightVentricle, 3), 0.8);
  const bandEnd = interpolatePoint(getPoint(rightVentricle, 5), getPoint(rightVentricle, 6), 0.6);
  const muscleBase = interpolatePoint(getPoint(leftVentricle, 5), getPoint(leftVentricle, 6), 0.55);
  const muscleTip = interpolatePoint(getPoint(leftVentricle, 6), getPoint(leftVentricle, 0), 0.13);
  const chordEnd = interpolatePoint(getPoint(leftVentricle, 7), getPoint(leftVentricle, 1), 0.28);
  return [
    createRibbon([bandStart, interpolatePoint(bandStart, bandEnd, 0.5), bandEnd], [2, 0.5, 2]),
    createRibbon([muscleBase, muscleTip, chordEnd], [4, 2, 0]),
  ];
}

export function createApicalLayers(parameters: ApicalParameters, getPose: GetPose): Layer[] {
  const { pericardium, leftVentricle: leftVentricleType } = parameters;
  // A low stroke volume opens the mitral valve less.
  const mitralExcursion = leftVentricleType === 'dilated' ? 0.5 : 0.92;
  const hasEffusion = pericardium !== 'normal';
  return [
    createMediastinum([200, 200]),
    ...createBodyWall(SECTOR_FIELD, 40),
    ...(hasEffusion ? [createEffusion(pericardium)] : []),
    {
      name: 'myocardium',
      curve: 'closedSpline',
      paints: hasEffusion
        ? createSoftFill(MYOCARDIUM, 2)
        : [...PERICARDIUM_PAINTS, { fill: MYOCARDIUM, fillOpacity: 0.9 }],
      contours: (phase) => [getPose(phase).epicardium],
    },

    {
      name: 'cavities',
      curve: 'closedSpline',
      paints: createRaggedFill(BLOOD),
      contours: (phase) => {
        const { leftVentricle, leftAtrium, rightVentricle, rightAtrium } = getPose(phase);
        return [leftVentricle.concat(leftAtrium), rightVentricle.concat(rightAtrium)];
      },
    },
    {
      name: 'trabeculae',
      curve: 'closedSpline',
      paints: [
        {
          fill: getGray(55),
          fillOpacity: 0.35,
          stroke: getGray(55),
          strokeWidth: 3,
          strokeOpacity: 0.14,
        },
      ],
      contours: (phase) => createTrabeculae(getPose(phase)),
    },
    {
      name: 'inflowValves',
      curve: 'closedSpline',
      paints: createSoftFill(getGray(96), 1.8, 0.9),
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
            opening * (pericardium === 'tamponade' ? 0.55 : 0.8),
          ),
        ];
      },
    },
  ];
}

/** Returns a normal heart without motion. With `hasAorticRoot` it is the five-chamber view. */
export function createStillApicalLayers(hasAorticRoot: boolean): Layer[] {
  const parameters: ApicalParameters = {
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
  const aorticRoot: Layer[] = [
    {
      name: 'aorticRoot',
      curve: 'openSpline',
      paints: [{ fill: FLUID }, ...createSoftStroke(getGray(90), 4)],
      contours: [parsePoints('186,156 180,184 168,208 182,228 206,218 216,196 228,178')],
    },
    {
      name: 'aorticValve',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(90), 2.5),
      contours: [parsePoints('180,184 196,196 216,196')],
    },
  ];
  return [...layers, ...aorticRoot];
}
