import { listBandLimits, meetsConditions, type Values } from '../../calculators/classifyResult';
import type { Band } from '../schemas/calculatorSchema';

/** Smaller than the resolution of any input or output. */
const BOUNDARY_OFFSET = 1e-4;

/** Returns every combination of values at, just below and just above each threshold. */
function listBoundaryCases(bands: readonly Band[]): Values[] {
  const valueIds = new Set(bands.flatMap((band) => band.conditions.map(({ valueId }) => valueId)));
  let boundaryCases: Values[] = [{}];
  for (const valueId of valueIds) {
    const values = listBandLimits(bands, valueId).flatMap((limit) => [
      limit - BOUNDARY_OFFSET,
      limit,
      limit + BOUNDARY_OFFSET,
    ]);
    boundaryCases = boundaryCases.flatMap((boundaryCase) =>
      values.map((value) => ({ ...boundaryCase, [valueId]: value })),
    );
  }
  return boundaryCases;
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
  for (const boundaryCase of listBoundaryCases(bands)) {
    const matchCount = bands.filter((band) =>
      meetsConditions(band.conditions, boundaryCase),
    ).length;
    if (matchCount !== 1) {
      return [
        `Expected 1 band for ${JSON.stringify(boundaryCase)} in ${location}, found ${matchCount}`,
      ];
    }
  }
  return [];
}
