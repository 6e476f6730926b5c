import { CONVEX_FIELD } from '../drawing/fields';
import { parsePoints } from '../drawing/geometry';
import { createSoftFill, createSoftStroke, FLUID, getGray } from '../drawing/paints';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Layer, ParametersOf, Scene } from '../drawing/scene';
import { BREATH_PERIOD_MS } from '../drawing/timing';
import {
  BODY_WALL_RADIUS,
  createDiaphragm,
  createKidney,
  createLiverVessels,
  createSpine,
  followBreath,
  LIVER,
} from './abdomen';
import { CONVEX_MARKER, createOrientationMarker } from './annotations';
import { createBackground, createBodyWall } from './tissue';

const EXCURSION = 12;
const DIAPHRAGM = '112,60 82,108 68,162 82,212 118,243 152,250';

/** The surface of the liver that faces the kidney, from its tip to its deep edge. */
const VISCERAL_SURFACE = {
  apposed: '290,84 290,84 266,111 228,126 194,153 178,190 176,222',
  separated: '268,68 268,68 246,94 210,115 182,146 175,190 176,222',
};
const FREE_FLUID =
  '178,186 178,186 170,146 200,96 236,54 266,50 282,78 304,108 304,108 272,113 232,127 196,156';

export function createUpperQuadrantScene({ hasFreeFluid }: ParametersOf<'upperQuadrant'>): Scene {
  const diaphragm = parsePoints(DIAPHRAGM);
  const surface = parsePoints(hasFreeFluid ? VISCERAL_SURFACE.separated : VISCERAL_SURFACE.apposed);
  const dome = parsePoints(hasFreeFluid ? '140,20 226,46' : '140,20 256,36');
  const liver = [...dome, ...surface, ...[...diaphragm].reverse()];
  const fluid: Layer = {
    name: 'freeFluid',
    curve: 'closedSpline',
    paints: createSoftFill(FLUID, 1.5),
    contours: followBreath([parsePoints(FREE_FLUID)], EXCURSION),
  };

  const layers: Layer[] = [
    createBackground(CONVEX_FIELD, 40, 22),
    {
      name: 'perirenalFat',
      curve: 'closedSpline',
      paints: [
        { stroke: getGray(56), strokeWidth: 36, strokeOpacity: 0.25 },
        ...createSoftFill(getGray(56), 9, 0.85),
      ],
      contours: [parsePoints('160,226 180,130 270,56 340,100 336,166 270,210 200,230')],
    },
    {
      name: 'psoas',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(62), 1.4, 0.6),
      contours: ['226,238 290,216 362,182', '262,238 318,220 372,198'].map(parsePoints),
    },
    ...createSpine(['150,262 266,253 384,224']),
    ...(hasFreeFluid ? [fluid] : []),
    {
      name: 'liver',
      curve: 'closedSpline',
      paints: createSoftFill(LIVER, 2),
      contours: followBreath([liver], EXCURSION),
    },
    createDiaphragm(diaphragm, EXCURSION),
    ...createLiverVessels([124, 150], EXCURSION),
    ...createKidney([250, 167], -27, EXCURSION),
    ...createBodyWall(CONVEX_FIELD, BODY_WALL_RADIUS),
  ];

  return {
    periodMs: BREATH_PERIOD_MS,
    stillPhase: 0,
    panels: [createFullPanel('convex', layers)],
    annotations: [createOrientationMarker(CONVEX_MARKER)],
    anchors: { liver: [176, 76], kidney: [262, 218], fluid: [270, 99] },
    thumbnailCrop: createCrop([222, 136], 230),
  };
}
