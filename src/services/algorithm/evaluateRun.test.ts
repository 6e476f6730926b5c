import { evaluateAnswers, evaluateShockScan, listProfileIds } from '../../../test/clinical/answers';
import { content } from '../../../test/support/shippedContent';
import { listSteps } from './listSteps';

describe.each(content.algorithms)('$id with every answer Indeterminate', (algorithm) => {
  const answers = Object.fromEntries(
    listSteps(algorithm, []).map(({ node }) => [node.id, 'indeterminate']),
  );
  const result = evaluateAnswers(algorithm.id, answers);

  test('ranks no profile and says so', () => {
    expect(result).toMatchObject({ likely: [], possible: [], alerts: [] });
    expect(result.summary?.title).toBe('No clear pattern');
  });

  test('equals a run with no answers, apart from the answers', () => {
    expect({ ...evaluateAnswers(algorithm.id, {}), steps: [] }).toEqual({ ...result, steps: [] });
  });
});

test('an answer to a follow-up that does not apply is ignored', () => {
  const result = evaluateAnswers('shock', { lvot_vti: 'preserved', leg_raise: 'responsive' });
  expect(result.findingTags).toEqual(['vti_preserved']);
});

test('an answer without a finding tag counts as assessed', () => {
  const [ivcStep, vtiStep] = evaluateAnswers('shock', { ivc: 'intermediate' }).steps;
  expect(ivcStep).toMatchObject({ isAssessed: true, answer: { optionId: 'intermediate' } });
  expect(vtiStep).toMatchObject({ isAssessed: false, answer: null });
});

test('one likely profile needs no summary', () => {
  expect(evaluateShockScan({ left_ventricle: 'reduced' }).summary).toBeUndefined();
});

test('profiles with an equal match count share a rank, in tie order', () => {
  const { likely } = evaluateShockScan({
    left_ventricle: 'reduced',
    right_ventricle: 'abnormal',
    pericardium: 'collapse',
  });
  expect(likely.map(({ profileId, rank }) => [profileId, rank])).toEqual([
    ['tamponade', 1],
    ['cardiogenic', 2],
    ['rv_failure', 2],
  ]);
});

test('normal findings complete a defining set but are not counted', () => {
  const [vasoplegia] = evaluateShockScan({ lvot_vti: 'preserved' }).likely;
  expect(vasoplegia.findingsFor.map(({ tag }) => tag)).toEqual(['vti_preserved', 'lv_preserved']);
  expect(vasoplegia.matchCount).toBe(2);
});

test('an excluding finding counts against a likely profile without removing it', () => {
  const [hypovolemia] = evaluateShockScan({ ivc: 'plethoric', free_fluid: 'present' }).likely;
  expect(hypovolemia).toMatchObject({
    profileId: 'hypovolemia',
    findingsAgainst: [{ tag: 'ivc_plethoric', label: 'Plethoric IVC' }],
  });
});

test('a possible profile has no first actions or contraindications', () => {
  const [tamponade] = evaluateShockScan({ pericardium: 'effusion' }).possible;
  expect(tamponade).toMatchObject({ firstActions: [], contraindications: [] });
});

test('a possible profile names its unassessed step', () => {
  const result = evaluateShockScan({ ivc: 'plethoric', pericardium: 'indeterminate' });
  expect(result.possible[0].unassessedSteps).toEqual([
    { nodeId: 'pericardium', title: 'Pericardium' },
  ]);
});

test('a possible profile with an unassessed step is not also listed as not excluded', () => {
  const result = evaluateShockScan({ ivc: 'plethoric', pericardium: 'indeterminate' });
  expect(listProfileIds(result.notExcluded)).toEqual([]);
});

describe('the tamponade score', () => {
  test('opens with the shock override after chamber collapse in a shock run', () => {
    const [tamponade] = evaluateAnswers('shock', { pericardium: 'collapse' }).likely;
    expect(tamponade.calculator).toMatchObject({
      calculatorId: 'tamponade',
      overrideIds: ['shock'],
    });
  });

  test('opens with no override when a shock run found no collapse', () => {
    const [tamponade] = evaluateShockScan({ ivc: 'plethoric', pericardium: 'effusion' }).likely;
    expect(tamponade.calculator?.overrideIds).toEqual([]);
  });

  test('opens with no override in a dyspnea run', () => {
    const [tamponade] = evaluateAnswers('dyspnea', { pericardium: 'collapse' }).likely;
    expect(tamponade.calculator?.overrideIds).toEqual([]);
  });

  test('is not offered before an effusion is seen', () => {
    const [tamponade] = evaluateAnswers('shock', { ivc: 'plethoric' }).possible;
    expect(tamponade).toMatchObject({ profileId: 'tamponade', calculator: undefined });
  });
});
