import * as v from 'valibot';
import { idListSchema, idSchema, textListSchema, textSchema } from './commonSchemas';
import { profileSchema } from './profileSchema';

export const glossaryTermSchema = v.strictObject({
  id: idSchema,
  term: textSchema,
  abbreviation: v.optional(textSchema),
  /** Other names of the same thing. They are searched, and recognized in steps and profiles. */
  synonyms: v.optional(textListSchema),
  definition: textSchema,
  illustrationId: v.optional(idSchema),
  normalValueIds: v.optional(idListSchema),
  calculatorId: v.optional(idSchema),
  sourceIds: v.optional(idListSchema),
});

const normalRangeSchema = v.strictObject({
  /** The population or site that the range applies to, such as "Women". */
  label: v.optional(textSchema),
  low: v.optional(v.number()),
  high: v.optional(v.number()),
  /** The limit of a one-sided range is itself abnormal. */
  isExclusive: v.optional(v.literal(true)),
});

const normalValueSchema = v.strictObject({
  id: idSchema,
  parameter: textSchema,
  /** Empty for a ratio. */
  unit: v.string(),
  /** The limits are in mm, and are displayed in the user's diameter unit. */
  isDiameter: v.optional(v.literal(true)),
  fractionDigits: v.optional(v.number()),
  ranges: v.pipe(v.array(normalRangeSchema), v.nonEmpty()),
  note: v.optional(textSchema),
  sourceId: idSchema,
});

export const normalValueTableSchema = v.strictObject({
  id: idSchema,
  name: textSchema,
  shortName: textSchema,
  /** Applies to every row. */
  note: textSchema,
  values: v.array(normalValueSchema),
});

export const profileComparisonSchema = v.strictObject({
  /** The profile group. */
  id: profileSchema.entries.group,
  note: textSchema,
  columns: textListSchema,
  rows: v.array(
    v.strictObject({
      profileId: idSchema,
      /** One for each column, in the same order. */
      cells: textListSchema,
      /** The columns that best separate this profile from the others. */
      keyColumns: textListSchema,
    }),
  ),
});

/** Search finds `word`, as the content spells it, when the user types `variant`. */
export const spellingVariantSchema = v.strictObject({ word: textSchema, variant: textSchema });

export type GlossaryTerm = v.InferOutput<typeof glossaryTermSchema>;
export type NormalRange = v.InferOutput<typeof normalRangeSchema>;
export type NormalValue = v.InferOutput<typeof normalValueSchema>;
export type ProfileComparison = v.InferOutput<typeof profileComparisonSchema>;
export type SpellingVariant = v.InferOutput<typeof spellingVariantSchema>;
