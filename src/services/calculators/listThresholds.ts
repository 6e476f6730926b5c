import type {
  Band,
  Calculator,
  Method,
  ScoreCalculator,
  Verdict,
} from '../content/schemas/calculatorSchema';
import { describeConditions } from './describeConditions';
import type { DiameterUnit } from './quantity';

export interface Threshold {
  /** When it applies. Empty when it always does. */
  rule: string;
  outcome: string;
  sourceIds: string[];
  /** The content entry that a result has while this threshold applies. A caution has none. */
  verdict?: Verdict;
}

export interface ThresholdTable {
  title: string;
  thresholds: Threshold[];
}

function describeThreshold(verdict: Verdict, rule: string): Threshold {
  return { rule, outcome: verdict.interpretation, sourceIds: verdict.sourceIds, verdict };
}

function describeBands(
  calculator: Calculator,
  bands: readonly Band[],
  diameterUnit: DiameterUnit,
): Threshold[] {
  return bands.map((band) =>
    describeThreshold(band, describeConditions(calculator, band.conditions, diameterUnit)),
  );
}

/** Returns the bands, secondary scales and cautions of `methods` as text. */
export function listMethodThresholds(
  calculator: Calculator,
  methods: readonly Method[],
  diameterUnit: DiameterUnit,
): ThresholdTable[] {
  const bands = methods.flatMap((method) => method.bands);
  const scaleTables = methods
    .flatMap((method) => method.secondaryScale ?? [])
    .map((scale) => ({
      title: scale.label,
      thresholds: describeBands(calculator, scale.bands, diameterUnit),
    }));
  const cautions = methods
    .flatMap((method) => method.notes)
    .map(({ text, conditions, sourceIds }) => ({
      rule: describeConditions(calculator, conditions, diameterUnit),
      outcome: text,
      sourceIds,
    }));
  return [
    { title: 'Thresholds', thresholds: describeBands(calculator, bands, diameterUnit) },
    ...scaleTables,
    ...(cautions.length > 0
      ? [{ title: 'Cautions and when they appear', thresholds: cautions }]
      : []),
  ];
}

/** While an override applies, the bands do not, and are omitted so that none can be acted on. */
export function listScoreThresholds(
  calculator: ScoreCalculator,
  isOverridden: boolean,
  diameterUnit: DiameterUnit,
): ThresholdTable[] {
  const thresholds = [
    ...calculator.overrideVerdicts.map((verdict) => describeThreshold(verdict, verdict.rule)),
    ...(isOverridden ? [] : describeBands(calculator, calculator.bands, diameterUnit)),
  ];
  return [{ title: 'Thresholds', thresholds }];
}

/** Returns every threshold of `calculator` as text, for all of its modes. */
export function listThresholds(
  calculator: Calculator,
  diameterUnit: DiameterUnit,
): ThresholdTable[] {
  return calculator.kind === 'score'
    ? listScoreThresholds(calculator, false, diameterUnit)
    : listMethodThresholds(calculator, calculator.methods, diameterUnit);
}
