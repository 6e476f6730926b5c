import { CONVEX_FIELD } from '../drawing/fields';
import { parsePoints, translateContour } from '../drawing/geometry';
import { getGray } from '../drawing/paints';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Layer, ParametersOf, Scene } from '../drawing/scene';
import { BREATH_PERIOD_MS } from '../drawing/timing';
import {
  BODY_WALL_RADIUS,
  createDiaphragm,
  createLiverVessels,
  createSpine,
  followBreath,
  LIVER,
} from './abdomen';
import { CONVEX_MARKER, createArrows, createOrientationMarker } from './annotations';
import {
  createCompressedLung,
  createConsolidation,
  createLungCurtain,
  createParietalPleura,
  createSepta,
} from './thoraxContents';
import { createBackground, createBodyWall } from './tissue';

type LungBaseParameters = ParametersOf<'lungBase'>;

/** From its insertion on the chest wall, over the dome, to the spine. */
const DIAPHRAGM = '272,38 238,76 212,122 204,172 218,218 248,250';
const ABDOMEN = '330,256 420,230 330,40';
const THORAX = '0,250 100,30 280,30 280,256 130,268';
const THORACIC_SPINE = '14,238 120,258 240,259';
const ABDOMINAL_SPINE = '240,259 316,250 390,230';
const AIR_MOVEMENT = ['150,104 180,79', '146,176 182,164'];

/** The shift of the diaphragm toward the feet, and its excursion. Lost lung volume raises it. */
const DIAPHRAGM_MOTIONS: Record<LungBaseParameters['lung'], { shiftX: number; excursion: number }> =
  {
    aerated: { shiftX: -10, excursion: 14 },
    compressed: { shiftX: 0, excursion: 10 },
    dynamicBronchogram: { shiftX: 0, excursion: 8 },
    staticBronchogram: { shiftX: -26, excursion: 2 },
  };

function createThorax({ effusion, lung }: LungBaseParameters): Layer[] {
  const isSeptated = effusion === 'septated';
  const pleuralSpace: Layer = {
    name: 'pleuralSpace',
    curve: 'polygon',
    paints: [{ fill: getGray(isSeptated ? 12 : 8) }],
    contours: [parsePoints(THORAX)],
  };
  switch (lung) {
    case 'aerated':
      return [pleuralSpace];
    case 'compressed':
      return [
        pleuralSpace,
        ...(isSeptated ? createSepta() : []),
        ...createCompressedLung(isSeptated ? 0.15 : 1),
      ];
    case 'dynamicBronchogram':
    case 'staticBronchogram':
      return [pleuralSpace, ...createConsolidation(lung === 'dynamicBronchogram')];
  }
}

export function createLungBaseScene(parameters: LungBaseParameters): Scene {
  const { effusion, lung } = parameters;
  const { shiftX, excursion } = DIAPHRAGM_MOTIONS[lung];
  const diaphragm = translateContour(parsePoints(DIAPHRAGM), shiftX, 0);

  // Fluid and airless lung carry sound to the spine above the diaphragm. Aerated lung does not.
  const isNormal = effusion === 'none' && lung === 'aerated';

  const layers: Layer[] = [
    createBackground(CONVEX_FIELD, 44, 24),
    ...(isNormal ? [] : createThorax(parameters)),
    {
      name: 'liver',
      curve: 'closedSpline',
      paints: [{ fill: LIVER }],
      contours: followBreath([[...diaphragm, ...parsePoints(ABDOMEN)]], excursion),
    },
    ...createLiverVessels([268, 166], excursion),
    createDiaphragm(diaphragm, excursion),
    ...createSpine(isNormal ? [ABDOMINAL_SPINE] : [THORACIC_SPINE, ABDOMINAL_SPINE]),
    ...createBodyWall(CONVEX_FIELD, BODY_WALL_RADIUS),
  ];
  if (lung === 'aerated') {
    layers.push(...(effusion === 'none' ? createLungCurtain(2, 17) : createLungCurtain(-5, 1)));
  } else {
    layers.push(createParietalPleura());
  }

  const annotations = [createOrientationMarker(CONVEX_MARKER)];
  if (lung === 'dynamicBronchogram') {
    annotations.push({
      ...createArrows('airMovement', AIR_MOVEMENT.map(parsePoints)),
      form: 'still',
    });
  }

  return {
    periodMs: BREATH_PERIOD_MS,
    stillPhase: 0,
    panels: [createFullPanel('convex', layers)],
    annotations,
    anchors: {
      lung: lung === 'aerated' ? [124, 112] : [70, 188],
      liver: [312, 208],
      effusion: effusion === 'small' ? [216, 66] : [166, 70],
      spine: [306, 268],
    },
    thumbnailCrop: createCrop([180, 140], 250),
  };
}
