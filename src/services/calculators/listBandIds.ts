import type { Calculator } from '../content/schemas/calculatorSchema';

/** Returns each `bandId` that a calculation of `calculator` can have, once. */
export function listBandIds(calculator: Calculator): string[] {
  const verdicts =
    calculator.kind === 'score'
      ? [...calculator.bands, ...calculator.overrideVerdicts]
      : calculator.methods.flatMap((method) => method.bands);
  return [...new Set(verdicts.map((verdict) => verdict.id))];
}
