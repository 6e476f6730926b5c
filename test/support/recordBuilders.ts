import { v7 as createUuidV7 } from 'uuid';
import type { ResultProfile, ResultStep, RunResult } from '../../src/services/algorithm/runResult';
import type { Calculation } from '../../src/services/calculators/calculation';
import type { CalculationRecord, RunRecord } from '../../src/services/history/historyRecord';

const RECORDED_AT = '2027-01-10T03:12:00.000Z';

function buildCommonFields(recordedAt = RECORDED_AT) {
  const id = createUuidV7({ msecs: Date.parse(recordedAt) });
  return {
    schemaVersion: 1 as const,
    id,
    contentVersion: '1.0.0',
    recordedAt,
    label: '',
    note: '',
  };
}

export function buildCalculation(overrides: Partial<Calculation> = {}): Calculation {
  return {
    calculatorId: 'ivc',
    calculatorName: 'IVC collapsibility',
    calculatorShortName: 'IVC',
    inputs: [{ id: 'max', label: 'Maximum', value: { value: 22, unit: 'mm', isDiameter: true } }],
    resultLabel: 'Collapsibility',
    result: { value: 63.6, unit: '%', fractionDigits: 1 },
    secondaryResults: [],
    bandId: 'low_pressure',
    interpretation: 'Suggests low right atrial pressure',
    tone: 'accent',
    notes: [],
    ...overrides,
  };
}

/** Builds a step that is unanswered without `optionId`, and unassessed with "indeterminate". */
export function buildStep(nodeId: string, optionId?: string): ResultStep {
  return {
    nodeId,
    title: `Step ${nodeId}`,
    prompt: `Prompt ${nodeId}`,
    answer: optionId
      ? { optionId, label: `Label ${optionId}`, summary: `Summary ${optionId}` }
      : null,
    isAssessed: optionId !== undefined && optionId !== 'indeterminate',
  };
}

export function buildProfile(name: string): ResultProfile {
  return {
    profileId: name.toLowerCase(),
    name,
    rank: 1,
    matchCount: 1,
    findingsFor: [],
    findingsAgainst: [],
    firstActions: [],
    contraindications: [],
    unassessedSteps: [],
  };
}

export function buildResult(overrides: Partial<RunResult> = {}): RunResult {
  return {
    findingTags: [],
    alerts: [],
    likely: [buildProfile('Tamponade')],
    possible: [],
    notExcluded: [],
    notes: [],
    steps: [buildStep('pericardium', 'collapse')],
    ...overrides,
  };
}

export function buildRunRecord(overrides: Partial<RunRecord> = {}): RunRecord {
  const commonFields = buildCommonFields(overrides.recordedAt);
  return {
    ...commonFields,
    kind: 'run',
    algorithmId: 'shock',
    algorithmName: 'Shock',
    completedAt: commonFields.recordedAt,
    result: buildResult(),
    calculations: [],
    ...overrides,
  };
}

export function buildCalculationRecord(
  overrides: Partial<CalculationRecord> = {},
): CalculationRecord {
  return {
    ...buildCommonFields(overrides.recordedAt),
    kind: 'calculation',
    calculation: buildCalculation(),
    ...overrides,
  };
}
