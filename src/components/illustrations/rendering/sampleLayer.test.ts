import { parsePoints, translateContour } from '../drawing/geometry';
import type { Layer } from '../drawing/scene';
import { getLayerFrame, interpolateKeyframes, sampleKeyframes } from './sampleLayer';

function formatContours(curve: Layer['curve'], ...contours: string[]) {
  return getLayerFrame({ name: 'shape', curve, paints: [], contours: contours.map(parsePoints) }, 0)
    .d;
}

const slidingLine: Layer = {
  name: 'line',
  curve: 'polyline',
  paints: [],
  contours: (phase) => [translateContour(parsePoints('0,0 0,10'), 100 * phase, 0)],
  getOpacity: (phase) => phase,
};

test('each contour of a polygon is closed separately', () => {
  expect(formatContours('polygon', '0,0 4,0 4,4', '9,9 8,9 8,8')).toBe(
    'M0 0 L4 0 4 4 ZM9 9 L8 9 8 8 Z',
  );
});

test('a closed spline passes smoothly through its points and back to the first', () => {
  expect(formatContours('closedSpline', '0,0 6,0 6,6 0,6')).toBe(
    'M0 0 C1 -1 5 -1 6 0 S7 5 6 6 S1 7 0 6 S-1 1 0 0 Z',
  );
});

test('a repeated point makes a corner in a spline', () => {
  expect(formatContours('openSpline', '0,0 6,0 6,0 6,6')).toBe(
    'M0 0 C0 0 6 0 6 0 S6 0 6 0 S6 6 6 6 ',
  );
});

test('a frame between two keyframes is interpolated', () => {
  expect(interpolateKeyframes(sampleKeyframes(slidingLine), 0.33)).toEqual({
    d: 'M33 0 L33 10 ',
    opacity: expect.closeTo(0.33),
  });
});

test('the last interval ends at phase 1, not back at phase 0', () => {
  expect(interpolateKeyframes(sampleKeyframes(slidingLine), 0.99).d).toBe('M99 0 L99 10 ');
});

test('cycleCount repeats a layer within the period', () => {
  const keyframes = sampleKeyframes({ ...slidingLine, cycleCount: 4 });
  expect(interpolateKeyframes(keyframes, 0.3).d).toBe('M20 0 L20 10 ');
});
