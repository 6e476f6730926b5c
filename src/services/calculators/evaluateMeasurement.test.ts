import {
  evaluateTexts,
  getMeasurementCalculator,
  requireResult,
} from '../../../test/support/calculatorForms';
import { editContent } from '../../../test/support/shippedContent';
import type { Calculation } from './calculation';
import { formatValue } from './quantity';

function formatSecondaryResults({ secondaryResults }: Calculation) {
  return secondaryResults.map(({ value }) => formatValue(value, 'mm'));
}

describe('VTI variation', () => {
  test.each([
    ['18', '20.5', '+13.9%', 'responsive'],
    ['18', '20,5', '+13.9%', 'responsive'],
    [' 18 ', '20.50', '+13.9%', 'responsive'],
    ['18.', '20.5', '+13.9%', 'responsive'],
    ['18,', '20.5', '+13.9%', 'responsive'],
    ['17', '18.7', '+10.0%', 'responsive'],
    ['20.1', '22.1', '+10.0%', 'responsive'],
    ['20', '21.9', '+9.5%', 'unresponsive'],
    ['20', '18', '−10.0%', 'unresponsive'],
    ['20', '20', '0.0%', 'unresponsive'],
    ['16', '17', '+6.3%', 'unresponsive'],
    ['16', '15', '−6.3%', 'unresponsive'],
  ])('%j to %j is %s, %s', (baseline, post, expectedText, expectedBandId) => {
    const { result, bandId } = requireResult('vti', [baseline, post]).calculation;
    expect([formatValue(result, 'mm'), bandId]).toEqual([expectedText, expectedBandId]);
  });

  test.each([
    ['21.9', false],
    ['22', true],
    ['23', true],
    ['23.1', false],
  ])('20 to %s is near measurement error: %s', (post, isNearError) => {
    const { notes } = requireResult('vti', ['20', post]).calculation;
    expect(notes.some((note) => note.includes('near measurement error'))).toBe(isNearError);
  });

  test('a misplaced decimal mark within the limits raises a caution', () => {
    expect(requireResult('vti', ['1.8', '20.5']).cautions).toEqual([
      expect.stringContaining('Check both entries'),
    ]);
  });

  test('the challenge type is recorded', () => {
    const { inputs } = requireResult('vti', ['18', '20'], { modeId: 'mini_bolus' }).calculation;
    expect(inputs[0]).toEqual({ id: 'mode', label: 'Challenge', value: 'Mini-bolus' });
  });

  test('a threshold changed in content changes the verdict', () => {
    const content = editContent((copy) => {
      const bands = getMeasurementCalculator('vti', copy).methods.flatMap(({ bands }) => bands);
      for (const condition of bands.flatMap((band) => band.conditions)) condition.threshold = 15;
    });
    expect(requireResult('vti', ['18', '20.5'], { content }).band.id).toBe('unresponsive');
  });
});

describe('beat averaging', () => {
  const texts = [
    ['17', '18', '19'],
    ['20', '', '21'],
  ];

  test('the result compares the means and skips empty beats', () => {
    expect(requireResult('vti', texts).calculation.result.value).toBe(13.9);
  });

  test('the record holds each beat', () => {
    const { inputs } = requireResult('vti', texts).calculation;
    expect(inputs.map(({ value }) => formatValue(value, 'mm'))).toEqual([
      'Passive leg raise',
      '18 cm',
      '17, 18, 19 cm',
      '20.5 cm',
      '20, 21 cm',
    ]);
  });

  test('an invalid beat blocks the result although the mean is in range', () => {
    expect(evaluateTexts('vti', [['18', '61'], '20'])).toMatchObject({
      errors: [{ fieldId: 'baseline_vti', beatIndex: 1 }],
    });
  });
});

