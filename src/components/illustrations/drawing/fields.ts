import { createList, interpolateNumber, RADIANS_PER_DEGREE } from './geometry';
import type { Point, Rect } from './scene';

/** The field of view of a probe whose beams diverge from `origin`. */
export interface FanField {
  origin: Point;
  nearRadius: number;
  farRadius: number;
  halfAngleDegrees: number;
}

export const SECTOR_FIELD: FanField = {
  origin: [200, -6],
  nearRadius: 13,
  farRadius: 301,
  halfAngleDegrees: 41,
};

export const CONVEX_FIELD: FanField = {
  origin: [200, -84],
  nearRadius: 103,
  farRadius: 379,
  halfAngleDegrees: 31,
};

/** Just beyond the convex field, for shapes that must reach the bottom of the image. */
export const CONVEX_BOTTOM_RADIUS = CONVEX_FIELD.farRadius + 6;

export const LINEAR_FIELD: Rect = { x: 100, y: 12, width: 200, height: 280 };

/** Returns the point at `radius` on the beam `degrees` to the right of the center line. */
export function getBeamPoint(field: FanField, degrees: number, radius: number): Point {
  const angle = degrees * RADIANS_PER_DEGREE;
  return [field.origin[0] + radius * Math.sin(angle), field.origin[1] + radius * Math.cos(angle)];
}

export function createArc(
  field: FanField,
  startDegrees: number,
  endDegrees: number,
  radius: number,
  pointCount = 7,
): Point[] {
  return createList(pointCount, (index) =>
    getBeamPoint(
      field,
      interpolateNumber(startDegrees, endDegrees, index / (pointCount - 1)),
      radius,
    ),
  );
}

/** Returns the polygon between two beams and two radii. */
export function createWedge(
  field: FanField,
  [startDegrees, endDegrees]: readonly [number, number],
  [nearRadius, farRadius]: readonly [number, number],
  pointCount = 9,
): Point[] {
  return [
    ...createArc(field, startDegrees, endDegrees, nearRadius, pointCount),
    ...createArc(field, endDegrees, startDegrees, farRadius, pointCount),
  ];
}
