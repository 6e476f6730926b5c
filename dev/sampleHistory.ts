import { v7 as createUuidV7 } from 'uuid';
import { evaluateRun } from '../src/services/algorithm/evaluateRun';
import type { Run } from '../src/services/algorithm/run';
import { answerStep, createRun, linkCalculation } from '../src/services/algorithm/runTransitions';
import type { Calculation } from '../src/services/calculators/calculation';
import { evaluateMeasurement } from '../src/services/calculators/evaluateMeasurement';
import { evaluateScore } from '../src/services/calculators/evaluateScore';
import { createForm } from '../src/services/calculators/measurementForm';
import type { Content } from '../src/services/content/contentSchema';
import { getById } from '../src/services/content/getById';
import {
  createCalculationRecord,
  createPredecessor,
  createRunRecord,
} from '../src/services/history/createRecord';
import type { HistoryRecord } from '../src/services/history/historyRecord';
import { insertRecord } from '../src/services/history/recordStorage';
import type { Storage } from '../src/services/storage/storage';
import {
  SAMPLE_ASSESSMENTS,
  type SampleAssessment,
  type SampleCalculation,
  type SampleRun,
} from './sampleAssessments';

const MS_PER_MINUTE = 60_000;
const RUN_DURATION_MINUTES = 4;
const COPY_INTERVAL_MINUTES = 173;

function addMinutes(date: Date, minuteCount: number): Date {
  return new Date(date.getTime() + minuteCount * MS_PER_MINUTE);
}

function createIdAt(date: Date): string {
  return createUuidV7({ msecs: date.getTime() });
}

function evaluateSample(
  content: Content,
  { calculatorId, entries }: SampleCalculation,
): Calculation {
  const calculator = getById(content.calculators, calculatorId);
  if (calculator.kind === 'score') {
    const score = evaluateScore(calculator, content.tamponadeCriteria, entries);
    if (score) return score.calculation;
  } else {
    const textsByFieldId = Object.fromEntries(
      calculator.fields.map(({ id }, fieldIndex) => [id, [entries[fieldIndex] ?? '']]),
    );
    const form = { ...createForm(calculator), textsByFieldId };
    const evaluation = evaluateMeasurement(calculator, form, 'mm');
    if (evaluation.status === 'valid') return evaluation.result.calculation;
  }
  throw new Error(`Sample entries "${entries.join()}" give no result in "${calculatorId}"`);
}

function answerSteps(content: Content, emptyRun: Run, answers: SampleRun['answers']): Run {
  const algorithm = getById(content.algorithms, emptyRun.algorithmId);
  return Object.entries(answers).reduce(
    (run, [nodeId, answer]) =>
      typeof answer === 'string'
        ? answerStep(algorithm, run, nodeId, answer)
        : linkCalculation(algorithm, run, {
            id: createIdAt(new Date(run.startedAt)),
            nodeId,
            createdAt: run.startedAt,
            calculation: evaluateSample(content, answer),
          }),
    emptyRun,
  );
}

function createSampleRecord(
  content: Content,
  sample: SampleAssessment,
  currentTime: Date,
  previousRecord: HistoryRecord | undefined,
): HistoryRecord {
  const startTime = addMinutes(currentTime, -sample.ageMinutes);
  const annotation = { label: sample.label ?? '', note: sample.note ?? '' };
  const identity = {
    id: createIdAt(startTime),
    contentVersion: content.manifest.version,
    predecessor: sample.isRepeat ? previousRecord && createPredecessor(previousRecord) : undefined,
  };
  if ('calculatorId' in sample) {
    const calculation = evaluateSample(content, sample);
    return createCalculationRecord({ ...identity, calculation, annotation, savedAt: startTime });
  }
  const algorithm = getById(content.algorithms, sample.algorithmId);
  const emptyRun = createRun(algorithm, { ...identity, startedAt: startTime.toISOString() });
  const run = answerSteps(content, emptyRun, sample.answers);
  return createRunRecord({
    run,
    result: evaluateRun(content, algorithm, run.path),
    algorithmName: algorithm.name,
    annotation,
    savedAt: addMinutes(startTime, RUN_DURATION_MINUTES),
  });
}

/** Evaluates the sample assessments with the app's own engine and calculators. Oldest first. */
export function createSampleRecords(content: Content, currentTime: Date): HistoryRecord[] {
  const records: HistoryRecord[] = [];
  for (const sample of SAMPLE_ASSESSMENTS) {
    records.push(createSampleRecord(content, sample, currentTime, records.at(-1)));
  }
  return records;
}

/** Stores `recordCount` copies of `records` in turn, at even intervals before `currentTime`. */
export function insertRecordCopies(
  storage: Storage,
  records: readonly HistoryRecord[],
  recordCount: number,
  currentTime: Date,
): void {
  for (let copyIndex = 0; copyIndex < recordCount; copyIndex++) {
    const record = records[copyIndex % records.length];
    if (!record) throw new Error('Cannot copy an empty list of records');
    const date = addMinutes(currentTime, -(copyIndex + 1) * COPY_INTERVAL_MINUTES);
    const recordedAt = date.toISOString();
    const copy = { ...record, id: createIdAt(date), recordedAt, label: `Sample ${copyIndex + 1}` };
    insertRecord(storage, copy.kind === 'run' ? { ...copy, completedAt: recordedAt } : copy);
  }
}
