import {
  getMeasurementCalculator,
  getScoreCalculator,
} from '../../../../test/support/calculatorForms';
import { editContent } from '../../../../test/support/shippedContent';
import type { Content } from '../contentSchema';
import { checkCalculatorContent } from './checkCalculatorContent';

function listConditions(content: Content, calculatorId: string) {
  return getMeasurementCalculator(calculatorId, content)
    .methods.flatMap(({ bands }) => bands)
    .flatMap(({ conditions }) => conditions);
}

function setVtiOperators(content: Content, operators: ('<' | '<=' | '>' | '>=')[]) {
  listConditions(content, 'vti').forEach((condition, index) => {
    condition.operator = operators[index] ?? condition.operator;
  });
}

test.each<[string, (copy: Content) => unknown, string]>([
  ['a gap at a threshold', (copy) => setVtiOperators(copy, ['>', '<']), 'found 0'],
  ['an overlap at a threshold', (copy) => setVtiOperators(copy, ['>=', '<=']), 'found 2'],
  [
    'a gap in a two-value table',
    (copy) => getMeasurementCalculator('ivc', copy).methods[0]?.bands.pop(),
    'found 0',
  ],
  ['a gap in the score', (copy) => getScoreCalculator(copy).bands.pop(), 'found 0'],
  [
    'a band on an optional value',
    (copy) => Object.assign(listConditions(copy, 'cardiac_output')[0] ?? {}, { valueId: 'height' }),
    'Band valueId "height" is not always available',
  ],
  [
    'a threshold outside the gauge',
    (copy) => listConditions(copy, 'vti').forEach((condition) => (condition.threshold = 99)),
    'must span the thresholds [99]',
  ],
  [
    'a formula without its field',
    (copy) => getMeasurementCalculator('rv_pressure', copy).fields.pop(),
    'Unknown formula fieldId "right_atrial_pressure"',
  ],
  [
    'a mode without a method',
    (copy) => getMeasurementCalculator('ivc', copy).methods.pop(),
    'Mode "mechanical" has no method',
  ],
  [
    'an unknown source',
    (copy) => getScoreCalculator(copy).bands[0]?.sourceIds.push('missing'),
    'Unknown sourceId "missing"',
  ],
  [
    'a criterion without its group',
    (copy) => getScoreCalculator(copy).groups.pop(),
    'Unknown group "imaging"',
  ],
])('%s is an error', (_, edit, expectedText) => {
  expect(checkCalculatorContent(editContent(edit))).toContainEqual(
    expect.stringContaining(expectedText),
  );
});
