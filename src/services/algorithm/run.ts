import * as v from 'valibot';
import { calculationSchema } from '../calculators/calculation';
import { algorithmIdSchema } from '../content/schemas/algorithmSchema';
import { predecessorSchema } from '../history/predecessor';

const stepAnswerSchema = v.object({ nodeId: v.string(), optionId: v.string() });

/** A calculation linked to a step of a run. */
export const stepCalculationSchema = v.object({
  id: v.string(),
  nodeId: v.string(),
  createdAt: v.string(),
  /** The answer that the calculation filled, or `null` when it only attaches to the step. */
  filledOptionId: v.nullable(v.string()),
  calculation: calculationSchema,
});

/** An unsaved run. The draft stores this object, so its schema is part of the storage format. */
export const runSchema = v.object({
  id: v.string(),
  algorithmId: algorithmIdSchema,
  contentVersion: v.string(),
  status: v.picklist(['inProgress', 'completed']),
  startedAt: v.string(),
  completedAt: v.optional(v.string()),
  currentNodeId: v.string(),
  /** The answers, in step order. */
  path: v.array(stepAnswerSchema),
  calculations: v.array(stepCalculationSchema),
  predecessor: v.optional(predecessorSchema),
});

export type Run = v.InferOutput<typeof runSchema>;
export type StepAnswer = v.InferOutput<typeof stepAnswerSchema>;
export type StepCalculation = v.InferOutput<typeof stepCalculationSchema>;