describe('IVC', () => {
  test.each([
    ['22', '8', '63.6%', 'low_pressure', '8 mmHg (5–10)'],
    ['18.3', '3.8', '79.2%', 'low_pressure', '3 mmHg (0–5)'],
    ['20', '10', '50.0%', 'intermediate_pressure', '8 mmHg (5–10)'],
    ['25', '17', '32.0%', 'indeterminate_pressure', '15 mmHg (10–20)'],
    ['18', '16', '11.1%', 'intermediate_pressure', '8 mmHg (5–10)'],
    ['21', '20', '4.8%', 'intermediate_pressure', '8 mmHg (5–10)'],
    ['25', '23', '8.0%', 'high_pressure', '15 mmHg (10–20)'],
    ['25', '20', '20.0%', 'high_pressure', '15 mmHg (10–20)'],
    ['20', '20', '0.0%', 'intermediate_pressure', '8 mmHg (5–10)'],
    ['20', '16.8', '16.0%', 'intermediate_pressure', '8 mmHg (5–10)'],
  ])('spontaneous %s / %s is %s, %s, ASE %s', (max, min, ...expected) => {
    const { calculation } = requireResult('ivc', [max, min]);
    expect([
      formatValue(calculation.result, 'mm'),
      calculation.bandId,
      ...formatSecondaryResults(calculation),
    ]).toEqual(expected);
  });

  test.each([
    ['23.6', '20', 18, 'not_distensible'],
    ['20', '16.8', 19, 'distensible'],
  ])('mechanical %s / %s is %d, %s', (max, min, value, bandId) => {
    expect(requireResult('ivc', [max, min], { modeId: 'mechanical' }).calculation).toMatchObject({
      resultLabel: 'Distensibility',
      result: { value },
      bandId,
      secondaryResults: [],
    });
  });

  test('distensibility is recorded with the conditions under which it holds', () => {
    const { notes } = requireResult('ivc', ['20', '16'], { modeId: 'mechanical' }).calculation;
    expect(notes).toEqual([expect.stringContaining('passive ventilation')]);
  });

  test('diameters typed in cm give the same record as in mm', () => {
    expect(requireResult('ivc', ['2.11', '1.83'], { diameterUnit: 'cm' }).calculation).toEqual(
      requireResult('ivc', ['21.1', '18.3']).calculation,
    );
  });
});

describe('cardiac output', () => {
  test('20 mm, 20 cm, 70 bpm, 175 cm and 70 kg give all four outputs', () => {
    const { calculation } = requireResult('cardiac_output', ['20', '20', '70', '175', '70']);
    expect([formatValue(calculation.result, 'mm'), ...formatSecondaryResults(calculation)]).toEqual(
      ['4.4 L/min', '63 mL', '1.84 m²', '2.4 L/min/m²'],
    );
  });

  test('height without weight gives no index', () => {
    const { calculation } = requireResult('cardiac_output', ['20', '20', '70', '175']);
    expect(formatSecondaryResults(calculation)).toEqual(['63 mL']);
  });

  test.each([
    ['15.9', 'low_vti'],
    ['16', 'borderline_vti'],
    ['17.9', 'borderline_vti'],
    ['18', 'preserved_vti'],
  ])('a VTI of %s is %s', (vti, bandId) => {
    expect(requireResult('cardiac_output', ['20', vti, '90']).band.id).toBe(bandId);
  });

  test('a low output is never reported as merely preserved', () => {
    expect(requireResult('cardiac_output', ['20', '20', '35']).calculation).toMatchObject({
      interpretation: 'Preserved VTI, but low output',
      tone: 'warning',
    });
  });

  test('a low index raises a caution when the output is in range', () => {
    expect(requireResult('cardiac_output', ['20', '20', '70', '195', '130']).cautions).toEqual([
      expect.stringContaining('cardiac index'),
    ]);
  });
});

describe('LV filling pressure', () => {
  test.each([
    ['84', '6', '', 'Septal E/e′', 14, 'not_raised'],
    ['90', '6', '', 'Septal E/e′', 15, 'raised'],
    ['77', '', '6', 'Lateral E/e′', 12.8, 'not_raised'],
    ['78', '', '6', 'Lateral E/e′', 13, 'raised'],
    ['98', '4', '10', 'Average E/e′', 14, 'raised'],
    ['80', '8', '12', 'Average E/e′', 8, 'indeterminate'],
    ['70', '8', '12', 'Average E/e′', 7, 'normal'],
  ])('E %s, septal %j, lateral %j is %s %d, %s', (e, septal, lateral, label, value, bandId) => {
    expect(requireResult('filling_pressure', [e, septal, lateral]).calculation).toMatchObject({
      resultLabel: label,
      result: { value },
      bandId,
    });
  });

  test('E without an e′ is incomplete', () => {
    expect(evaluateTexts('filling_pressure', ['80']).status).toBe('incomplete');
  });
});

describe('RV systolic pressure', () => {
  test.each([
    ['2.7', '5', 34, 'normal'],
    ['2.5', '9.5', 35, 'mild'],
    ['3', '0', 36, 'mild'],
    ['3', '14', 50, 'moderate'],
    ['4', '6', 70, 'severe'],
  ])('%s m/s and %s mmHg is %d, %s', (velocity, atrialPressure, value, bandId) => {
    expect(requireResult('rv_pressure', [velocity, atrialPressure]).calculation).toMatchObject({
      result: { value, unit: 'mmHg' },
      bandId,
    });
  });
});

test('a pleural separation of 35 mm is 700 mL', () => {
  const { result } = requireResult('pleural_volume', ['35']).calculation;
  expect(formatValue(result, 'mm')).toBe('700 mL');
});
