import fc from 'fast-check';
import { listStepNodes } from '../../src/services/content/listStepNodes';
import { content } from '../../test/support/shippedContent';
import { caseFindingsSchema, type CaseFindings } from './caseSchema';
import { selectAnswers } from './selectAnswers';

const findingsArbitrary: fc.Arbitrary<CaseFindings> = fc.record(
  Object.fromEntries(
    Object.entries(caseFindingsSchema.entries).map(([key, { wrapped }]) => [
      key,
      wrapped.type === 'boolean' ? fc.boolean() : fc.constantFrom(...wrapped.options),
    ]),
  ),
  { requiredKeys: [] },
);

describe.each(content.algorithms)('$id', (algorithm) => {
  test('any findings select only steps and options that exist', () => {
    const steps = listStepNodes(algorithm);
    const property = fc.property(findingsArbitrary, (findings) => {
      for (const [nodeId, optionId] of Object.entries(selectAnswers(algorithm.id, findings))) {
        const optionIds = steps.find(({ id }) => id === nodeId)?.options.map(({ id }) => id);
        expect(optionIds).toContain(optionId ?? 'indeterminate');
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('no findings answer no step', () => {
    expect(Object.values(selectAnswers(algorithm.id, {})).filter(Boolean)).toEqual([]);
  });
});

test.each<[string, CaseFindings, Record<string, string>]>([
  [
    'a lung point implies absent sliding',
    { lungPoint: true },
    { lung_sliding: 'absent', absent_sliding: 'lung_point' },
  ],
  ['collapse implies an effusion', { chamberCollapse: true }, { pericardium: 'collapse' }],
  [
    'a shred sign implies a consolidation',
    { shredSign: true },
    { consolidation: 'present', consolidation_type: 'dynamic' },
  ],
  [
    'a valve lesion outranks a normal LVEF',
    { lvFunction: 'normal', severeValveOrMechanicalLesion: true },
    { left_heart: 'valve_lesion' },
  ],
  [
    'one abnormal RV sign outranks a normal one',
    { rvDilated: false, rvDysfunction: true },
    { right_ventricle: 'abnormal' },
  ],
])('%s', (_title, findings, expectedAnswers) => {
  expect(selectAnswers('dyspnea', findings)).toMatchObject(expectedAnswers);
});

test('a plethoric IVC on a ventilator is answered Intermediate', () => {
  const answers = selectAnswers('shock', { ivc: 'plethoric', ventilation: 'mechanical' });
  expect(answers.ivc).toBe('intermediate');
});
