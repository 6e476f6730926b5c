import { createList } from '../drawing/geometry';
import { CALIPER_PAINT } from '../drawing/paints';
import { createCrop } from '../drawing/scene';
import type { ParametersOf, Point, Scene } from '../drawing/scene';
import { createCross } from './annotations';
import {
  createArchShape,
  createDopplerScene,
  traceWave,
  type DopplerDisplay,
  type Wave,
} from './dopplerDisplay';

const BEAT_COUNT = 3;
const BEAT_WIDTH = 120;
const FIRST_BEAT_X = 18;
const SWEEP_DURATION_MS = 2500;
const ANCHOR_NAMES = ['firstPeak', 'secondPeak', 'thirdPeak'];
const LABEL_DISTANCE = 18;

interface Waveform extends Pick<
  DopplerDisplay,
  'mode' | 'sampleName' | 'baselineY' | 'tickSpacing'
> {
  /** The waves of one beat, with `startX` measured from the R wave. */
  waves: readonly Wave[];
  measuredWaveIndex: number;
}

/** Accelerates ever faster until late systole, then stops abruptly. */
function getDaggerShape(fraction: number): number {
  const peakFraction = 0.78;
  if (fraction > peakFraction) return ((1 - fraction) / (1 - peakFraction)) ** 0.7;
  const rise = fraction / peakFraction;
  return 0.26 * Math.min(1, rise * 6) ** 0.7 + 0.74 * rise ** 2.8;
}

/** Returns a wave shape with straight flanks that peaks at `peakFraction`. */
function createPeakShape(peakFraction: number): Wave['getShape'] {
  const getArch = createArchShape(peakFraction, 1);
  return (fraction) => {
    const flank = Math.min(fraction / peakFraction, (1 - fraction) / (1 - peakFraction));
    return 0.6 * flank + 0.4 * getArch(fraction);
  };
}

const WAVEFORMS: Record<ParametersOf<'spectralDoppler'>['waveform'], Waveform> = {
  latePeaking: {
    mode: 'continuous',
    sampleName: 'outflowTract',
    baselineY: 110,
    tickSpacing: 32,
    waves: [{ startX: 7, width: 50, height: -132, getShape: getDaggerShape }],
    measuredWaveIndex: 0,
  },
  tricuspidRegurgitation: {
    mode: 'continuous',
    sampleName: 'tricuspidValve',
    baselineY: 124,
    tickSpacing: 36,
    waves: [
      { startX: 3, width: 54, height: -116, getShape: createArchShape(0.48, 0.55) },
      { startX: 61, width: 30, height: 20, getShape: createPeakShape(0.35) },
      { startX: 97, width: 20, height: 14, getShape: createPeakShape(0.5) },
    ],
    measuredWaveIndex: 0,
  },
  mitralInflow: {
    mode: 'pulsed',
    sampleName: 'mitralTips',
    baselineY: 252,
    tickSpacing: 30,
    waves: [
      { startX: 54, width: 38, height: 122, getShape: createPeakShape(0.32) },
      { startX: 97, width: 22, height: 82, getShape: createPeakShape(0.5) },
    ],
    measuredWaveIndex: 0,
  },
  annularTissue: {
    mode: 'pulsed',
    sampleName: 'septalAnnulus',
    baselineY: 172,
    tickSpacing: 35,
    waves: [
      { startX: 8, width: 41, height: 50, getShape: createArchShape(0.25, 0.8) },
      { startX: 56, width: 24, height: -70, getShape: createPeakShape(0.42) },
      { startX: 98, width: 19, height: -50, getShape: createPeakShape(0.5) },
    ],
    measuredWaveIndex: 1,
  },
};

function getPeak(wave: Wave, baselineY: number): Point {
  return traceWave(wave, baselineY).reduce((peak, point) =>
    Math.abs(point[1] - baselineY) > Math.abs(peak[1] - baselineY) ? point : peak,
  );
}

export function createSpectralDopplerScene(parameters: ParametersOf<'spectralDoppler'>): Scene {
  const { waves, measuredWaveIndex, ...display } = WAVEFORMS[parameters.waveform];
  const createBeat = (beatIndex: number): Wave[] =>
    waves.map((wave) => ({ ...wave, startX: FIRST_BEAT_X + beatIndex * BEAT_WIDTH + wave.startX }));
  const peaks = createBeat(1).map((wave) => getPeak(wave, display.baselineY));
  const anchors = peaks.map(([x, y], index) => [
    ANCHOR_NAMES[index],
    [x, y + Math.sign(y - display.baselineY) * LABEL_DISTANCE],
  ]);

  return createDopplerScene(
    {
      ...display,
      sweepDurationMs: SWEEP_DURATION_MS,
      firstBeatX: FIRST_BEAT_X,
      beatWidth: BEAT_WIDTH,
      waves: createList(BEAT_COUNT, createBeat).flat(),
    },
    {
      annotations: [
        {
          name: 'peakCaliper',
          curve: 'polyline',
          paints: [CALIPER_PAINT],
          contours: peaks.filter((_, index) => index === measuredWaveIndex).flatMap(createCross),
        },
      ],
      anchors: Object.fromEntries(anchors),
      thumbnailCrop: createCrop([display.mode === 'continuous' ? 228 : 256, 183], 236),
    },
  );
}
