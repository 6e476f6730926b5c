import type { Band, Calculator, Method, Verdict } from '../content/schemas/calculatorSchema';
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

export function describeThreshold(verdict: Verdict, rule: string): Threshold {
  return { rule, outcome: verdict.interpretation, sourceIds: verdict.sourceIds, verdict };
}

export function describeBands(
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
    ...(cautions.length > 0 ? [{ title: 'Cautions', thresholds: cautions }] : []),
  ];
}

/** Returns every threshold of `calculator` as text, for all of its modes. */
export function listThresholds(
  calculator: Calculator,
  diameterUnit: DiameterUnit,
): ThresholdTable[] {
  if (calculator.kind === 'measurement') {
    return listMethodThresholds(calculator, calculator.methods, diameterUnit);
  }
  const thresholds = [
    ...calculator.overrideVerdicts.map((verdict) => describeThreshold(verdict, verdict.rule)),
    ...describeBands(calculator, calculator.bands, diameterUnit),
  ];
  return [{ title: 'Thresholds', thresholds }];
}
