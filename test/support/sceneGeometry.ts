import type { Contour, Scene } from '../../src/components/illustrations/drawing/scene';
import { getContours } from '../../src/components/illustrations/rendering/sampleLayer';
import { createScene } from '../../src/components/illustrations/scenes/createScene';
import { getById } from '../../src/services/content/getById';
import { content } from './shippedContent';

export const PHASES = Array.from({ length: 40 }, (_value, index) => index / 40);

export function getParameters(illustrationId: string) {
  return getById(content.illustrations, illustrationId).scene;
}

export function listLayers(scene: Scene) {
  return [...scene.panels.flatMap((panel) => panel.layers), ...scene.annotations];
}

/** Returns the layers named `layerName`, in the order of their panels. */
export function findLayers(illustrationId: string, layerName: string) {
  const layers = listLayers(createScene(getParameters(illustrationId)));
  return layers.filter(({ name }) => name === layerName);
}

/** Returns the contours of the last layer named `layerName`. */
export function getLayerContours(illustrationId: string, layerName: string, phase = 0) {
  const layer = findLayers(illustrationId, layerName).at(-1);
  if (!layer) throw new Error(`No layer "${layerName}" in illustration "${illustrationId}"`);
  return getContours(layer, phase);
}

export function measureArea(contour: Contour) {
  const doubledArea = contour.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = contour[(index + 1) % contour.length];
    return sum + x * nextY - nextX * y;
  }, 0);
  return Math.abs(doubledArea) / 2;
}

export function measureDistance(start: readonly number[], end: readonly number[]) {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns the smallest distance between a point of `first` and a point of `second`. */
export function measureGap(first: Contour, second: Contour) {
  return Math.min(...first.flatMap((start) => second.map((end) => measureDistance(start, end))));
}

export function getBounds(contour: Contour) {
  const xValues = contour.map(([x]) => x);
  const yValues = contour.map(([, y]) => y);
  return {
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    top: Math.min(...yValues),
    bottom: Math.max(...yValues),
  };
}
