import { SECTOR_FIELD } from '../drawing/fields';
import {
  createDash,
  createList,
  createRectangle,
  interpolatePoint,
  parsePoints,
  translateContour,
} from '../drawing/geometry';
import { CALIPER_PAINT, createSoftFill, getGray, scanColors } from '../drawing/paints';
import { createRandom } from '../drawing/random';
import { SCENE_BOUNDS } from '../drawing/scene';
import type { Contour, Layer, Panel, Point, Rect, Scene } from '../drawing/scene';
import { createEcgTrace, createSweepBar, TRACE_PAINT } from './annotations';
import { createStillApicalLayers } from './apicalImage';

export const SPECTRUM_BOUNDS: Rect = { x: 12, y: 92, width: 368, height: 182 };
const ECG_BOUNDS: Rect = { x: 12, y: 277, width: 368, height: 18 };
const REFERENCE_FRAME: Rect = { x: 142, y: 2, width: 116, height: 87 };
const COLUMN_WIDTH = 2;

/** Where the beam samples the apical view, in that view's coordinates. */
const SAMPLE_POSITIONS = {
  outflowTract: [205, 162],
  mitralTips: [230, 160],
  septalAnnulus: [194, 184],
  tricuspidValve: [162, 182],
} as const satisfies Record<string, Point>;

/** One wave of the spectrum. */
export interface Wave {
  startX: number;
  width: number;
  /** The peak in scene units, positive above the baseline. */
  height: number;
  /** Maps the elapsed fraction of the wave to the fraction of its peak. */
  getShape: (fraction: number) => number;
}

export interface DopplerDisplay {
  mode: 'pulsed' | 'continuous';
  sampleName: keyof typeof SAMPLE_POSITIONS;
  sweepDurationMs: number;
  baselineY: number;
  /** The distance between the ticks of the velocity scale. */
  tickSpacing: number;
  firstBeatX: number;
  beatWidth: number;
  waves: readonly Wave[];
}

/** Returns a rounded wave shape that peaks at `peakFraction`. A low `exponent` makes it fuller. */
export function createArchShape(peakFraction: number, exponent: number): Wave['getShape'] {
  return (fraction) => {
    const rise =
      fraction < peakFraction ? fraction / peakFraction : (1 - fraction) / (1 - peakFraction);
    return Math.sin((Math.max(0, rise) * Math.PI) / 2) ** exponent;
  };
}

/** Returns the outer edge of `wave`. */
export function traceWave(wave: Wave, baselineY: number): Point[] {
  const columnCount = Math.ceil(wave.width / COLUMN_WIDTH);
  return createList(columnCount + 1, (index) => [
    wave.startX + (index / columnCount) * wave.width,
    baselineY - wave.height * wave.getShape(index / columnCount),
  ]);
}

function createSpectrumLayers({ mode, waves, baselineY }: DopplerDisplay): Layer[] {
  const getRandom = createRandom(7);
  const edges = waves.map((wave) => traceWave(wave, baselineY));
  const createEnvelopes = (scale: number, jitter: number): Contour[] =>
    edges.map((edge) =>
      edge.map(([x, y]) => [x, baselineY + (y - baselineY) * (scale + getRandom(-jitter, jitter))]),
    );
  const layers: Layer[] = [
    {
      name: 'noiseFloor',
      curve: 'polygon',
      paints: [{ fill: getGray(7) }],
      contours: [createRectangle(SPECTRUM_BOUNDS)],
    },
    {
      name: 'wallMotionClutter',
      curve: 'polyline',
      paints: [{ stroke: getGray(60), strokeWidth: 3, strokeOpacity: 0.4 }],
      contours: [
        createList(150, (index) => [
          SPECTRUM_BOUNDS.x + index * 2.5,
          baselineY + getRandom(0, index % 2 === 0 ? 6 : -6),
        ]),
      ],
    },
    {
      name: 'spectralSpread',
      curve: 'polygon',
      paints: createSoftFill(getGray(70), 2, 0.4),
      contours: createEnvelopes(1.02, 0.07),
    },
    {
      name: 'envelopes',
      curve: 'polygon',
      paints: createSoftFill(getGray(mode === 'pulsed' ? 100 : 90), 1.5),
      contours: createEnvelopes(0.98, 0.025),
    },
  ];
  if (mode === 'continuous') return layers;
  // Laminar flow in a small sample has few slow cells, so the inside of the envelope is dark.
  const windows = waves.flatMap((wave) =>
    [0.82, 0.7, 0.58].map((scale) => {
      const inset = (wave.width * (1 - scale)) / 2.6;
      const inner = { ...wave, startX: wave.startX + inset * 0.6, width: wave.width - inset * 2 };
      return traceWave({ ...inner, height: wave.height * scale }, baselineY);
    }),
  );
  return [
    ...layers,
    ...[0, 1, 2].map((level): Layer => ({
      name: `spectralWindow${level}`,
      curve: 'polygon',
      paints: [{ fill: getGray(8), fillOpacity: 0.36 }],
      contours: windows.filter((_, index) => index % 3 === level),
    })),
  ];
}

