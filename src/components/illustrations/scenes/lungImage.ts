import { CONVEX_FIELD, createArc, createWedge, getBeamPoint } from '../drawing/fields';
import { createEllipse, createList, interpolate } from '../drawing/geometry';
import { createDepthGradient, createSoftFill, createSoftStroke, getGray } from '../drawing/paints';
import { createRandom } from '../drawing/random';
import type { Contour, Layer, ParametersOf } from '../drawing/scene';
import { createTimingCurve, getInspiration } from '../drawing/timing';
import { createBackground, createBodyWall } from './tissue';

type Parameters = ParametersOf<'lung'>;

export const PLEURA_RADIUS = 168;
export const BEATS_PER_BREATH = 5;
const SKIN_TO_PLEURA = PLEURA_RADIUS - CONVEX_FIELD.nearRadius;
const BOTTOM_RADIUS = CONVEX_FIELD.farRadius + 6;

/** A-lines are reverberations, so they repeat the distance from the skin to the pleura. */
export const A_LINE_RADII = [1, 2, 3].map((order) => PLEURA_RADIUS + order * SKIN_TO_PLEURA);

/** A B-line's position and half-width, as fractions of half the intercostal space. */
export type BLine = readonly [position: number, halfWidth: number];

export interface LungImage extends Pick<Parameters, 'pleuralMotion' | 'pleura'> {
  bLines: readonly BLine[];
  /** The range of positions that shows A-lines, if any. */
  aLineSpan?: readonly [number, number];
  /** Half the angle between the two rib shadows. */
  windowDegrees: number;
  seed: number;
}

export const getPulse = createTimingCurve('0,0 0.15,1 0.45,0 1,0');

/** Returns the position, from -1 to 1, up to which the lung touches the chest wall. */
export function getLungPoint(phase: number): number {
  return interpolate(-0.75, 0.65, getInspiration(phase));
}

/** Returns how far the lung surface has moved, as a fraction of half the intercostal space. */
function getDisplacement({ pleuralMotion, pleura }: LungImage, phase: number): number {
  switch (pleuralMotion) {
    case 'sliding':
      return (getInspiration(phase) - 0.5) * (pleura === 'irregular' ? 0.16 : 0.34);
    case 'lungPoint':
      return getLungPoint(phase) - 1;
    case 'lungPulse':
      return getPulse(phase) * 0.07;
    case 'none':
      return 0;
  }
}

/** Returns the timing and contours of a layer that is attached to the lung surface. */
function followLung(
  image: LungImage,
  draw: (displacement: number) => Contour[],
): Pick<Layer, 'contours' | 'cycleCount'> {
  if (image.pleuralMotion === 'none') return { contours: draw(0) };
  return {
    contours: (phase) => draw(getDisplacement(image, phase)),
    cycleCount: image.pleuralMotion === 'lungPulse' ? BEATS_PER_BREATH : 1,
  };
}

function createALines({ aLineSpan, windowDegrees }: LungImage): Layer[] {
  if (!aLineSpan) return [];
  const [start, end] = aLineSpan;
  const brush = createDepthGradient(CONVEX_FIELD, [
    [PLEURA_RADIUS, getGray(100)],
    [CONVEX_FIELD.farRadius, getGray(42)],
  ]);
  const createArcs = (radii: number[], inset: number): Contour[] =>
    radii.map((radius) =>
      createArc(
        CONVEX_FIELD,
        interpolate(start, end, inset) * windowDegrees,
        interpolate(end, start, inset) * windowDegrees,
        radius,
        5,
      ),
    );
  return [
    {
      name: 'reverberationHaze',
      curve: 'openSpline',
      paints: [
        { stroke: brush, strokeWidth: 11, strokeOpacity: 0.14 },
        { stroke: brush, strokeWidth: 3, strokeOpacity: 0.2 },
      ],
      contours: createArcs(
        [...A_LINE_RADII, ...A_LINE_RADII.map((radius) => radius - SKIN_TO_PLEURA * 0.62)],
        0.04,
      ),
    },
    {
      name: 'aLines',
      curve: 'openSpline',
      paints: createSoftStroke(brush, 3.2),
      contours: createArcs(A_LINE_RADII, 0.13),
    },
  ];
}

