import {
  findLayers,
  getBounds,
  getLayerContours,
  getParameters,
  measureDistance,
  PHASES,
} from '../../../../test/support/sceneGeometry';
import { content } from '../../../../test/support/shippedContent';
import { CONVEX_FIELD } from '../drawing/fields';
import { isMoving } from '../drawing/scene';
import { END_INSPIRATION } from '../drawing/timing';
import { getContours } from '../rendering/sampleLayer';
import { createScene } from './createScene';
import { PLEURA_RADIUS } from './lungSurface';

const B_LINE_IDS = content.illustrations
  .filter(({ scene }) => scene.type === 'lung' && scene.bLines !== 'none')
  .map(({ id }) => id);

function getRadius(point) {
  return measureDistance(CONVEX_FIELD.origin, point);
}

function listBLineRadii(illustrationId: string) {
  return findLayers(illustrationId, 'bLines')
    .flatMap((layer) => PHASES.flatMap((phase) => getContours(layer, phase)))
    .map((bLine) => bLine.map(getRadius));
}

describe('anterior lung', () => {
  test.each(B_LINE_IDS)('every B-line of %s starts at the pleura', (id) => {
    const startRadii = listBLineRadii(id).map((radii) => Math.round(Math.min(...radii)));
    expect(new Set(startRadii)).toEqual(new Set([PLEURA_RADIUS]));
  });

  test.each(B_LINE_IDS)('every B-line of %s reaches the bottom', (id) => {
    const reachesBottom = listBLineRadii(id).map(
      (radii) => Math.max(...radii) >= CONVEX_FIELD.farRadius,
    );
    expect(new Set(reachesBottom)).toEqual(new Set([true]));
  });

  test.each([
    ['lung_b_lines_focal', [true]],
    ['lung_b_lines_diffuse', [true, true]],
    ['lung_b_lines_patchy', [true, true]],
  ])('%s has at least three B-lines on each affected side', (id, expectedSides) => {
    const sides = findLayers(id, 'bLines').map((layer) => getContours(layer, 0).length >= 3);
    expect(sides).toEqual(expectedSides);
  });

  test('diffuse B-lines erase the A-lines', () => {
    expect(findLayers('lung_b_lines_diffuse', 'aLines')).toEqual([]);
  });

  test('A-lines repeat the depth of the pleura', () => {
    const { nearRadius } = CONVEX_FIELD;
    const multiples = getLayerContours('lung_sliding', 'aLines').map(
      ([point]) => (getRadius(point) - nearRadius) / (PLEURA_RADIUS - nearRadius),
    );
    expect(multiples).toEqual([2, 3, 4].map((multiple) => expect.closeTo(multiple)));
  });

  test.each(['lung_no_sliding', 'lung_b_lines_no_sliding'])(
    'nothing moves in the image of %s',
    (id) => {
      expect(createScene(getParameters(id)).panels[0].layers.filter(isMoving)).toEqual([]);
    },
  );

  test('a lung pulse moves the pleura much less than sliding does', () => {
    const measureExcursion = (id: string) => {
      const { left, right } = getBounds(
        PHASES.map((phase) => getLayerContours(id, 'shimmer', phase)[4][0]),
      );
      return right - left;
    };
    expect(measureExcursion('lung_pulse')).toBeGreaterThan(0);
    expect(measureExcursion('lung_pulse')).toBeLessThan(measureExcursion('lung_sliding') / 3);
  });

  test('at a lung point, lung crosses the M-mode line on inspiration', () => {
    const getEdgeX = (phase: number) =>
      getBounds(getLayerContours('lung_point', 'visceralPleura', phase)[0]).right;
    expect(getEdgeX(0)).toBeLessThan(CONVEX_FIELD.origin[0]);
    expect(getEdgeX(END_INSPIRATION)).toBeGreaterThan(CONVEX_FIELD.origin[0]);
  });

  test.each([
    ['lung_sliding', 0],
    ['lung_no_sliding', 1],
    ['lung_point', 2],
    ['lung_pulse', 5],
  ])('the M-mode of %s has %d barcode stretches below the pleura', (id, expectedCount) => {
    const [, ...belowPleura] = getLayerContours(id, 'motionlessTissue');
    expect(belowPleura).toHaveLength(expectedCount);
  });
});

describe('lung base', () => {
  function measureShiftX(illustrationId: string, layerName: string) {
    const getRight = (phase: number) =>
      getBounds(getLayerContours(illustrationId, layerName, phase)[0]).right;
    return getRight(END_INSPIRATION) - getRight(0);
  }

  function measureThoracicSpineLength(illustrationId: string) {
    const [diaphragm] = getLayerContours(illustrationId, 'diaphragm');
    return diaphragm.at(-1)[0] - getBounds(getLayerContours(illustrationId, 'spine').flat()).left;
  }

  test('the curtain and the diaphragm move toward the feet on inspiration', () => {
    expect(measureShiftX('base_normal', 'aeratedLung')).toBeGreaterThan(0);
    expect(measureShiftX('base_normal', 'diaphragm')).toBeGreaterThan(0);
  });

  test('the spine ends at the diaphragm of a normal lung', () => {
    expect(measureThoracicSpineLength('base_normal')).toBeLessThanOrEqual(0);
  });

  test('the spine continues above the diaphragm behind an effusion', () => {
    expect(measureThoracicSpineLength('base_effusion_large')).toBeGreaterThan(100);
  });

  test('a dynamic bronchogram moves toward the periphery on inspiration', () => {
    expect(measureShiftX('base_consolidation_dynamic', 'airBronchograms')).toBeGreaterThan(20);
  });

  test('a static bronchogram does not move', () => {
    expect(measureShiftX('base_consolidation_static', 'airBronchograms')).toBe(0);
  });
});
