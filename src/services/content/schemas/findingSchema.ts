import * as v from 'valibot';
import { adviceItemSchema } from './adviceSchema';
import { algorithmIdSchema } from './algorithmSchema';
import { idSchema, textSchema } from './commonSchemas';
import { tagConditionSchema } from './tagConditionSchema';

const alertSchema = v.strictObject({
  id: idSchema,
  severity: v.picklist(['critical', 'caution']),
  /** Restricts the alert to one algorithm. */
  algorithmId: v.optional(algorithmIdSchema),
  /** Must hold in addition to the presence of the finding. */
  condition: v.optional(tagConditionSchema),
  title: textSchema,
  message: textSchema,
  actions: v.array(adviceItemSchema),
});

export const findingSchema = v.strictObject({
  tag: idSchema,
  label: textSchema,
  /** A normal finding can complete a tag set, but never counts as a match. */
  isNormal: v.boolean(),
  alerts: v.optional(v.array(alertSchema)),
});

export type Finding = v.InferOutput<typeof findingSchema>;
