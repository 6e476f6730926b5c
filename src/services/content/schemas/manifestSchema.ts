import * as v from 'valibot';
import { textSchema } from './commonSchemas';

export const manifestSchema = v.strictObject({
  version: textSchema,
  publishedAt: v.pipe(v.string(), v.isoDate()),
  guidelineCitation: textSchema,
  disclaimer: v.strictObject({
    purpose: v.strictObject({ title: textSchema, text: textSchema }),
    population: v.strictObject({ title: textSchema, text: textSchema }),
    validation: v.strictObject({ title: textSchema, text: textSchema }),
  }),
});
