import type { Run } from '../algorithm/run';
import type { RunResult } from '../algorithm/runResult';
import type { Calculation } from '../calculators/calculation';
import type { Annotation } from './annotation';
import {
  SCHEMA_VERSION,
  type CalculationRecord,
  type HistoryRecord,
  type RunRecord,
} from './historyRecord';
import type { Predecessor } from './predecessor';

interface RunRecordInput {
  run: Run;
  result: RunResult;
  algorithmName: string;
  annotation: Annotation;
  savedAt: Date;
}

export function createRunRecord(input: RunRecordInput): RunRecord {
  const { run, result, algorithmName, annotation, savedAt } = input;
  return {
    schemaVersion: SCHEMA_VERSION,
    kind: 'run',
    id: run.id,
    contentVersion: run.contentVersion,
    recordedAt: run.startedAt,
    completedAt: run.completedAt ?? savedAt.toISOString(),
    label: annotation.label,
    note: annotation.note,
    algorithmId: run.algorithmId,
    algorithmName,
    result,
    calculations: run.calculations,
    predecessor: run.predecessor,
  };
}

interface CalculationRecordInput {
  id: string;
  contentVersion: string;
  calculation: Calculation;
  predecessor?: Predecessor;
  annotation: Annotation;
  savedAt: Date;
}

export function createCalculationRecord(input: CalculationRecordInput): CalculationRecord {
  const { id, contentVersion, calculation, predecessor, annotation, savedAt } = input;
  return {
    schemaVersion: SCHEMA_VERSION,
    kind: 'calculation',
    id,
    contentVersion,
    recordedAt: savedAt.toISOString(),
    label: annotation.label,
    note: annotation.note,
    calculation,
    predecessor,
  };
}

/** Copies what a repeat of `record` is compared with. Its note and own predecessor are omitted. */
export function createPredecessor(record: HistoryRecord): Predecessor {
  const { id, recordedAt, label } = record;
  if (record.kind === 'calculation') {
    const calculations = [record.calculation];
    return { id, recordedAt, label, likelyProfiles: [], steps: [], calculations };
  }
  return {
    id,
    recordedAt,
    label,
    likelyProfiles: record.result.likely.map(({ profileId, name }) => ({ profileId, name })),
    steps: record.result.steps,
    calculations: record.calculations.map(({ calculation }) => calculation),
  };
}
