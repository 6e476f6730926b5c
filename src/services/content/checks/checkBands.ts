import { listBandLimits, meetsConditions, type Values } from '../../calculators/classifyResult';
import type { Band } from '../schemas/calculatorSchema';

/** Smaller than the resolution of any input or output. */
const PROBE_OFFSET = 1e-4;

/** Returns every combination of values at, just below and just above each threshold. */
function listProbes(bands: readonly Band[]): Values[] {
  const valueIds = new Set(bands.flatMap((band) => band.conditions.map(({ valueId }) => valueId)));
  let probes: Values[] = [{}];
  for (const valueId of valueIds) {
    const values = listBandLimits(bands, valueId).flatMap((limit) => [
      limit - PROBE_OFFSET,
      limit,
      limit + PROBE_OFFSET,
    ]);
    probes = probes.flatMap((probe) => values.map((value) => ({ ...probe, [valueId]: value })));
  }
  return probes;
}

/** Checks that `bands` refer only to `valueIds`, and have neither a gap nor an overlap. */
export function checkBands(
  bands: readonly Band[],
  valueIds: readonly string[],
  location: string,
): string[] {
  const unknownCondition = bands
    .flatMap((band) => band.conditions)
    .find(({ valueId }) => !valueIds.includes(valueId));
  if (unknownCondition) {
    return [`Band valueId "${unknownCondition.valueId}" is not always available in ${location}`];
  }
  for (const probe of listProbes(bands)) {
    const matchCount = bands.filter((band) => meetsConditions(band.conditions, probe)).length;
    if (matchCount !== 1) {
      return [`Expected 1 band for ${JSON.stringify(probe)} in ${location}, found ${matchCount}`];
    }
  }
  return [];
}
