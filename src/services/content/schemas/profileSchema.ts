import * as v from 'valibot';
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
  management: v.array(v.strictObject({ text: textSchema })),
  contraindications: textListSchema,
  calculatorIds: idListSchema,
  differentialProfileIds: idListSchema,
  sourceIds: idListSchema,
});

export type Profile = v.InferOutput<typeof profileSchema>;
