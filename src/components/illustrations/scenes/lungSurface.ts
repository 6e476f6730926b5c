import { CONVEX_FIELD, createArc, getBeamPoint } from '../drawing/fields';
import { createEllipse, createList, interpolateNumber } from '../drawing/geometry';
import { createDepthGradient, createSoftFill, createSoftStroke, getGray } from '../drawing/paints';
import { createRandom } from '../drawing/random';
import type { Contour, Layer, ParametersOf } from '../drawing/scene';
import { createTimingCurve, getInspiration } from '../drawing/timing';

export const PLEURA_RADIUS = 168;
export const BEATS_PER_BREATH = 5;

/** Positions on the surface run from -1 at the upper rib's shadow to 1 at the lower one's. */
export interface LungSurface extends Pick<ParametersOf<'lung'>, 'pleuralMotion' | 'pleura'> {
  /** Half the angle between the two rib shadows. */
  windowDegrees: number;
}

/** A position that a rib shadow covers. */
const HIDDEN_POSITION = -1.3;

const getPulse = createTimingCurve('0,0 0.15,1 0.35,0 1,0');

/** Returns the position up to which the lung touches the chest wall. */
export function getLungPoint(phase: number): number {
  return interpolateNumber(-0.75, 0.65, getInspiration(phase));
}

function getDisplacement({ pleuralMotion, pleura }: LungSurface, phase: number): number {
  switch (pleuralMotion) {
    case 'sliding':
      return (getInspiration(phase) - 0.5) * (pleura === 'irregular' ? 0.16 : 0.36);
    case 'lungPoint':
      return getLungPoint(phase) - 1;
    case 'lungPulse':
      return getPulse(phase) * 0.08;
    case 'none':
      return 0;
  }
}

/** Returns the timing and contours of a layer that is attached to the lung surface. */
export function followLung(
  surface: LungSurface,
  drawContours: (displacement: number) => Contour[],
): Pick<Layer, 'contours' | 'cycleCount'> {
  if (surface.pleuralMotion === 'none') return { contours: drawContours(0) };
  return {
    contours: (phase) => drawContours(getDisplacement(surface, phase)),
    cycleCount: surface.pleuralMotion === 'lungPulse' ? BEATS_PER_BREATH : 1,
  };
}

/** Returns the bright beads and short tails whose movement along the pleura is seen as sliding. */
export function createShimmer(surface: LungSurface): Layer[] {
  if (surface.pleuralMotion === 'none') return [];
  const getRandom = createRandom(2);
  const beads = createList(9, (index) => ({
    position: -1.1 + index * 0.26 + getRandom(-0.08, 0.08),
    tailLength: getRandom(5, 26),
  }));
  const getDegrees = (position: number): number =>
    Math.max(HIDDEN_POSITION, position) * surface.windowDegrees;
  const tail = createDepthGradient(CONVEX_FIELD, [
    [PLEURA_RADIUS + 2, getGray(100)],
    [PLEURA_RADIUS + 7, getGray(95), 0.55],
    [PLEURA_RADIUS + 30, getGray(70), 0],
  ]);
  return [
    {
      name: 'visceralPleura',
      curve: 'openSpline',
      paints: [{ stroke: tail, strokeWidth: 12, strokeOpacity: 0.35 }],
      ...followLung(surface, (displacement) => [
        createArc(
          CONVEX_FIELD,
          getDegrees(HIDDEN_POSITION),
          getDegrees(displacement + (surface.pleuralMotion === 'lungPoint' ? 0.9 : 1.2)),
          PLEURA_RADIUS + 5,
          4,
        ),
      ]),
    },
    {
      name: 'shimmer',
      curve: 'polyline',
      paints: [{ stroke: tail, strokeWidth: 4.2 }],
      ...followLung(surface, (displacement) =>
        beads.map(({ position, tailLength }) =>
          [0, tailLength].map((depth) =>
            getBeamPoint(CONVEX_FIELD, getDegrees(position + displacement), PLEURA_RADIUS + depth),
          ),
        ),
      ),
    },
  ];
}

function createIrregularPleura(surface: LungSurface, consolidations: readonly number[]): Layer[] {
  const { windowDegrees } = surface;
  const getRandom = createRandom(3);
  const getDip = (position: number): number =>
    Math.max(0, ...consolidations.map((center) => 1 - ((position - center) / 0.2) ** 2));
  const fragments = createList(9, (index) =>
    createList(3, (pointIndex) => {
      const position = -1.08 + index * 0.25 + pointIndex * 0.07;
      return { position, radius: PLEURA_RADIUS + getDip(position) * 12 + getRandom(-2.5, 2.5) };
    }),
  );
  return [
    {
      name: 'subpleuralConsolidations',
      curve: 'closedSpline',
      paints: createSoftFill(getGray(20), 2),
      ...followLung(surface, (displacement) =>
        consolidations.map((position) => {
          const degrees = (position + displacement) * windowDegrees;
          return createEllipse(
            getBeamPoint(CONVEX_FIELD, degrees, PLEURA_RADIUS + 3),
            windowDegrees * 0.5,
            6.5,
            -degrees,
          );
        }),
      ),
    },
    {
      name: 'pleura',
      curve: 'polyline',
      paints: createSoftStroke(getGray(100), 5.6),
      ...followLung(surface, (displacement) =>
        fragments.map((fragment) =>
          fragment.map(({ position, radius }) =>
            getBeamPoint(CONVEX_FIELD, (position + displacement) * windowDegrees, radius),
          ),
        ),
      ),
    },
  ];
}

/** `consolidations` are the positions of the small consolidations of an irregular pleura. */
export function createPleura(surface: LungSurface, consolidations: readonly number[]): Layer[] {
  if (surface.pleura === 'irregular') return createIrregularPleura(surface, consolidations);
  const edgeDegrees = surface.windowDegrees + 1;
  return [
    {
      name: 'pleura',
      curve: 'openSpline',
      paints: [
        { stroke: getGray(90), strokeWidth: 11, strokeOpacity: 0.14 },
        { stroke: getGray(100), strokeWidth: 6.5, strokeOpacity: 0.35 },
        { stroke: getGray(100), strokeWidth: 4.2 },
      ],
      contours: [createArc(CONVEX_FIELD, -edgeDegrees, edgeDegrees, PLEURA_RADIUS)],
    },
  ];
}
