import * as v from 'valibot';
import { idListSchema, idSchema, textSchema } from './commonSchemas';
import { tagConditionSchema } from './tagConditionSchema';

export const adviceItemSchema = v.strictObject({
  text: textSchema,
  /** The interventions that `text` recommends and that a conflict can withhold. */
  interventions: v.optional(idListSchema),
});

/** While `condition` holds, `reason` replaces advice that recommends one of `interventions`. */
export const conflictSchema = v.strictObject({
  id: idSchema,
  interventions: idListSchema,
  condition: tagConditionSchema,
  reason: textSchema,
  sourceIds: idListSchema,
});

export type AdviceItem = v.InferOutput<typeof adviceItemSchema>;
