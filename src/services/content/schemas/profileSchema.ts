import * as v from 'valibot';
import { adviceItemSchema } from './adviceSchema';
import { idListSchema, idSchema, textListSchema, textSchema } from './commonSchemas';

export const profileSchema = v.strictObject({
  id: idSchema,
  group: v.picklist(['shock', 'respiratory']),
  name: textSchema,
  synonyms: textListSchema,
  /** One-line ultrasound signature. */
  signature: textSchema,
  description: textSchema,
  illustrationId: idSchema,
  normalIllustrationId: idSchema,
  keyFindings: textListSchema,
  pitfalls: textListSchema,
  /** In order of priority. The result shows the items with `isFirstAction`. */
  management: v.array(
    v.strictObject({ ...adviceItemSchema.entries, isFirstAction: v.optional(v.literal(true)) }),
  ),
  /** Each item completes the word "Avoid". */
  contraindications: textListSchema,
  calculatorIds: idListSchema,
  differentialProfileIds: idListSchema,
  sourceIds: idListSchema,
});

export type Profile = v.InferOutput<typeof profileSchema>;
