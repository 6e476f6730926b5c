import * as v from 'valibot';
import { idSchema, textSchema } from './commonSchemas';

export const sourceSchema = v.strictObject({
  id: idSchema,
  shortName: textSchema,
  citation: textSchema,
  doi: v.optional(textSchema),
  /** What the app takes from this source. */
  usage: textSchema,
});

export type Source = v.InferOutput<typeof sourceSchema>;
