import type { Calculator, Verdict } from '../content/schemas/calculatorSchema';
import type { Calculation } from './calculation';

/** Returns the part of a `Calculation` that is copied from content. */
export function describeVerdict(
  calculator: Calculator,
  verdict: Verdict,
  cautions: readonly string[] = [],
): Omit<Calculation, 'inputs' | 'resultLabel' | 'result' | 'secondaryResults'> {
  return {
    calculatorId: calculator.id,
    calculatorName: calculator.name,
    calculatorShortName: calculator.shortName,
    bandId: verdict.id,
    interpretation: verdict.interpretation,
    tone: verdict.tone,
    notes: verdict.detail ? [verdict.detail, ...cautions] : [...cautions],
    cautions: [...cautions],
  };
}
