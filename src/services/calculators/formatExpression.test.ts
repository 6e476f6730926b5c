import { getMeasurementCalculator, requireResult } from '../../../test/support/calculatorForms';
import { formatExpression } from './formatExpression';

test.each([
  ['ivc', ['22', '8'], 'mm', '(22 mm − 8 mm) ÷ 22 mm × 100'],
  ['ivc', ['2.2', '0.8'], 'cm', '(2.2 cm − 0.8 cm) ÷ 2.2 cm × 100'],
  ['pleural_volume', ['35'], 'mm', '35 mm × 20 mL/mm'],
  ['pleural_volume', ['3.5'], 'cm', '3.5 cm × 200 mL/cm'],
  ['rv_pressure', ['2.7', '0'], 'mm', '4 × (2.7 m/s)² + 0 mmHg'],
] as const)('%s %j in %s reads %s', (calculatorId, texts, diameterUnit, expression) => {
  const { method, values } = requireResult(calculatorId, [...texts], { diameterUnit });
  const calculator = getMeasurementCalculator(calculatorId);
  expect(formatExpression(calculator, method, values, diameterUnit)).toBe(expression);
});
