import {
  buildProfile,
  buildResult,
  buildRunRecord,
  buildStep,
} from '../../../test/support/recordBuilders';
import { compareFindings, compareProfiles } from './compareFindings';
import { createPredecessor } from './createRecord';

describe('compareFindings', () => {
  test.each([
    ['low', 'normal', 'changed'],
    ['low', 'low', 'unchanged'],
    ['low', undefined, 'notReassessed'],
    ['low', 'indeterminate', 'notReassessed'],
    [undefined, 'normal', 'newlyAssessed'],
    ['indeterminate', 'low', 'newlyAssessed'],
  ])('%s then %s is %s', (earlierOptionId, currentOptionId, status) => {
    expect(
      compareFindings([buildStep('vti', earlierOptionId)], [buildStep('vti', currentOptionId)]),
    ).toMatchObject([{ status }]);
  });

  test('a follow-up that no longer applies is not reassessed', () => {
    expect(compareFindings([buildStep('leg_raise', 'responsive')], [])).toMatchObject([
      { status: 'notReassessed', currentAnswer: undefined },
    ]);
  });

  test('a step that neither run assessed is omitted', () => {
    expect(compareFindings([buildStep('vti')], [buildStep('vti', 'indeterminate')])).toEqual([]);
  });

  test('an answer that newer content rewords is unchanged', () => {
    const rewordedStep = {
      ...buildStep('vti', 'low'),
      answer: { optionId: 'low', label: 'Reduced', summary: 'Reduced VTI' },
    };
    expect(compareFindings([buildStep('vti', 'low')], [rewordedStep])).toMatchObject([
      { status: 'unchanged' },
    ]);
  });
});

describe('compareProfiles', () => {
  const tamponade = buildProfile('Tamponade');
  const hypovolemia = buildProfile('Hypovolemia');
  const predecessor = createPredecessor(
    buildRunRecord({
      result: buildResult({ likely: [tamponade], steps: [buildStep('pericardium', 'collapse')] }),
    }),
  );

  test('a profile that only lost first rank is still listed', () => {
    const result = buildResult({ likely: [hypovolemia, tamponade] });
    expect(compareProfiles(predecessor, result).currentNames).toEqual(['Hypovolemia', 'Tamponade']);
  });

  test('a profile that is gone while a step was skipped is unconfirmed', () => {
    const result = buildResult({ likely: [], steps: [buildStep('pericardium')] });
    expect(compareProfiles(predecessor, result).unconfirmedNames).toEqual(['Tamponade']);
  });

  test('a follow-up that no longer applies does not leave a profile unconfirmed', () => {
    const result = buildResult({ likely: [] });
    const steps = [...predecessor.steps, buildStep('leg_raise', 'responsive')];
    expect(compareProfiles({ ...predecessor, steps }, result).unconfirmedNames).toEqual([]);
  });

  test('a profile that is gone after a full reassessment is not unconfirmed', () => {
    const result = buildResult({ likely: [], steps: [buildStep('pericardium', 'none')] });
    expect(compareProfiles(predecessor, result).unconfirmedNames).toEqual([]);
  });
});
