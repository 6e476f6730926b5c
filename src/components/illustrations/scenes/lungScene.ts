import { parsePoints } from '../drawing/geometry';
import { scanColors } from '../drawing/paints';
import { createCrop, createFullPanel, SCENE_BOUNDS } from '../drawing/scene';
import type { Layer, Panel, ParametersOf, Rect, Scene } from '../drawing/scene';
import { BREATH_PERIOD_MS } from '../drawing/timing';
import { CONVEX_MARKER, createOrientationMarker } from './annotations';
import { createLungLayers, type LungImage } from './lungImage';
import { createGrainPanels, createMModeLines, PLEURA_Y } from './mModeStrip';

type LungParameters = ParametersOf<'lung'>;
type Pattern = Pick<LungImage, 'bLines' | 'aLineSpan'>;
type Layout = Omit<Scene, 'periodMs' | 'stillPhase'>;

const A_PATTERN: Pattern = { bLines: [], aLineSpan: [-1, 1] };

/** The patterns of the right and the left lung. */
const PATTERNS: Record<LungParameters['bLines'], readonly [Pattern, Pattern]> = {
  none: [A_PATTERN, A_PATTERN],
  focal: [{ bLines: parsePoints('-0.42,0.05 -0.16,0.09 0.1,0.06 0.36,0.05') }, A_PATTERN],
  diffuse: [
    { bLines: parsePoints('-0.72,0.04 -0.38,0.085 -0.02,0.035 0.3,0.095 0.69,0.055') },
    { bLines: parsePoints('-0.68,0.08 -0.3,0.04 0.03,0.095 0.4,0.035 0.7,0.065') },
  ],
  patchy: [
    { bLines: parsePoints('-0.8,0.06 -0.52,0.2 -0.2,0.06'), aLineSpan: [-0.05, 1] },
    { bLines: parsePoints('-0.8,0.05 0.38,0.07 0.64,0.22'), aLineSpan: [-0.72, 0.28] },
  ],
};

const FULL_WINDOW_DEGREES = 17.5;
const HALF_WINDOW_DEGREES = 14.5;
const HALF_WIDTH = 196;
const STRIP_TOP = 19;
const STRIP_HEIGHT = 276;

function createImage(parameters: LungParameters, sideIndex: 0 | 1, windowDegrees: number): Layer[] {
  const { pleuralMotion, pleura, bLines } = parameters;
  return createLungLayers({
    pleuralMotion,
    pleura,
    windowDegrees,

    ...PATTERNS[bLines][sideIndex],
  });
}

/** Returns the middle of a convex image in one half of the screen. */
function createHalfPanel(parameters: LungParameters, sideIndex: 0 | 1): Panel {
  const size = { y: 0, width: HALF_WIDTH, height: SCENE_BOUNDS.height };
  return {
    overlayName: 'convex',
    frame: { ...size, x: 2 + sideIndex * 200 },
    viewBox: { ...size, x: (SCENE_BOUNDS.width - HALF_WIDTH) / 2 },
    layers: createImage(parameters, sideIndex, HALF_WINDOW_DEGREES),
  };
}

function createLayout(parameters: LungParameters): Layout {
  switch (parameters.display) {
    case 'image':
      return {
        panels: [createFullPanel('convex', createImage(parameters, 0, FULL_WINDOW_DEGREES))],
        annotations: [createOrientationMarker(CONVEX_MARKER)],
        anchors: { rib: [132, 70], pleura: [200, 63] },
        thumbnailCrop: createCrop([200, 104], 170),
      };
    case 'bilateral':
      return {
        panels: [createHalfPanel(parameters, 0), createHalfPanel(parameters, 1)],
        annotations: [],
        anchors: { rightLung: [100, 36], leftLung: [300, 36] },
        thumbnailCrop: createCrop([200, 150], 384),
      };
    case 'split': {
      const strip: Rect = { x: 208, y: STRIP_TOP, width: 184, height: STRIP_HEIGHT };
      const cursor: Layer = {
        name: 'mModeCursor',
        curve: 'polyline',
        paints: [
          {
            stroke: scanColors.scanLabel,
            strokeWidth: 1.2,
            strokeOpacity: 0.6,
            strokeDasharray: '0.5 6',
          },
        ],
        contours: [parsePoints(`100,${STRIP_TOP} 100,${STRIP_TOP + STRIP_HEIGHT}`)],
      };
      return {
        panels: [createHalfPanel(parameters, 0), ...createGrainPanels(strip, parameters)],
        annotations: [cursor, ...createMModeLines(strip, parameters)],
        anchors: {
          rib: [40, 74],
          pleura: [100, 63],
          aLine: [100, 164],
          mModeTitle: [300, 40],
          mMode: [300, 250],
        },
        thumbnailCrop: createCrop([212, 150], 360),
      };
    }
    case 'mMode': {
      const strip: Rect = { x: 12, y: STRIP_TOP, width: 376, height: STRIP_HEIGHT };
      return {
        panels: createGrainPanels(strip, parameters),
        annotations: createMModeLines(strip, parameters),
        anchors: { chestWall: [200, 50], pleura: [64, PLEURA_Y - 16], mMode: [200, 182] },
        thumbnailCrop: createCrop([200, 100], 200),
      };
    }
  }
}

export function createLungScene(parameters: LungParameters): Scene {
  return { periodMs: BREATH_PERIOD_MS, stillPhase: 0.2, ...createLayout(parameters) };
}
