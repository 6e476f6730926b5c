import * as v from 'valibot';
import { idListSchema, idSchema, textListSchema, textSchema } from './commonSchemas';
import { tagConditionSchema } from './tagConditionSchema';

const optionSchema = v.strictObject({
  id: idSchema,
  label: textSchema,
  description: textSchema,
  /** Self-contained short form for the breadcrumb, such as "Small LV". */
  summary: textSchema,
  findingTags: idListSchema,
  illustrationId: v.optional(idSchema),
  /** Follow-up step. Without it, traversal continues at the node's `nextNodeId`. */
  nextNodeId: v.optional(idSchema),
  isIndeterminate: v.optional(v.literal(true)),
});

const stepNodeSchema = v.strictObject({
  id: idSchema,
  kind: v.picklist(['question', 'calculator']),
  blockId: idSchema,
  title: textSchema,
  prompt: textSchema,
  hint: textSchema,
  ultrasoundViewId: v.optional(idSchema),
  /** Shown until the step has an answer. */
  illustrationId: v.optional(idSchema),
  /** Listed instead of an illustration on a step that needs no scan. */
  causes: v.optional(textListSchema),
  calculator: v.optional(
    v.strictObject({
      calculatorId: idSchema,
      /** Limits the calculator to this mode. */
      modeId: v.optional(idSchema),
      /** Answers that contradict any measurement. The later of the two removes the other. */
      contradictingOptionIds: v.optional(idListSchema),
      /** A band without an entry attaches the measurement and leaves the answer unchanged. */
      optionIdByBandId: v.record(idSchema, idSchema),
    }),
  ),
  options: v.pipe(v.array(optionSchema), v.minLength(2)),
  /** Next main step, or the terminal node. */
  nextNodeId: idSchema,
  /** Sources of the thresholds in `hint` and `options`. */
  sourceIds: idListSchema,
});

const terminalNodeSchema = v.strictObject({
  id: idSchema,
  kind: v.literal('terminal'),
  /** In tie order. */
  profileIds: idListSchema,
});

const tagSetListSchema = v.array(v.pipe(idListSchema, v.nonEmpty()));

const profileRuleSchema = v.strictObject({
  profileId: idSchema,
  /** A complete set makes the profile likely. One abnormal tag of a set makes it possible. */
  definingTagSets: tagSetListSchema,
  /** A complete set makes the profile possible. */
  suggestiveTagSets: tagSetListSchema,
  /** These only add to the match count. */
  supportingTags: idListSchema,
  /** Each prevents the profile from being possible, but not from being likely. */
  excludingTags: idListSchema,
  /** While one of these steps is unassessed, the profile is not excluded. */
  decidingNodeIds: idListSchema,
  /** Offered with the profile while `condition` holds. */
  calculator: v.optional(
    v.strictObject({
      calculatorId: idSchema,
      label: textSchema,
      condition: tagConditionSchema,
      overrides: v.array(v.strictObject({ overrideId: idSchema, condition: tagConditionSchema })),
    }),
  ),
});

const resultSummarySchema = v.strictObject({ title: textSchema, text: textSchema });

export const algorithmIdSchema = v.picklist(['shock', 'dyspnea']);

export const algorithmSchema = v.strictObject({
  id: algorithmIdSchema,
  name: textSchema,
  summary: textSchema,
  illustrationId: idSchema,
  sourceIds: idListSchema,
  startNodeId: idSchema,
  blocks: v.array(v.strictObject({ id: idSchema, name: textSchema })),
  nodes: v.array(v.variant('kind', [stepNodeSchema, terminalNodeSchema])),
  profileRules: v.array(profileRuleSchema),
  /** Shown when no profile is likely. */
  noPatternSummary: resultSummarySchema,
  /** Shown when more than one profile is likely. */
  mixedSummary: resultSummarySchema,
  resultNotes: v.array(v.strictObject({ condition: tagConditionSchema, text: textSchema })),
});

export type AlgorithmId = v.InferOutput<typeof algorithmIdSchema>;
export type Algorithm = v.InferOutput<typeof algorithmSchema>;
export type StepNode = v.InferOutput<typeof stepNodeSchema>;
export type StepOption = v.InferOutput<typeof optionSchema>;
export type ProfileRule = v.InferOutput<typeof profileRuleSchema>;
