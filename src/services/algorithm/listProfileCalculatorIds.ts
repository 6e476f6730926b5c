import type { Content } from '../content/contentSchema';
import type { Profile } from '../content/schemas/profileSchema';

/**
 * Returns the calculators of a profile that was opened from a result. One that a ranking rule
 * controls is listed only when that result offers it, as `offeredCalculatorId`.
 */
export function listProfileCalculatorIds(
  content: Content,
  profile: Profile,
  offeredCalculatorId: string | undefined,
): string[] {
  const controlledIds = content.algorithms.flatMap(({ profileRules }) =>
    profileRules.map((rule) => rule.calculator?.calculatorId),
  );
  return profile.calculatorIds.filter(
    (id) => id === offeredCalculatorId || !controlledIds.includes(id),
  );
}
