import * as v from 'valibot';
import { idListSchema } from './commonSchemas';

/** A predicate over the finding tags of a run. Every clause that is present must hold. */
export const tagConditionSchema = v.strictObject({
  allOf: v.optional(idListSchema),
  anyOf: v.optional(v.pipe(idListSchema, v.nonEmpty())),
  noneOf: v.optional(idListSchema),
});

export type TagCondition = v.InferOutput<typeof tagConditionSchema>;