/** Returns the small two-dimensional image that shows where the beam is aimed. */
function createReferencePanel({ sampleName }: DopplerDisplay): Panel {
  const layers = createStillApicalLayers(sampleName === 'outflowTract');
  return { overlayName: 'sector', frame: REFERENCE_FRAME, viewBox: SCENE_BOUNDS, layers };
}

function createCursorLayers({ mode, sampleName }: DopplerDisplay): Layer[] {
  const scale = REFERENCE_FRAME.width / SCENE_BOUNDS.width;
  const getCursorPoint = (fraction: number): Point => {
    const [x, y] = interpolatePoint(SECTOR_FIELD.origin, SAMPLE_POSITIONS[sampleName], fraction);
    return [REFERENCE_FRAME.x + x * scale, REFERENCE_FRAME.y + y * scale];
  };
  const gate = createDash(getCursorPoint(1), 6);
  return [
    {
      name: 'beam',
      curve: 'polyline',
      paints: [{ stroke: scanColors.scanCaliper, strokeWidth: 1, strokeDasharray: '0.5 3' }],
      contours: [[getCursorPoint(0.1), getCursorPoint(1.55)]],
    },
    {
      name: 'sampleGate',
      curve: 'polyline',
      paints: [{ ...CALIPER_PAINT, strokeWidth: 1.2 }],
      contours:
        mode === 'pulsed' ? [translateContour(gate, 0, -2), translateContour(gate, 0, 2)] : [gate],
    },
  ];
}

function createScaleLayers(display: DopplerDisplay): Layer[] {
  const { baselineY, tickSpacing, firstBeatX, beatWidth } = display;
  const { x, y, width, height } = SPECTRUM_BOUNDS;
  const firstTickY = y + ((baselineY - y) % tickSpacing);
  const tickCount = Math.floor((y + height - firstTickY) / tickSpacing) + 1;
  const ticks = createList(tickCount, (index) =>
    createDash([x + width + 7, firstTickY + index * tickSpacing], 5),
  );
  return [
    {
      name: 'velocityScale',
      curve: 'polyline',
      paints: [{ stroke: getGray(70), strokeWidth: 1.2 }],
      contours: [parsePoints(`${x},${baselineY} ${x + width},${baselineY}`), ...ticks],
    },
    {
      name: 'ecg',
      curve: 'polyline',
      paints: [TRACE_PAINT],
      contours: [createEcgTrace(ECG_BOUNDS, firstBeatX, beatWidth)],
    },
  ];
}

/** Lays out a spectral Doppler screen: reference image, spectrum, velocity scale and ECG. */
export function createDopplerScene(
  display: DopplerDisplay,
  details: Pick<Scene, 'annotations' | 'anchors' | 'thumbnailCrop'>,
): Scene {
  const spectrum: Panel = {
    overlayName: 'trace',
    frame: SPECTRUM_BOUNDS,
    viewBox: SPECTRUM_BOUNDS,
    layers: createSpectrumLayers(display),
  };
  return {
    ...details,
    periodMs: display.sweepDurationMs,
    stillPhase: 0,
    panels: [createReferencePanel(display), spectrum],
    annotations: [
      ...createCursorLayers(display),
      ...createScaleLayers(display),
      ...details.annotations,
      createSweepBar({ ...SPECTRUM_BOUNDS, height: SPECTRUM_BOUNDS.height + 22 }),
    ],
  };
}
