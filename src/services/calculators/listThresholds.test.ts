import { getMeasurementCalculator } from '../../../test/support/calculatorForms';
import { content } from '../../../test/support/shippedContent';
import { listThresholds } from './listThresholds';

test.each([
  ['mm', 'Collapsibility above 20%, at most 50% · Maximum diameter above 21 mm'],
  ['cm', 'Collapsibility above 20%, at most 50% · Maximum diameter above 2.1 cm'],
] as const)('a rule is worded from its conditions, in %s', (diameterUnit, rule) => {
  const [table] = listThresholds(getMeasurementCalculator('ivc'), diameterUnit);
  expect(table?.thresholds.map((threshold) => threshold.rule)).toContain(rule);
});

test('with diameters in cm, no threshold mentions mm', () => {
  const tables = content.calculators.flatMap((calculator) => listThresholds(calculator, 'cm'));
  expect(JSON.stringify(tables)).not.toMatch(/\d mm\b/);
});
