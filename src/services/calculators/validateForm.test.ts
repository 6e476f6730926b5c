import { evaluateTexts } from '../../../test/support/calculatorForms';
import { content } from '../../../test/support/shippedContent';

function listMessages(...args: Parameters<typeof evaluateTexts>) {
  const evaluation = evaluateTexts(...args);
  return evaluation.status === 'invalid' ? evaluation.errors.map(({ message }) => message) : [];
}

const measurementIds = content.calculators
  .filter(({ kind }) => kind === 'measurement')
  .map(({ id }) => id);

describe.each(measurementIds)('%s', (calculatorId) => {
  test.each(['1.2.3', '2e1', '18x', '-5'])('%j is an error', (text) => {
    expect(listMessages(calculatorId, [text])).toEqual([expect.stringContaining('Use digits')]);
  });

  test.each(['18.', '18,'])('%j is read as 18', (text) => {
    expect(evaluateTexts(calculatorId, [text])).toEqual(evaluateTexts(calculatorId, ['18']));
  });

  test('an empty form is incomplete', () => {
    expect(evaluateTexts(calculatorId, [])).toEqual({ status: 'incomplete' });
  });
});

test.each(['0', '0.9', '60.1', '205', '9'.repeat(300)])(
  'a baseline VTI of %s names the limits',
  (text) => {
    expect(listMessages('vti', [text, '20'])).toEqual([expect.stringContaining('1–60 cm')]);
  },
);

test('the limits themselves are valid', () => {
  expect(evaluateTexts('vti', ['1', '60']).status).toBe('valid');
});

test('a minimum above the maximum is an error on the minimum', () => {
  expect(evaluateTexts('ivc', ['10', '15'])).toMatchObject({
    errors: [{ fieldId: 'min_diameter', message: 'Cannot be larger than the maximum diameter.' }],
  });
});

test.each([
  ['mm', '20', 'Enter 1–40 mm. For complete collapse, enter 1 mm.'],
  ['cm', '2', 'Enter 0.1–4 cm. For complete collapse, enter 0.1 cm.'],
] as const)('a minimum of 0 %s says what to enter', (diameterUnit, max, message) => {
  expect(listMessages('ivc', [max, '0'], { diameterUnit })).toEqual([message]);
});

test.each([
  ['vti', ['205'], 'mm', 'If 205 is in mm, enter 20.5.'],
  ['vti', ['0.185'], 'mm', 'If 0.185 is in m, enter 18.5.'],
  ['ivc', ['22'], 'cm', 'If 22 is in mm, enter 2.2.'],
  ['cardiac_output', ['2,1'], 'mm', 'If 2.1 is in cm, enter 21.'],
  ['cardiac_output', ['21'], 'cm', 'If 21 is in mm, enter 2.1.'],
  ['cardiac_output', ['20', '20', '70', '1.75'], 'mm', 'If 1.75 is in m, enter 175.'],
  ['filling_pressure', ['0.8'], 'mm', 'If 0.8 is in m/s, enter 80.'],
  ['filling_pressure', ['80', '0.07'], 'mm', 'If 0.07 is in m/s, enter 7.'],
  ['rv_pressure', ['270'], 'mm', 'If 270 is in cm/s, enter 2.7.'],
  ['pleural_volume', ['3.5'], 'mm', 'If 3.5 is in cm, enter 35.'],
] as const)('%s %j with diameters in %s names the likely unit', (id, texts, diameterUnit, hint) => {
  expect(listMessages(id, [...texts], { diameterUnit })).toEqual([expect.stringContaining(hint)]);
});
