import type {
  ScoreCalculator,
  TamponadeCriterion,
  Verdict,
} from '../content/schemas/calculatorSchema';
import type { Calculation } from './calculation';
import { classifyResult } from './classifyResult';
import { describeVerdict } from './describeVerdict';
import type { Observation, Quantity } from './quantity';

/** The `valueId` in the conditions of a score's bands. */
export const SCORE_VALUE_ID = 'total';

export interface ScoreResult {
  verdict: Verdict;
  calculation: Calculation;
}

/** Checks or unchecks a criterion or an override. Checking unchecks the rest of its exclusive group. */
export function toggleScoreItem(
  criteria: readonly TamponadeCriterion[],
  checkedIds: readonly string[],
  itemId: string,
): string[] {
  if (checkedIds.includes(itemId)) return checkedIds.filter((id) => id !== itemId);
  const exclusiveGroup = criteria.find(({ id }) => id === itemId)?.exclusiveGroup;
  const excludedIds = criteria
    .filter((criterion) => exclusiveGroup && criterion.exclusiveGroup === exclusiveGroup)
    .map(({ id }) => id);
  return [...checkedIds.filter((id) => !excludedIds.includes(id)), itemId];
}

/** Sums the checked criteria of one group, or of all groups without `groupId`. */
export function sumPoints(
  criteria: readonly TamponadeCriterion[],
  checkedIds: readonly string[],
  groupId?: string,
): Quantity {
  const value = criteria
    .filter(({ id, group }) => checkedIds.includes(id) && (!groupId || group === groupId))
    .reduce((total, { points }) => total + points, 0);
  return { value, unit: '' };
}

export function getPoints(criterion: TamponadeCriterion): Quantity {
  return { value: criterion.points, unit: '', isSigned: true };
}

/** Returns the verdict of the checked override with the highest priority. */
function findOverrideVerdict(
  calculator: ScoreCalculator,
  checkedIds: readonly string[],
): Verdict | undefined {
  return calculator.overrideVerdicts.find(({ overrides }) =>
    overrides.some(({ id }) => checkedIds.includes(id)),
  );
}

/** Returns `undefined` while nothing is checked: an untouched checklist is not a low score. */
export function evaluateScore(
  calculator: ScoreCalculator,
  criteria: readonly TamponadeCriterion[],
  checkedIds: readonly string[],
): ScoreResult | undefined {
  const inputs: Observation[] = [
    ...calculator.overrideVerdicts
      .flatMap(({ overrides }) => overrides)
      .map(({ id, label }) => ({ id, label, value: 'Yes' })),
    ...criteria.map((criterion) => ({
      id: criterion.id,
      label: criterion.label,
      value: getPoints(criterion),
    })),
  ].filter(({ id }) => checkedIds.includes(id));
  if (inputs.length === 0) return undefined;

  const total = sumPoints(criteria, checkedIds);
  const verdict =
    findOverrideVerdict(calculator, checkedIds) ??
    classifyResult(calculator.bands, { [SCORE_VALUE_ID]: total.value });
  const calculation: Calculation = {
    ...describeVerdict(calculator, verdict),
    inputs,
    resultLabel: calculator.resultLabel,
    result: total,
    secondaryResults: calculator.groups.map(({ id, label }) => ({
      id,
      label: `${label} points`,
      value: sumPoints(criteria, checkedIds, id),
    })),
  };
  return { verdict, calculation };
}