function createBLines(image: LungImage): Layer[] {
  const { bLines, windowDegrees } = image;
  if (bLines.length === 0) return [];
  const brush = createDepthGradient(CONVEX_FIELD, [
    [PLEURA_RADIUS, getGray(100)],
    [PLEURA_RADIUS + 50, getGray(88)],
    [CONVEX_FIELD.farRadius, getGray(66)],
  ]);
  const drawRays =
    (scale: number, margin: number) =>
    (displacement: number): Contour[] =>
      bLines.map(([position, halfWidth]) => {
        const degrees = (position + displacement) * windowDegrees;
        const spread = (halfWidth * scale + margin) * windowDegrees;
        return [
          getBeamPoint(CONVEX_FIELD, degrees - spread * 0.6, PLEURA_RADIUS),
          getBeamPoint(CONVEX_FIELD, degrees + spread * 0.6, PLEURA_RADIUS),
          getBeamPoint(CONVEX_FIELD, degrees + spread, BOTTOM_RADIUS),
          getBeamPoint(CONVEX_FIELD, degrees - spread, BOTTOM_RADIUS),
        ];
      });
  const paint = { fill: brush, stroke: brush, strokeWidth: 2.5 };
  return [
    {
      name: 'bLineGlow',
      curve: 'polygon',
      paints: [{ ...paint, fillOpacity: 0.2, strokeOpacity: 0.08 }],
      ...followLung(image, drawRays(1, 0.045)),
    },
    {
      name: 'bLines',
      curve: 'polygon',
      paints: [{ ...paint, fillOpacity: 0.7, strokeOpacity: 0.3 }],
      ...followLung(image, drawRays(0.8, 0)),
    },
  ];
}

/** Returns the bright beads and short tails whose movement along the pleura is seen as sliding. */
function createShimmer(image: LungImage): Layer[] {
  const { pleuralMotion, windowDegrees, seed } = image;
  if (pleuralMotion === 'none') return [];
  const getRandom = createRandom(seed);
  const beads = createList(9, (index) => ({
    position: -1.1 + index * 0.26 + getRandom(-0.07, 0.07),
    tailLength: getRandom(7, 24),
  }));
  // Beads that leave the intercostal space wait in a rib shadow.
  const getDegrees = (position: number): number => Math.max(-1.3, position) * windowDegrees;
  const tail = createDepthGradient(CONVEX_FIELD, [
    [PLEURA_RADIUS, getGray(100)],
    [PLEURA_RADIUS + 5, getGray(95), 0.6],
    [PLEURA_RADIUS + 26, getGray(70), 0],
  ]);
  return [
    {
      name: 'shimmer',
      curve: 'polyline',
      paints: [{ stroke: tail, strokeWidth: 4 }],
      ...followLung(image, (displacement) =>
        beads.map(({ position, tailLength }) => {
          const degrees = getDegrees(position + displacement);
          return [
            getBeamPoint(CONVEX_FIELD, degrees, PLEURA_RADIUS),
            getBeamPoint(CONVEX_FIELD, degrees, PLEURA_RADIUS + tailLength),
          ];
        }),
      ),
    },
  ];
}

