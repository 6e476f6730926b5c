import * as v from 'valibot';
import { stepCalculationSchema } from '../algorithm/run';
import { runResultSchema } from '../algorithm/runResult';
import { calculationSchema } from '../calculators/calculation';
import { predecessorSchema } from './predecessor';

/** The storage format that this release writes. See docs/storage.md before changing it. */
export const SCHEMA_VERSION = 1;

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

const commonEntries = {
  schemaVersion: v.literal(SCHEMA_VERSION),
  id: v.string(),
  contentVersion: v.string(),
  /** When the run started or the calculation was saved, which is also when `id` was created. */
  recordedAt: timestampSchema,
  label: v.string(),
  note: v.string(),
  predecessor: v.optional(predecessorSchema),
};

const runRecordSchema = v.object({
  ...commonEntries,
  kind: v.literal('run'),
  /** Not a picklist: the record must open even if later content has no such algorithm. */
  algorithmId: v.string(),
  algorithmName: v.string(),
  completedAt: timestampSchema,
  result: runResultSchema,
  calculations: v.array(stepCalculationSchema),
});

const calculationRecordSchema = v.object({
  ...commonEntries,
  kind: v.literal('calculation'),
  calculation: calculationSchema,
});

export const historyRecordSchema = v.variant('kind', [runRecordSchema, calculationRecordSchema]);

export type RunRecord = v.InferOutput<typeof runRecordSchema>;
export type CalculationRecord = v.InferOutput<typeof calculationRecordSchema>;
export type HistoryRecord = RunRecord | CalculationRecord;
