import { buildCalculation } from '../../../test/support/recordBuilders';
import { compareMeasurements } from './compareMeasurements';

const earlier = buildCalculation();

function listMeasurements(...args: Parameters<typeof compareMeasurements>) {
  return compareMeasurements(...args).flatMap(({ measurements }) => measurements);
}

test('pairs the result and the inputs of the same quantity', () => {
  const current = buildCalculation({
    result: { value: 25, unit: '%' },
    inputs: [{ id: 'max', label: 'Maximum', value: { value: 24, unit: 'mm' } }],
  });
  expect(listMeasurements([earlier], [current])).toMatchObject([
    { label: 'Collapsibility', earlierValue: { value: 63.6 }, currentValue: { value: 25 } },
    { label: 'Interpretation' },
    { label: 'Maximum', earlierValue: { value: 22 }, currentValue: { value: 24 } },
  ]);
});

test('omits the earlier interpretation beside a time-critical one', () => {
  const measurements = listMeasurements([earlier], [buildCalculation({ tone: 'critical' })]);
  expect(measurements.map(({ label }) => label)).toEqual(['Collapsibility', 'Maximum']);
});

test('does not pair collapsibility with distensibility', () => {
  const current = buildCalculation({ resultLabel: 'Distensibility' });
  expect(listMeasurements([earlier], [current])).toMatchObject([
    { label: 'Collapsibility', currentValue: undefined },
    { label: 'Distensibility', earlierValue: undefined },
  ]);
});

test('does not pair inputs whose units differ', () => {
  const current = buildCalculation({
    inputs: [{ id: 'max', label: 'Maximum', value: { value: 2.2, unit: 'cm' } }],
  });
  expect(listMeasurements([earlier], [current]).slice(2)).toMatchObject([
    { currentValue: undefined },
    { earlierValue: undefined },
  ]);
});

test('lists only the result of a calculation that was not repeated', () => {
  expect(listMeasurements([earlier], [])).toMatchObject([
    { earlierValue: earlier.result, currentValue: undefined },
  ]);
});
