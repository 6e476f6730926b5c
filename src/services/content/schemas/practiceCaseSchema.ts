import * as v from 'valibot';
import { algorithmIdSchema } from './algorithmSchema';
import { idListSchema, idSchema, textListSchema, textSchema } from './commonSchemas';

const findingEntries = {
  /** The expected answer. */
  optionId: idSchema,
  /** A second answer that the scan supports. It scores, and the case continues on `optionId`. */
  alternativeOptionId: v.optional(idSchema),
  /** Replaces the illustration of the expected answer. */
  illustrationId: v.optional(idSchema),
  /** Replaces the labels of the illustration and withholds its caption, where they would mislead. */
  labels: v.optional(v.record(idSchema, textSchema)),
  /** Shown with the question, so it must not name the answer. */
  note: v.optional(textSchema),
  /** Inputs of the step's calculator, by field id. Diameters are in mm. */
  values: v.optional(v.record(idSchema, v.number())),
  /** Defaults to the first mode of the calculator. */
  modeId: v.optional(idSchema),
  /** Shown after the answer. */
  explanation: v.optional(textSchema),
};

const caseFindingSchema = v.strictObject(findingEntries);

const sharedFindingSchema = v.strictObject({
  ...findingEntries,
  nodeId: idSchema,
  /** Restricts the entry to one algorithm. */
  algorithmId: v.optional(algorithmIdSchema),
});

const practiceCaseSchema = v.strictObject({
  id: idSchema,
  algorithmId: algorithmIdSchema,
  difficulty: v.picklist(['basic', 'intermediate', 'advanced']),
  title: textSchema,
  presentation: textSchema,
  /** Rates per minute, pressures in mmHg, saturation in percent, temperature in °C. */
  vitals: v.strictObject({
    heartRate: v.number(),
    systolicPressure: v.number(),
    diastolicPressure: v.number(),
    respiratoryRate: v.number(),
    oxygenSaturation: v.number(),
    temperature: v.number(),
    support: textSchema,
  }),
  /** Each replaces the answers' illustrations of its scene type, so that an organ stays the same. */
  illustrationIds: v.optional(idListSchema),
  /** By node id. A string is an `optionId`. An object overrides fields of the shared finding. */
  findings: v.record(idSchema, v.union([idSchema, caseFindingSchema])),
  /** The expected diagnosis. */
  profileId: idSchema,
  diagnosisExplanation: textSchema,
  actions: v.pipe(textListSchema, v.minLength(2)),
  expectedActionIndex: v.number(),
  actionExplanation: textSchema,
  teachingPoints: v.pipe(textListSchema, v.nonEmpty()),
});

export const practiceCasesSchema = v.strictObject({
  /** Defaults for the findings of every case. The first entry that matches applies. */
  sharedFindings: v.array(sharedFindingSchema),
  cases: v.array(practiceCaseSchema),
});

export type PracticeCase = v.InferOutput<typeof practiceCaseSchema>;
export type CaseFinding = v.InferOutput<typeof caseFindingSchema>;
