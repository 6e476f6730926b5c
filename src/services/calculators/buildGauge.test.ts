import { getMeasurementCalculator, requireResult } from '../../../test/support/calculatorForms';
import { buildGauge } from './buildGauge';

function buildResultGauge(calculatorId: string, texts: string[]) {
  const { method, values } = requireResult(calculatorId, texts);
  return buildGauge(getMeasurementCalculator(calculatorId), method, values, 'mm');
}

test.each([
  ['22', '8', [false, false, true]],
  ['24', '12', [false, true, false]],
  ['25', '20', [true, false, false]],
  ['20', '10', [true, true, false]],
])('IVC %s / %s activates the segments of its band', (max, min, expectedStates) => {
  const segments = buildResultGauge('ivc', [max, min])?.segments;
  expect(segments?.map(({ isActive }) => isActive)).toEqual(expectedStates);
});

test('a value beyond the track puts the marker at its end', () => {
  expect(buildResultGauge('vti', ['10', '30'])?.markerPosition).toBe(1);
});

test('a track that does not show the result is labeled', () => {
  expect(buildResultGauge('cardiac_output', ['20', '20', '70'])?.label).toBe('LVOT VTI, cm');
});
