import type { Contour, Curve } from '../drawing/scene';

/** Contours as one flat list, which is cheap to interpolate and to copy to the UI thread. */
export function flattenContours(contours: readonly Contour[]): number[] {
  const coordinates: number[] = [];
  for (const contour of contours) {
    for (const point of contour) coordinates.push(point[0], point[1]);
  }
  return coordinates;
}

function formatPair(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10} `;
}

function formatLines(values: readonly number[]): string {
  'worklet';
  let path = 'M';
  for (let index = 0; index < values.length; index += 2) {
    path += (index === 2 ? 'L' : '') + formatPair(values[index] ?? 0, values[index + 1] ?? 0);
  }
  return path;
}

/** Converts a Catmull-Rom spline to Bézier segments. */
function formatSpline(values: readonly number[], isClosed: boolean): string {
  'worklet';
  const first = values.slice(0, 2);
  const last = values.slice(-2);
  // Each point needs both of its neighbors for its tangent.
  const padded = isClosed ? last.concat(values, values.slice(0, 4)) : first.concat(values, last);
  let path = '';
  for (let index = 2; index < padded.length - 2; index += 2) {
    const x = padded[index] ?? 0;
    const y = padded[index + 1] ?? 0;
    const previousX = padded[index - 2] ?? 0;
    const previousY = padded[index - 1] ?? 0;
    const nextX = padded[index + 2] ?? 0;
    const nextY = padded[index + 3] ?? 0;
    const isCorner = (x === previousX && y === previousY) || (x === nextX && y === nextY);
    const handleX = isCorner ? 0 : (nextX - previousX) / 6;
    const handleY = isCorner ? 0 : (nextY - previousY) / 6;
    if (index === 2) path = `M${formatPair(x, y)}C${formatPair(x + handleX, y + handleY)}`;
    else path += (index > 4 ? 'S' : '') + formatPair(x - handleX, y - handleY) + formatPair(x, y);
  }
  return path;
}

/** Returns SVG path data. `pointCounts` splits `coordinates` into contours. */
export function formatPath(
  curve: Curve,
  coordinates: readonly number[],
  pointCounts: readonly number[],
): string {
  'worklet';
  const isClosed = curve === 'closedSpline' || curve === 'polygon';
  const isSpline = curve === 'closedSpline' || curve === 'openSpline';
  let path = '';
  let start = 0;
  for (const pointCount of pointCounts) {
    const values = coordinates.slice(start, start + pointCount * 2);
    path += isSpline ? formatSpline(values, isClosed) : formatLines(values);
    if (isClosed) path += 'Z';
    start += pointCount * 2;
  }
  return path;
}
