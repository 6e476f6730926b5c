import * as v from 'valibot';
import { observationSchema } from '../calculators/quantity';

/** A copy of the record that Repeat started from, so that deleting that record loses nothing. */
export const predecessorSchema = v.object({
  id: v.string(),
  recordedAt: v.string(),
  label: v.string(),
  observations: v.array(observationSchema),
});

export type Predecessor = v.InferOutput<typeof predecessorSchema>;
