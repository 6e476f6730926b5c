import { getPoint, interpolatePoint, translateContour } from '../drawing/geometry';
import { OUTLINE_PAINT } from '../drawing/paints';
import { createCrop, createFullPanel } from '../drawing/scene';
import type { Contour, Layer, ParametersOf, Point, Scene } from '../drawing/scene';
import { EARLY_DIASTOLE, END_SYSTOLE, getBeatPeriodMs, MID_SYSTOLE } from '../drawing/timing';
import { createArrows, createSectorAnnotations } from './annotations';
import { createApicalLayers, createPoseGetter, type GetPose } from './apicalImage';
import { createColorBox, createRegurgitantFlow } from './colorDoppler';

type ApicalParameters = ParametersOf<'apical'>;

function getMidpoint(contour: Contour, firstIndex: number, secondIndex: number): Point {
  return interpolatePoint(getPoint(contour, firstIndex), getPoint(contour, secondIndex), 0.5);
}

function getStillPhase({ pericardium, hasMitralRegurgitation }: ApicalParameters): number {
  if (pericardium === 'tamponade') return EARLY_DIASTOLE;
  return hasMitralRegurgitation ? MID_SYSTOLE : 0;
}

function createFindingAnnotations(parameters: ApicalParameters, getPose: GetPose): Layer[] {
  if (parameters.hasMitralRegurgitation) return createColorBox();
  if (parameters.pericardium === 'tamponade') {
    const freeWall = getPoint(getPose(EARLY_DIASTOLE).rightVentricle, 2);
    const shaft = [
      ...translateContour([freeWall], -42, -14),
      ...translateContour([freeWall], -14, -5),
    ];
    return [{ ...createArrows('collapseArrow', [shaft]), form: 'still' }];
  }
  if (parameters.pericardium === 'effusion' || parameters.rightVentricle === 'dilated') return [];
  return [
    {
      name: 'endSystolicOutline',
      curve: 'openSpline',
      paints: [OUTLINE_PAINT],
      contours: [getPose(END_SYSTOLE).leftVentricle],
      form: 'still',
    },
  ];
}

export function createApicalScene(parameters: ApicalParameters): Scene {
  const getPose = createPoseGetter(parameters);
  const layers = createApicalLayers(parameters, getPose);
  if (parameters.hasMitralRegurgitation) {
    layers.push(...createRegurgitantFlow((phase) => getPose(phase).leftVentricle));
  }
  const systole = getPose(END_SYSTOLE);
  const diastole = getPose(0);
  const isTamponade = parameters.pericardium === 'tamponade';
  return {
    periodMs: getBeatPeriodMs(parameters.heartRateBpm),
    stillPhase: getStillPhase(parameters),
    panels: [createFullPanel('sector', layers)],
    annotations: [...createSectorAnnotations(), ...createFindingAnnotations(parameters, getPose)],
    anchors: {
      // The label stays clear of the point where hyperdynamic walls meet.
      leftVentricle:
        parameters.leftVentricle === 'hyperdynamic'
          ? [226, 150]
          : [getMidpoint(systole.leftVentricle, 2, 6)[0], 118],
      rightVentricle: [getMidpoint(systole.rightVentricle, 1, 7)[0] + 2, 138],
      leftAtrium: getMidpoint(diastole.leftAtrium, 0, 3),
      rightAtrium: getMidpoint(diastole.rightAtrium, 0, 3),
      effusion: isTamponade ? [204, 58] : [154, 96],
    },
    thumbnailCrop: createCrop([200, 152], 310),
  };
}
