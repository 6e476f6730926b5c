import { CONVEX_FIELD } from '../drawing/fields';
import { parsePoints } from '../drawing/geometry';
import { createSoftFill, createSoftStroke, FLUID, getGray } from '../drawing/paints';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Layer, ParametersOf, Scene } from '../drawing/scene';
import { BREATH_PERIOD_MS } from '../drawing/timing';
import {
  BODY_WALL_RADIUS,
  createKidney,
  createLiverVessels,
  createSpine,
  followBreath,
  LIVER,
} from './abdomen';
import { createOrientationMarker } from './annotations';
import { createBackground, createBodyWall } from './tissue';

const EXCURSION = 12;
const DIAPHRAGM = '112,60 82,108 68,162 82,212 122,246 156,254';

/** The surface of the liver that faces the kidney, from its tip to its deep edge. */
const VISCERAL_SURFACE = {
  apposed: '312,84 312,84 280,106 232,124 192,152 168,190 164,226',
  separated: '274,66 274,66 248,88 208,110 178,143 164,186 164,226',
};
const FREE_FLUID =
  '164,200 164,200 164,150 200,96 250,44 296,36 330,100 330,100 290,112 236,130 194,160';

export function createUpperQuadrantScene({ hasFreeFluid }: ParametersOf<'upperQuadrant'>): Scene {
  const diaphragm = parsePoints(DIAPHRAGM);
  const surface = parsePoints(hasFreeFluid ? VISCERAL_SURFACE.separated : VISCERAL_SURFACE.apposed);
  const dome = parsePoints(hasFreeFluid ? '140,20 236,36' : '140,20 276,24');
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
      paints: createSoftFill(getGray(58), 9, 0.8),
      contours: [parsePoints('160,200 190,130 290,80 345,110 340,170 270,214 190,236')],
    },
    {
      name: 'psoas',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(62), 1.4, 0.6),
      contours: ['226,238 290,216 362,182', '262,238 318,220 372,198'].map(parsePoints),
    },
    ...createSpine(parsePoints('140,262 260,254 384,224'), 6),
    ...(hasFreeFluid ? [fluid] : []),
    {
      name: 'liver',
      curve: 'closedSpline',
      paints: createSoftFill(LIVER, 1.5),
      contours: followBreath([liver], EXCURSION),
    },
    {
      name: 'diaphragm',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(98), 5),
      contours: followBreath([diaphragm], EXCURSION),
    },
    ...createLiverVessels([124, 150], EXCURSION),
    ...createKidney([250, 167], -27, EXCURSION),
    ...createBodyWall(CONVEX_FIELD, BODY_WALL_RADIUS),
  ];

  return {
    periodMs: BREATH_PERIOD_MS,
    stillPhase: 0,
    panels: [createFullPanel('convex', layers)],
    annotations: [createOrientationMarker([132, 10])],
    anchors: { liver: [156, 80], kidney: [256, 222], fluid: [278, 94] },
    thumbnailCrop: createCrop([222, 136], 230),
  };
}
