import type { Contour, Curve, Layer } from '../drawing/scene';
import { flattenContours, formatPath } from './formatPath';

const KEYFRAME_INTERVAL_COUNT = 20;

/** The SVG attributes that move. Both have the same name and format on every platform. */
interface LayerFrame {
  d: string;
  opacity: number;
}

/** A moving layer, sampled at evenly spaced phases from 0 to 1 inclusive. */
interface Keyframes {
  curve: Curve;
  cycleCount: number;
  pointCounts: number[];
  /** For each keyframe, the opacity and then the coordinates. */
  values: Float32Array;
}

/** Returns the phase of a layer that repeats `cycleCount` times in the scene's period. */
function getLayerPhase(scenePhase: number, cycleCount: number): number {
  'worklet';
  return (scenePhase * cycleCount) % 1;
}

export function getContours(layer: Layer, scenePhase: number): readonly Contour[] {
  if (typeof layer.contours !== 'function') return layer.contours;
  return layer.contours(getLayerPhase(scenePhase, layer.cycleCount ?? 1));
}

export function getLayerFrame(layer: Layer, scenePhase: number): LayerFrame {
  const contours = getContours(layer, scenePhase);
  const pointCounts = contours.map((contour) => contour.length);
  return {
    d: formatPath(layer.curve, flattenContours(contours), pointCounts),
    opacity: layer.getOpacity?.(getLayerPhase(scenePhase, layer.cycleCount ?? 1)) ?? 1,
  };
}

export function sampleKeyframes(layer: Layer): Keyframes {
  const { curve, contours, getOpacity, cycleCount = 1 } = layer;
  const pointCounts = getContours(layer, 0).map((contour) => contour.length);
  const stride = 1 + 2 * pointCounts.reduce((sum, pointCount) => sum + pointCount, 0);
  const values = new Float32Array(stride * (KEYFRAME_INTERVAL_COUNT + 1));
  for (let index = 0; index <= KEYFRAME_INTERVAL_COUNT; index++) {
    const phase = index / KEYFRAME_INTERVAL_COUNT;
    const keyframeContours = typeof contours === 'function' ? contours(phase) : contours;
    values[index * stride] = getOpacity?.(phase) ?? 1;
    values.set(flattenContours(keyframeContours), index * stride + 1);
  }
  return { curve, cycleCount, pointCounts, values };
}

export function interpolateKeyframes(keyframes: Keyframes, scenePhase: number): LayerFrame {
  'worklet';
  const { curve, cycleCount, pointCounts, values } = keyframes;
  const stride = values.length / (KEYFRAME_INTERVAL_COUNT + 1);
  const position = getLayerPhase(scenePhase, cycleCount) * KEYFRAME_INTERVAL_COUNT;
  const offset = Math.floor(position) * stride;
  const fraction = position % 1;
  const frameValues: number[] = [];
  for (let index = offset; index < offset + stride; index++) {
    const start = values[index] ?? 0;
    frameValues.push(start + ((values[index + stride] ?? 0) - start) * fraction);
  }
  return { d: formatPath(curve, frameValues.slice(1), pointCounts), opacity: frameValues[0] ?? 1 };
}
