import { CONVEX_FIELD } from '../drawing/fields';
import {
  createEllipse,
  createList,
  createRibbon,
  interpolatePoint,
  parsePoints,
  sampleContour,
  transformContour,
  translateContour,
} from '../drawing/geometry';
import {
  createDepthGradient,
  createSoftFill,
  createSoftStroke,
  FLUID,
  getGray,
} from '../drawing/paints';
import type { Contour, Layer, Point } from '../drawing/scene';
import { getInspiration } from '../drawing/timing';

export const BODY_WALL_RADIUS = 134;

export const LIVER = createDepthGradient(CONVEX_FIELD, [
  [BODY_WALL_RADIUS, getGray(49)],
  [CONVEX_FIELD.farRadius, getGray(39)],
]);

/** Returns the contours of organs that move `excursion` toward the feet on inspiration. */
export function followBreath(
  contours: readonly Contour[],
  excursion: number,
): (phase: number) => Contour[] {
  return (phase) => {
    const distance = excursion * getInspiration(phase);
    return contours.map((contour) => translateContour(contour, distance, -0.1 * distance));
  };
}

/** Returns a hepatic vein, which has no visible wall, and portal branches, which have bright ones. */
export function createLiverVessels([x, y]: Point, excursion: number): Layer[] {
  const hepaticVein = createRibbon(
    parsePoints('16,-26 4,-15 -8,-2 -17,12 -24,20'),
    [0.2, 1.6, 2.8, 3, 0.8],
  );
  const portalBranches = [
    createEllipse([34, -8], 7, 3.2, -25),
    createEllipse([16, -58], 3.5, 2, -10),
  ];
  const positionContours = (contours: Contour[]): Layer['contours'] =>
    followBreath(
      contours.map((contour) => translateContour(contour, x, y)),
      excursion,
    );
  return [
    {
      name: 'hepaticVein',
      curve: 'closedSpline',
      paints: [{ fill: getGray(12), stroke: getGray(12), strokeWidth: 3.5, strokeOpacity: 0.35 }],
      contours: positionContours([hepaticVein]),
    },
    {
      name: 'portalBranches',
      curve: 'closedSpline',
      paints: [{ fill: getGray(9), stroke: getGray(85), strokeWidth: 2.2, strokeOpacity: 0.8 }],
      contours: positionContours(portalBranches),
    },
  ];
}

export function createDiaphragm(contour: Contour, excursion: number): Layer {
  const brush = createDepthGradient(CONVEX_FIELD, [
    [BODY_WALL_RADIUS, getGray(80), 0.7],
    [240, getGray(100)],
  ]);
  return {
    name: 'diaphragm',
    curve: 'openSpline',
    paints: createSoftStroke(brush, 5.5),
    contours: followBreath([contour], excursion),
  };
}

const KIDNEY = '-74,2 -62,-23 -30,-35 10,-37 48,-30 72,-10 70,16 44,32 12,29 -14,30 -48,31 -68,20';
const RENAL_SINUS =
  '-44,3 -36,-7 -26,-5 -18,-14 -6,-8 4,-15 16,-8 28,-12 34,-3 45,2 34,11 20,11 8,21 -6,18 -18,11 -32,13';
const PYRAMID_CENTERS = '-48,-10 -28,-19 -5,-22 19,-21 42,-14 -42,19 36,19';

/** Returns the kidney in its long axis: bright capsule, dark cortex and pyramids, bright sinus. */
export function createKidney(center: Point, degrees: number, excursion: number): Layer[] {
  const positionContours = (contours: Contour[]): Layer['contours'] =>
    followBreath(
      contours.map((contour) =>
        translateContour(transformContour(contour, [0, 0], 1, degrees), ...center),
      ),
      excursion,
    );
  const pyramids = parsePoints(PYRAMID_CENTERS).map((point) =>
    createEllipse(point, 6, 4.5).filter((_, index) => index % 2 === 0),
  );
  return [
    {
      name: 'kidney',
      curve: 'closedSpline',
      paints: [
        { stroke: getGray(90), strokeWidth: 10, strokeOpacity: 0.3 },
        { fill: getGray(35), stroke: getGray(95), strokeWidth: 3, strokeOpacity: 0.7 },
      ],
      contours: positionContours([parsePoints(KIDNEY)]),
    },
    {
      name: 'renalPyramids',
      curve: 'closedSpline',
      paints: [{ fill: getGray(19), stroke: getGray(19), strokeWidth: 4, strokeOpacity: 0.45 }],
      contours: positionContours(pyramids),
    },
    {
      name: 'renalSinus',
      curve: 'closedSpline',
      paints: createSoftFill(getGray(84), 4, 0.85),
      contours: positionContours([parsePoints(RENAL_SINUS)]),
    },
  ];
}

const VERTEBRA_LENGTH = 46;

function createVertebrae(line: Contour): Contour[] {
  const length = sampleContour(line, 1)[0] - sampleContour(line, 0)[0];
  const vertebraCount = Math.round(length / VERTEBRA_LENGTH);
  return createList(vertebraCount, (index) =>
    [0.1, 0.5, 0.9].map((fraction): Point => {
      const [x, y] = sampleContour(line, (index + fraction) / vertebraCount);
      return [x, fraction === 0.5 ? y - 4 : y];
    }),
  );
}

/** Returns bright arches along `lines`, which run to the right, with the shadows that they cast. */
export function createSpine(lines: readonly string[]): Layer[] {
  const vertebrae = lines.map(parsePoints).flatMap(createVertebrae);
  const castShadow = (point: Point): Point => interpolatePoint(CONVEX_FIELD.origin, point, 1.3);
  const shadows = vertebrae.map((vertebra) => [...vertebra, ...vertebra.map(castShadow).reverse()]);
  return [
    {
      name: 'spineShadow',
      curve: 'polygon',
      paints: createSoftFill(FLUID, 5, 0.85),
      contours: shadows,
    },
    {
      name: 'spine',
      curve: 'openSpline',
      paints: [
        { stroke: getGray(80), strokeWidth: 14, strokeOpacity: 0.15 },
        ...createSoftStroke(getGray(96), 4.2, 0.85),
      ],
      contours: vertebrae,
    },
  ];
}
