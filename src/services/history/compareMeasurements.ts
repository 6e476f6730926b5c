import type { Calculation } from '../calculators/calculation';
import type { Observation } from '../calculators/quantity';

/** One quantity in both records. A side is `undefined` when that record does not hold it. */
export interface MeasurementComparison {
  id: string;
  label: string;
  earlierValue: Observation['value'] | undefined;
  currentValue: Observation['value'] | undefined;
}

interface CalculationComparison {
  id: string;
  calculatorName: string;
  /** The result first. Its interpretation and inputs follow only when both records hold it. */
  measurements: MeasurementComparison[];
}

interface Pair<Item> {
  id: string;
  /** `current` if present, else `earlier`. */
  latest: Item;
  earlier: Item | undefined;
  current: Item | undefined;
}

function pairById<Item>(
  earlierItems: readonly Item[],
  currentItems: readonly Item[],
  getId: (item: Item) => string,
): Pair<Item>[] {
  const latestById = new Map([...earlierItems, ...currentItems].map((item) => [getId(item), item]));
  return [...latestById].map(([id, latest]) => ({
    id,
    latest,
    earlier: earlierItems.find((item) => getId(item) === id),
    current: currentItems.find((item) => getId(item) === id),
  }));
}

/** One calculator can yield unlike quantities, such as IVC collapsibility and distensibility. */
function getResultId({ calculatorId, resultLabel, result }: Calculation): string {
  return `${calculatorId}/${resultLabel}/${result.unit}`;
}

function getObservationId({ id, value }: Observation): string {
  return typeof value === 'string' ? id : `${id}/${value.unit}`;
}

function listDetails(calculation: Calculation, hasInterpretation: boolean): Observation[] {
  const { interpretation, secondaryResults, inputs } = calculation;
  const verdict = { id: 'interpretation', label: 'Interpretation', value: interpretation };
  return [...(hasInterpretation ? [verdict] : []), ...secondaryResults, ...inputs];
}

function compareDetails(earlier: Calculation, current: Calculation): MeasurementComparison[] {
  // An earlier verdict, such as a deferral, must not be read beside a time-critical one.
  const hasInterpretation = current.tone !== 'critical';
  const earlierDetails = listDetails(earlier, hasInterpretation);
  const currentDetails = listDetails(current, hasInterpretation);
  return pairById(earlierDetails, currentDetails, getObservationId).map((pair) => ({
    id: pair.id,
    label: pair.latest.label,
    earlierValue: pair.earlier?.value,
    currentValue: pair.current?.value,
  }));
}

/** Pairs calculations that yield the same quantity. Any other calculation is listed on its own. */
export function compareMeasurements(
  earlierCalculations: readonly Calculation[],
  currentCalculations: readonly Calculation[],
): CalculationComparison[] {
  return pairById(earlierCalculations, currentCalculations, getResultId).map(
    ({ id, latest, earlier, current }) => ({
      id,
      calculatorName: latest.calculatorName,
      measurements: [
        {
          id,
          label: latest.resultLabel,
          earlierValue: earlier?.result,
          currentValue: current?.result,
        },
        ...(earlier && current ? compareDetails(earlier, current) : []),
      ],
    }),
  );
}
