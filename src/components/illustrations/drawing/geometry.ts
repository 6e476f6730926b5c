import type { Contour, Point, Rect } from './scene';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Parses the format of the SVG `points` attribute: "x,y x,y". */
export function parsePoints(points: string): Point[] {
  return points.split(' ').map((pair) => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });
}

export function getPoint(contour: Contour, index: number): Point {
  const point = contour[index];
  if (!point) throw new RangeError(`No point at index ${index} of ${contour.length}`);
  return point;
}

export function createList<Item>(count: number, createItem: (index: number) => Item): Item[] {
  const items: Item[] = [];
  for (let index = 0; index < count; index++) items.push(createItem(index));
  return items;
}

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function interpolateContour(start: Contour, end: Contour, fraction: number): Point[] {
  return start.map((point, index) => interpolatePoint(point, getPoint(end, index), fraction));
}

/** Returns the point at `fraction` (0 to 1) of the segments of `contour`. */
export function sampleContour(contour: Contour, fraction: number): Point {
  const position = fraction * (contour.length - 1);
  const index = Math.min(Math.floor(position), contour.length - 2);
  return interpolatePoint(getPoint(contour, index), getPoint(contour, index + 1), position - index);
}

export function translateContour(contour: Contour, deltaX: number, deltaY: number): Point[] {
  return contour.map((point) => [point[0] + deltaX, point[1] + deltaY]);
}

/** Scales `contour` and rotates it clockwise on screen, both about `origin`. */
export function transformContour(
  contour: Contour,
  origin: Point,
  scale: number,
  degrees = 0,
): Point[] {
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE) * scale;
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE) * scale;
  return contour.map((point) => {
    const x = point[0] - origin[0];
    const y = point[1] - origin[1];
    return [origin[0] + x * cosine - y * sine, origin[1] + x * sine + y * cosine];
  });
}

/** Moves each point along its normal: outward for a contour that runs clockwise on screen. */
export function offsetContour(contour: Contour, distance: number | readonly number[]): Point[] {
  return contour.map((point, index) => {
    const previous = contour[index - 1] ?? point;
    const next = contour[index + 1] ?? point;
    const tangentX = next[0] - previous[0];
    const tangentY = next[1] - previous[1];
    const offset = typeof distance === 'number' ? distance : (distance[index] ?? 0);
    const scale = offset / (Math.hypot(tangentX, tangentY) || 1);
    return [point[0] + tangentY * scale, point[1] - tangentX * scale];
  });
}

/** Returns the outline of a band with `halfWidths` on both sides of `centerline`. */
export function createRibbon(centerline: Contour, halfWidths: readonly number[]): Point[] {
  const negated = halfWidths.map((halfWidth) => -halfWidth);
  return offsetContour(centerline, halfWidths).concat(offsetContour(centerline, negated).reverse());
}

/** Returns the control points of an ellipse for a closed spline. */
export function createEllipse(
  center: Point,
  radiusX: number,
  radiusY: number,
  degrees = 0,
): Point[] {
  const points = createList<Point>(10, (index) => {
    const angle = (index / 10) * 2 * Math.PI;
    return [center[0] + radiusX * Math.cos(angle), center[1] + radiusY * Math.sin(angle)];
  });
  return degrees === 0 ? points : transformContour(points, center, 1, degrees);
}

export function createRectangle({ x, y, width, height }: Rect): Point[] {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

/** Returns a horizontal segment of `length` centered on `center`. */
export function createDash(center: Point, length: number): Point[] {
  return [
    [center[0] - length / 2, center[1]],
    [center[0] + length / 2, center[1]],
  ];
}
