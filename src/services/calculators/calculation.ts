import * as v from 'valibot';
import { observationSchema, quantitySchema } from './quantity';

/**
 * A finished calculation with the text that was displayed for it. History stores this object, so a
 * change to the schema is a change to the storage format.
 */
export const calculationSchema = v.object({
  calculatorId: v.string(),
  /** Such as "IVC collapsibility". */
  calculatorName: v.string(),
  /** Such as "IVC". */
  calculatorShortName: v.string(),
  /** Present when the calculator has modes. A repeat opens in the same one. */
  modeId: v.optional(v.string()),
  inputs: v.array(observationSchema),
  resultLabel: v.string(),
  result: quantitySchema,
  secondaryResults: v.array(observationSchema),
  bandId: v.string(),
  interpretation: v.string(),
  tone: v.picklist(['neutral', 'accent', 'warning', 'critical']),
  notes: v.array(v.string()),
  /** Those of `notes` that limit the result. They accompany it on a step and on a run's result. */
  cautions: v.optional(v.array(v.string())),
});

export type Calculation = v.InferOutput<typeof calculationSchema>;