function createPleura(image: LungImage): Layer[] {
  const { pleura, windowDegrees, seed } = image;
  if (pleura === 'smooth') {
    const line = createArc(CONVEX_FIELD, -windowDegrees - 1, windowDegrees + 1, PLEURA_RADIUS);
    return [
      {
        name: 'pleura',
        curve: 'openSpline',
        paints: [
          { stroke: getGray(90), strokeWidth: 12, strokeOpacity: 0.14 },
          ...createSoftStroke(getGray(100), 3.4),
        ],
        contours: [line],
      },
    ];
  }
  const getRandom = createRandom(seed);
  const consolidations = seed % 2 === 0 ? [-0.5, 0.3] : [-0.15, 0.6];
  const fragments = createList(9, (index) =>
    createList(3, (pointIndex) => {
      const position = -1.08 + index * 0.25 + pointIndex * 0.07;
      const dip = Math.max(
        ...consolidations.map((center) => 1 - Math.abs(position - center) / 0.24),
        0,
      );
      return { position, radius: PLEURA_RADIUS + dip * 15 + getRandom(-2.5, 2.5) };
    }),
  );
  return [
    {
      name: 'subpleuralConsolidations',
      curve: 'closedSpline',
      paints: createSoftFill(getGray(17), 2),
      ...followLung(image, (displacement) =>
        consolidations.map((position) => {
          const degrees = (position + displacement) * windowDegrees;
          return createEllipse(
            getBeamPoint(CONVEX_FIELD, degrees, PLEURA_RADIUS + 3),
            windowDegrees * 0.5,
            7,
            -degrees,
          );
        }),
      ),
    },
    {
      name: 'pleura',
      curve: 'polyline',
      paints: createSoftStroke(getGray(100), 4.6),
      ...followLung(image, (displacement) =>
        fragments.map((fragment) =>
          fragment.map(({ position, radius }) =>
            getBeamPoint(CONVEX_FIELD, (position + displacement) * windowDegrees, radius),
          ),
        ),
      ),
    },
  ];
}

function createRibs({ windowDegrees }: LungImage): Layer[] {
  const ribDegrees = 13.5;
  const getRibPoint = (side: number, fraction: number, radius: number): readonly [number, number] =>
    getBeamPoint(CONVEX_FIELD, side * (windowDegrees + fraction * ribDegrees), radius);
  const surfaces = [-1, 1].map((side) =>
    createList(9, (index) => {
      const angle = (index / 8) * Math.PI;
      return getRibPoint(
        side,
        (1 - Math.cos(angle)) / 2,
        PLEURA_RADIUS - 12 - 11 * Math.sin(angle),
      );
    }),
  );
  const shadows = surfaces.map((surface, index) => {
    const side = index * 2 - 1;
    return [...surface, getRibPoint(side, 1, BOTTOM_RADIUS), getRibPoint(side, 0, BOTTOM_RADIUS)];
  });
  return [
    {
      name: 'ribShadows',
      curve: 'polygon',
      paints: [
        { stroke: getGray(4), strokeWidth: 13, strokeOpacity: 0.25 },
        ...createSoftFill(getGray(5), 3.5),
      ],
      contours: shadows,
    },
    {
      name: 'ribs',
      curve: 'openSpline',
      paints: createSoftStroke(getGray(95), 3.2),
      contours: surfaces.map((surface) => surface.slice(1, -1)),
    },
  ];
}

/** Returns the view between two ribs with a convex probe. */
export function createLungLayers(image: LungImage): Layer[] {
  const { windowDegrees } = image;
  const haze = createDepthGradient(CONVEX_FIELD, [
    [PLEURA_RADIUS, getGray(46)],
    [PLEURA_RADIUS + 30, getGray(31)],
    [CONVEX_FIELD.farRadius, getGray(13)],
  ]);
  return [
    createBackground(CONVEX_FIELD, 14, 5),
    ...createBodyWall(CONVEX_FIELD, PLEURA_RADIUS),
    {
      name: 'lung',
      curve: 'polygon',
      paints: [{ fill: haze }],
      contours: [
        createWedge(CONVEX_FIELD, [-windowDegrees, windowDegrees], [PLEURA_RADIUS, BOTTOM_RADIUS]),
      ],
    },
    ...createALines(image),
    ...createBLines(image),
    ...(image.bLines.length === 0 ? createShimmer(image) : []),
    ...createPleura(image),
    ...createRibs(image),
  ];
}
