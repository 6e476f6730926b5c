import {
  CONVEX_BOTTOM_RADIUS,
  CONVEX_FIELD,
  createArc,
  createWedge,
  getBeamPoint,
} from '../drawing/fields';
import { createList, interpolateNumber } from '../drawing/geometry';
import { createDepthGradient, createSoftFill, createSoftStroke, getGray } from '../drawing/paints';
import type { Contour, Layer, Point } from '../drawing/scene';
import {
  createPleura,
  createShimmer,
  followLung,
  PLEURA_RADIUS,
  type LungSurface,
} from './lungSurface';
import { createBackground, createBodyWall } from './tissue';

const SKIN_TO_PLEURA = PLEURA_RADIUS - CONVEX_FIELD.nearRadius;
/** On an irregular pleura, each B-line above this half-width arises from a small consolidation. */
const WIDE_B_LINE = 0.08;

/** A-lines are reverberations, so they repeat the distance from the skin to the pleura. */
export const A_LINE_RADII = [1, 2, 3].map((order) => PLEURA_RADIUS + order * SKIN_TO_PLEURA);

type BLine = readonly [position: number, halfWidth: number];

export interface LungImage extends LungSurface {
  bLines: readonly BLine[];
  /** The range of positions that shows A-lines, if any. */
  aLineSpan?: readonly [number, number];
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
        interpolateNumber(start, end, inset) * windowDegrees,
        interpolateNumber(end, start, inset) * windowDegrees,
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
    [PLEURA_RADIUS + 50, getGray(94)],
    [CONVEX_FIELD.farRadius, getGray(70)],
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
          getBeamPoint(CONVEX_FIELD, degrees + spread, CONVEX_BOTTOM_RADIUS),
          getBeamPoint(CONVEX_FIELD, degrees - spread, CONVEX_BOTTOM_RADIUS),
        ];
      });
  return [
    {
      name: 'bLineGlow',
      curve: 'polygon',
      paints: [
        { fill: brush, fillOpacity: 0.16, stroke: brush, strokeWidth: 5, strokeOpacity: 0.07 },
      ],
      ...followLung(image, drawRays(1.2, 0.035)),
    },
    {
      name: 'bLines',
      curve: 'polygon',
      paints: [
        { stroke: brush, strokeWidth: 5, strokeOpacity: 0.18 },
        { fill: brush, fillOpacity: 0.72, stroke: brush, strokeWidth: 2, strokeOpacity: 0.3 },
      ],
      ...followLung(image, drawRays(0.75, 0)),
    },
  ];
}

function createRibs({ windowDegrees }: LungImage): Layer[] {
  const ribDegrees = 13.5;
  const getRibPoint = (side: number, fraction: number, radius: number): Point =>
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
    return [
      ...surface,
      getRibPoint(side, 1, CONVEX_BOTTOM_RADIUS),
      getRibPoint(side, 0, CONVEX_BOTTOM_RADIUS),
    ];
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
    [PLEURA_RADIUS, getGray(40)],
    [PLEURA_RADIUS + 30, getGray(29)],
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
        createWedge(
          CONVEX_FIELD,
          [-windowDegrees, windowDegrees],
          [PLEURA_RADIUS, CONVEX_BOTTOM_RADIUS],
        ),
      ],
    },
    ...createALines(image),
    ...createBLines(image),
    ...(image.bLines.length === 0 ? createShimmer(image) : []),
    ...createPleura(
      image,
      image.bLines.filter(([, halfWidth]) => halfWidth > WIDE_B_LINE).map(([position]) => position),
    ),
    ...createRibs(image),
  ];
}
