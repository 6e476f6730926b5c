import * as v from 'valibot';
import { idSchema, textSchema } from './commonSchemas';

const positiveNumberSchema = v.pipe(v.number(), v.gtValue(0));

/** Selects a scene in src/components/illustrations/scenes and holds its parameters. */
const sceneParametersSchema = v.variant('type', [
  v.strictObject({
    type: v.literal('apical'),
    heartRateBpm: positiveNumberSchema,
    leftVentricle: v.picklist(['normal', 'hyperdynamic', 'dilated', 'ballooning']),
    rightVentricle: v.picklist(['normal', 'dilated']),
    pericardium: v.picklist(['normal', 'effusion', 'tamponade']),
    hasMitralRegurgitation: v.boolean(),
  }),
  v.strictObject({
    type: v.literal('parasternal'),
    heartRateBpm: positiveNumberSchema,
    hasSystolicAnteriorMotion: v.boolean(),
  }),
  v.strictObject({
    type: v.literal('venaCava'),
    maxDiameterMm: positiveNumberSchema,
    minDiameterMm: positiveNumberSchema,
    hasCalipers: v.boolean(),
  }),
  v.strictObject({
    type: v.literal('outflowDoppler'),
    heartRateBpm: positiveNumberSchema,
    vtiCm: positiveNumberSchema,
    postChallengeVtiCm: v.optional(positiveNumberSchema),
  }),
  v.strictObject({
    type: v.literal('spectralDoppler'),
    waveform: v.picklist([
      'latePeaking',
      'mitralInflow',
      'annularTissue',
      'tricuspidRegurgitation',
    ]),
  }),
  v.strictObject({
    type: v.literal('lung'),
    pleuralMotion: v.picklist(['sliding', 'none', 'lungPoint', 'lungPulse']),
    bLines: v.picklist(['none', 'focal', 'diffuse', 'patchy']),
    pleura: v.picklist(['smooth', 'irregular']),
    display: v.picklist(['image', 'bilateral', 'split', 'mMode']),
  }),
  v.strictObject({
    type: v.literal('lungBase'),
    effusion: v.picklist(['none', 'small', 'large', 'septated']),
    lung: v.picklist(['aerated', 'compressed', 'dynamicBronchogram', 'staticBronchogram']),
  }),
  v.strictObject({ type: v.literal('pleuralSeparation') }),
  v.strictObject({ type: v.literal('upperQuadrant'), hasFreeFluid: v.boolean() }),
  v.strictObject({ type: v.literal('femoralVein'), hasThrombus: v.boolean() }),
]);

export const illustrationSchema = v.strictObject({
  id: idSchema,
  name: textSchema,
  /** Follows "Illustration · ". */
  caption: textSchema,
  /** Explains the outline that only the still form has. Follows the caption. */
  stillLegend: v.optional(textSchema),
  /** Read by screen readers. */
  description: textSchema,
  /** Says what is seen without naming the finding, for practice cases. */
  concealedDescription: textSchema,
  scene: sceneParametersSchema,
  /** Label text by the name of an anchor that the scene defines. */
  labels: v.record(idSchema, textSchema),
});

export type IllustrationDefinition = v.InferOutput<typeof illustrationSchema>;
export type SceneParameters = v.InferOutput<typeof sceneParametersSchema>;
