import type { SceneParameters } from '../../../services/content/schemas/illustrationSchema';

export type ParametersOf<Type extends SceneParameters['type']> = Extract<
  SceneParameters,
  { type: Type }
>;

export type Point = readonly [x: number, y: number];
export type Contour = readonly Point[];

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The coordinate space of every scene and overlay. */
export const SCENE_BOUNDS: Rect = { x: 0, y: 0, width: 400, height: 300 };

export type GradientStop = readonly [offset: number, color: string, opacity?: number];

export type Gradient =
  | { type: 'linear'; start: Point; end: Point; stops: readonly GradientStop[] }
  | { type: 'radial'; center: Point; radius: number; stops: readonly GradientStop[] };

export type Brush = string | Gradient;

/** One SVG node. Several paints of a layer stand in for a blur filter. */
export interface Paint {
  fill?: Brush;
  fillOpacity?: number;
  stroke?: Brush;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
}

/** Splines pass through their points. A repeated point makes a corner. */
export type Curve = 'closedSpline' | 'openSpline' | 'polygon' | 'polyline';

export interface Layer {
  /** Unique in its scene. */
  name: string;
  curve: Curve;
  paints: readonly Paint[];
  /** A function of the phase (0 to 1) moves. It returns the same point counts at every phase. */
  contours: readonly Contour[] | ((phase: number) => readonly Contour[]);

  getOpacity?: (phase: number) => number;
  /** How often a moving layer repeats in one period of the scene. Defaults to 1. */
  cycleCount?: number;
  /** Limits the layer to one form of the scene. */
  form?: SceneForm;
}

/** The decorative form moves, and has neither the readouts of `moving` nor the marks of `still`. */
export type SceneForm = 'moving' | 'still' | 'decorative';

export type OverlayName = 'sector' | 'convex' | 'linear' | 'trace';

/** Shows the `viewBox` of its layers, under a speckle overlay, in the scene's `frame`. */
export interface Panel {
  overlayName: OverlayName;
  frame: Rect;
  viewBox: Rect;
  layers: readonly Layer[];
}

export interface Scene {
  periodMs: number;
  /** The phase of the still form. */
  stillPhase: number;
  panels: readonly Panel[];
  /** Drawn above the overlays, so without speckle. */
  annotations: readonly Layer[];
  /** The centers of the labels that content can place. */
  anchors: Readonly<Record<string, Point>>;
  thumbnailCrop: Rect;
}

export function isMoving(layer: Layer): boolean {
  return typeof layer.contours === 'function' || layer.getOpacity !== undefined;
}

export function createFullPanel(overlayName: OverlayName, layers: readonly Layer[]): Panel {
  return { overlayName, frame: SCENE_BOUNDS, viewBox: SCENE_BOUNDS, layers };
}

/** Returns the 4:3 rectangle of `width` around `center`. */
export function createCrop([x, y]: Point, width: number): Rect {
  const height = width * 0.75;
  return { x: x - width / 2, y: y - height / 2, width, height };
}
