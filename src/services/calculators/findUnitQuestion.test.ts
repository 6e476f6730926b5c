import { evaluateTexts, getMeasurementCalculator } from '../../../test/support/calculatorForms';
import { evaluateMeasurement } from './evaluateMeasurement';
import { setEntryText, type MeasurementForm } from './measurementForm';

function requireQuestion(...args: Parameters<typeof evaluateTexts>) {
  const evaluation = evaluateTexts(...args);
  if (evaluation.status !== 'unitUnconfirmed') throw new Error(`Status is ${evaluation.status}`);
  return evaluation.question;
}

function evaluateIvcForm(form: MeasurementForm) {
  return evaluateMeasurement(getMeasurementCalculator('ivc'), form, 'mm');
}

test.each([
  ['2.5', '2.3', '25 and 23 mm'],
  ['2,2', '0,8', '22 and 8 mm'],
  ['4', '3', '40 and 30 mm'],
  ['2.1', '0', '21 and 0 mm'],
])('IVC %s / %s in mm fields offers %s', (max, min, convertedText) => {
  expect(requireQuestion('ivc', [max, min]).convertedText).toBe(convertedText);
});

test.each([
  ['4.1', '3', 'valid'],
  ['2.5', '', 'incomplete'],
  ['2.5', '15', 'invalid'],
  ['0', '0', 'invalid'],
])('IVC %s / %j in mm fields is %s without a question', (max, min, status) => {
  expect(evaluateTexts('ivc', [max, min]).status).toBe(status);
});

test('converting interprets the converted diameters', () => {
  const { convertedForm } = requireQuestion('ivc', ['2.5', '2.3']);
  expect(evaluateIvcForm(convertedForm)).toMatchObject({
    result: { band: { id: 'high_pressure' } },
  });
});

test('keeping interprets the diameters as typed', () => {
  const { keptForm } = requireQuestion('ivc', ['2.5', '2.3']);
  expect(evaluateIvcForm(keptForm)).toMatchObject({
    result: { band: { id: 'intermediate_pressure' } },
  });
});

test('an edit after keeping asks again', () => {
  const { keptForm } = requireQuestion('ivc', ['2.5', '2.3']);
  const editedForm = setEntryText(keptForm, 'max_diameter', 0, '2.6');
  expect(evaluateIvcForm(editedForm).status).toBe('unitUnconfirmed');
});

test('a pleural separation of 10 in a cm field offers 1 cm', () => {
  expect(requireQuestion('pleural_volume', ['10'], { diameterUnit: 'cm' })).toMatchObject({
    suspectedUnit: 'mm',
    convertedText: '1 cm',
  });
});
