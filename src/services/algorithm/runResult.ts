import * as v from 'valibot';

/** With `isWithheld`, `text` is the reason why a finding of this run makes the advice unsafe. */
const adviceSchema = v.object({ text: v.string(), isWithheld: v.boolean() });

const alertSchema = v.object({
  id: v.string(),
  severity: v.picklist(['critical', 'caution']),
  /** Fits on one line, such as "Effusion with chamber collapse". */
  title: v.string(),
  message: v.string(),
  actions: v.array(adviceSchema),
});

const findingSchema = v.object({ tag: v.string(), label: v.string() });

const resultProfileSchema = v.object({
  profileId: v.string(),
  name: v.string(),
  /** 1-based within its list. Profiles with an equal `matchCount` share a rank. */
  rank: v.number(),
  matchCount: v.number(),
  findingsFor: v.array(findingSchema),
  findingsAgainst: v.array(findingSchema),
  /** Empty unless the profile is likely. */
  firstActions: v.array(adviceSchema),
  /** Empty unless the profile is likely. */
  contraindications: v.array(v.string()),
  /** Deciding steps that apply to this run and are unassessed. */
  unassessedSteps: v.array(v.object({ nodeId: v.string(), title: v.string() })),
  /** Calculator that the result offers for this profile. */
  calculator: v.optional(
    v.object({ calculatorId: v.string(), label: v.string(), overrideIds: v.array(v.string()) }),
  ),
});

const resultStepSchema = v.object({
  nodeId: v.string(),
  title: v.string(),
  prompt: v.string(),
  /** `null` when the step was not answered. */
  answer: v.nullable(v.object({ optionId: v.string(), label: v.string(), summary: v.string() })),
  /** False when the step was not answered or is indeterminate. */
  isAssessed: v.boolean(),
});

/**
 * The evaluation of a run with the text that is displayed for it. History stores this object, so a
 * change to the schema is a change to the storage format.
 */
export const runResultSchema = v.object({
  findingTags: v.array(v.string()),
  /** Critical alerts first. */
  alerts: v.array(alertSchema),
  /** Present when no profile, or more than one, is likely. */
  summary: v.optional(v.object({ title: v.string(), text: v.string() })),
  likely: v.array(resultProfileSchema),
  possible: v.array(resultProfileSchema),
  notExcluded: v.array(resultProfileSchema),
  notes: v.array(v.string()),
  /** Every step that applies to the run, in order. */
  steps: v.array(resultStepSchema),
});

export type RunResult = v.InferOutput<typeof runResultSchema>;
export type ResultAlert = v.InferOutput<typeof alertSchema>;
export type ResultProfile = v.InferOutput<typeof resultProfileSchema>;
export type ResultStep = v.InferOutput<typeof resultStepSchema>;
export type Advice = v.InferOutput<typeof adviceSchema>;
