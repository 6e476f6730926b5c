import * as v from 'valibot';
import { runResultSchema } from '../algorithm/runResult';
import { calculationSchema } from '../calculators/calculation';

/** A copy of the record that Repeat started from, so that deleting that record loses nothing. */
export const predecessorSchema = v.object({
  id: v.string(),
  recordedAt: v.pipe(v.string(), v.isoTimestamp()),
  label: v.string(),
  /** In rank order. Empty for a calculation. */
  likelyProfiles: v.array(v.object({ profileId: v.string(), name: v.string() })),
  /** Empty for a calculation. */
  steps: runResultSchema.entries.steps,
  calculations: v.array(calculationSchema),
});

export type Predecessor = v.InferOutput<typeof predecessorSchema>;
