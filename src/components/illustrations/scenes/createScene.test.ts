import { readdirSync, statSync } from 'node:fs';
import { listLayers, PHASES } from '../../../../test/support/sceneGeometry';
import { content } from '../../../../test/support/shippedContent';
import { isMoving } from '../drawing/scene';
import { getContours, getLayerFrame } from '../rendering/sampleLayer';
import { createScene } from './createScene';

const MAX_ANIMATED_NODE_COUNT = 15;

const illustrations = content.illustrations.map((definition) => ({
  ...definition,
  scene: createScene(definition.scene),
}));

/** Returns the ids of the illustrations that do not satisfy `isValid`. */
function listFailures(isValid: (illustration: (typeof illustrations)[number]) => boolean) {
  return illustrations.filter((illustration) => !isValid(illustration)).map(({ id }) => id);
}

test('every label has an anchor in its scene', () => {
  expect(
    listFailures(({ labels, scene }) => Object.keys(labels).every((name) => name in scene.anchors)),
  ).toEqual([]);
});

test('an illustration has a legend exactly when its still form has a mark', () => {
  const failures = listFailures(
    ({ stillLegend, scene }) =>
      scene.annotations.some(({ form }) => form === 'still') === (stillLegend !== undefined),
  );
  expect(failures).toEqual([]);
});

test('layer names are unique in each canvas', () => {
  const failures = listFailures(({ scene }) =>
    [...scene.panels.map(({ layers }) => layers), scene.annotations].every(
      (layers) => new Set(layers.map(({ name }) => name)).size === layers.length,
    ),
  );
  expect(failures).toEqual([]);
});

test('every path has only finite coordinates', () => {
  const failures = listFailures(({ scene }) =>
    listLayers(scene).every((layer) =>
      PHASES.every((phase) => getContours(layer, phase).flat(2).every(Number.isFinite)),
    ),
  );
  expect(failures).toEqual([]);
});

test('a moving layer has the same point counts at every phase', () => {
  const countPoints = (layer, phase) =>
    String(getContours(layer, phase).map(({ length }) => length));
  const failures = listFailures(({ scene }) =>
    listLayers(scene).every((layer) =>
      PHASES.every((phase) => countPoints(layer, phase) === countPoints(layer, 0)),
    ),
  );
  expect(failures).toEqual([]);
});

test('tissue returns to its starting position, so the loop has no jump', () => {
  const failures = listFailures(({ scene }) =>
    scene.panels
      .flatMap(({ layers }) => layers)
      .filter((layer) => getLayerFrame(layer, 0).opacity > 0)
      .every((layer) => {
        const end = getContours(layer, 0.9999).flat(2);
        return getContours(layer, 0)
          .flat(2)
          .every((value, index) => Math.abs(value - end[index]) < 0.5);
      }),
  );
  expect(failures).toEqual([]);
});

test('no two illustrations have the same still form', () => {
  const stillForms = illustrations.map(({ scene }) =>
    listLayers(scene)
      .filter(({ form }) => form !== 'moving')
      .map((layer) => getLayerFrame(layer, scene.stillPhase).d)
      .join(),
  );
  expect(new Set(stillForms).size).toBe(illustrations.length);
});

test(`no scene animates more than ${MAX_ANIMATED_NODE_COUNT} nodes`, () => {
  const failures = listFailures(
    ({ scene }) =>
      listLayers(scene)
        .filter(isMoving)
        .flatMap(({ paints }) => paints).length <= MAX_ANIMATED_NODE_COUNT,
  );
  expect(failures).toEqual([]);
});

test('the overlays total at most 1.5 MB', () => {
  const sizes = readdirSync('assets/illustrations').map(
    (name) => statSync(`assets/illustrations/${name}`).size,
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(1_500_000);
});
