import { createList, parsePoints } from '../drawing/geometry';
import { CALIPER_PAINT, scanColors } from '../drawing/paints';
import { createCrop } from '../drawing/scene';
import type { Layer, ParametersOf, Scene } from '../drawing/scene';
import { getBeatPeriodMs } from '../drawing/timing';
import {
  createArchShape,
  createDopplerScene,
  SPECTRUM_BOUNDS,
  traceWave,
  type Wave,
} from './dopplerDisplay';

const BASELINE_Y = 122;
const CENTER_X = SPECTRUM_BOUNDS.x + SPECTRUM_BOUNDS.width / 2;

/** All variants share both scales, so that their envelopes can be compared by eye. */
export const UNITS_PER_SECOND = 190;
export const UNITS_PER_CM_PER_SECOND = 1.2;

const EJECTION_FRACTION_OF_BEAT = 0.38;
const PRE_EJECTION_WIDTH = 11;
const getEjectionShape = createArchShape(0.34, 0.9);
const SHAPE_SAMPLE_COUNT = 40;

/** Returns the wave of `width` whose area is `vtiCm`. */
function createEjection(startX: number, width: number, vtiCm: number): Wave {
  const samples = createList(SHAPE_SAMPLE_COUNT, (index) =>
    getEjectionShape((index + 0.5) / SHAPE_SAMPLE_COUNT),
  );
  const meanShape = samples.reduce((sum, sample) => sum + sample) / SHAPE_SAMPLE_COUNT;
  const peakCmPerSecond = vtiCm / (meanShape * (width / UNITS_PER_SECOND));
  return {
    startX,
    width,
    height: -peakCmPerSecond * UNITS_PER_CM_PER_SECOND,
    getShape: getEjectionShape,
  };
}

export function createOutflowDopplerScene(parameters: ParametersOf<'outflowDoppler'>): Scene {
  const { heartRateBpm, vtiCm, postChallengeVtiCm } = parameters;
  const hasChallenge = postChallengeVtiCm !== undefined;
  const beatWidth = (getBeatPeriodMs(heartRateBpm) / 1000) * UNITS_PER_SECOND;
  const width = beatWidth * EJECTION_FRACTION_OF_BEAT;

  // The beats are symmetric about the center, which is a beat or else the time of the challenge.
  const beatCount = hasChallenge ? 4 : 5;
  const firstStartX = CENTER_X - ((beatCount - 1) * beatWidth + width) / 2;
  const waves = createList(beatCount, (index) => {
    const startX = firstStartX + index * beatWidth;
    return createEjection(
      startX,
      width,
      hasChallenge && startX > CENTER_X ? postChallengeVtiCm : vtiCm,
    );
  });

  const annotations: Layer[] = [
    {
      name: 'vtiTrace',
      curve: 'polyline',
      paints: [CALIPER_PAINT],
      contours: (hasChallenge ? waves.slice(1, 3) : waves.slice(2, 3)).map((wave) =>
        traceWave(wave, BASELINE_Y),
      ),
    },
  ];
  if (hasChallenge) {
    const { x, y, width: spectrumWidth, height } = SPECTRUM_BOUNDS;
    const peakY = BASELINE_Y - createEjection(0, width, vtiCm).height;
    annotations.push({
      name: 'challengeGuides',
      curve: 'polyline',
      paints: [{ stroke: scanColors.scanLabel, strokeWidth: 1.2, strokeDasharray: '3 5' }],
      contours: [
        `${CENTER_X},${y} ${CENTER_X},${y + height}`,
        `${x},${peakY} ${x + spectrumWidth},${peakY}`,
      ].map(parsePoints),
    });
  }

  return createDopplerScene(
    {
      mode: 'pulsed',
      sampleName: 'outflowTract',
      sweepDurationMs: (SPECTRUM_BOUNDS.width / UNITS_PER_SECOND) * 1000,
      baselineY: BASELINE_Y,
      tickSpacing: 20 * UNITS_PER_CM_PER_SECOND,
      firstBeatX: firstStartX - PRE_EJECTION_WIDTH,
      beatWidth,
      waves,
    },
    {
      annotations,
      anchors: { measurement: [CENTER_X, 107], before: [104, 107], after: [288, 107] },
      thumbnailCrop: createCrop([CENTER_X, 192], 220),
    },
  );
}
