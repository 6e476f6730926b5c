import fc from 'fast-check';
import { buildCalculation } from '../../../test/support/recordBuilders';
import { content } from '../../../test/support/shippedContent';
import { getById } from '../content/getById';
import { evaluateRun } from './evaluateRun';
import { getCurrentStep, listSteps } from './listSteps';
import {
  answerStep,
  createRun,
  goToNextStep,
  goToPreviousStep,
  goToStep,
  linkCalculation,
} from './runTransitions';

const TIMESTAMP = '2027-01-10T03:12:00.000Z';
const IDENTITY = { id: 'run', contentVersion: '1.0.0', startedAt: TIMESTAMP };
const shock = getById(content.algorithms, 'shock');
const dyspnea = getById(content.algorithms, 'dyspnea');

function buildRun(answers: Record<string, string>, algorithm = shock) {
  return Object.entries(answers).reduce(
    (run, [nodeId, optionId]) => answerStep(algorithm, run, nodeId, optionId),
    createRun(algorithm, IDENTITY),
  );
}

function getAnswers(run) {
  return Object.fromEntries(run.path.map(({ nodeId, optionId }) => [nodeId, optionId]));
}

function buildMeasurement(nodeId: string, calculatorId: string, bandId: string) {
  return {
    id: bandId,
    nodeId,
    createdAt: TIMESTAMP,
    calculation: buildCalculation({ calculatorId, bandId }),
  };
}

describe('answerStep', () => {
  test('a changed answer drops only the follow-up that no longer applies', () => {
    const run = buildRun({
      ivc: 'collapsing',
      lvot_vti: 'low',
      leg_raise: 'responsive',
      valves: 'absent',
    });
    expect(getAnswers(answerStep(shock, run, 'lvot_vti', 'preserved'))).toEqual({
      ivc: 'collapsing',
      lvot_vti: 'preserved',
      valves: 'absent',
    });
  });

  test('a follow-up shared by the old and the new answer is kept', () => {
    const run = buildRun({ lung_pattern: 'diffuse', pleural_line: 'smooth' }, dyspnea);
    expect(getAnswers(answerStep(dyspnea, run, 'lung_pattern', 'patchy')).pleural_line).toBe(
      'smooth',
    );
  });
});

describe('goToNextStep', () => {
  test('an unanswered step blocks it', () => {
    expect(goToNextStep(shock, buildRun({}), TIMESTAMP).currentNodeId).toBe('ivc');
  });

  test('the last step completes the run', () => {
    const run = goToStep(buildRun({ vasodilation: 'suspected' }), 'vasodilation');
    expect(goToNextStep(shock, run, TIMESTAMP)).toMatchObject({
      status: 'completed',
      completedAt: TIMESTAMP,
    });
  });
});

describe('linkCalculation', () => {
  const collapsingIvc = buildMeasurement('ivc', 'ivc', 'low_pressure');

  test('fills the answer that the band maps to', () => {
    expect(getAnswers(linkCalculation(shock, buildRun({}), collapsingIvc))).toEqual({
      ivc: 'collapsing',
    });
  });

  test('selecting another answer unlinks the calculation', () => {
    const run = linkCalculation(shock, buildRun({}), collapsingIvc);
    expect(answerStep(shock, run, 'ivc', 'plethoric').calculations).toEqual([]);
  });

  test('confirming the filled answer keeps the calculation', () => {
    const run = linkCalculation(shock, buildRun({}), collapsingIvc);
    expect(answerStep(shock, run, 'ivc', 'collapsing').calculations).toHaveLength(1);
  });

  test('a second calculation replaces the first', () => {
    const run = linkCalculation(shock, buildRun({}), collapsingIvc);
    const remeasured = linkCalculation(shock, run, buildMeasurement('ivc', 'ivc', 'distensible'));
    expect(remeasured.calculations.map(({ id }) => id)).toEqual(['distensible']);
  });

  test('an unmapped band stays attached through any answer', () => {
    const run = linkCalculation(
      shock,
      buildRun({}),
      buildMeasurement('right_ventricle', 'rv_pressure', 'normal'),
    );
    expect(run.path).toEqual([]);
    expect(answerStep(shock, run, 'right_ventricle', 'abnormal').calculations).toHaveLength(1);
  });

  test('an unmapped band removes the answer that the replaced calculation filled', () => {
    const raised = buildMeasurement('left_heart', 'filling_pressure', 'raised');
    const normal = buildMeasurement('left_heart', 'filling_pressure', 'normal');
    const run = linkCalculation(dyspnea, buildRun({}, dyspnea), raised);
    expect(linkCalculation(dyspnea, run, normal).path).toEqual([]);
  });

  test('a follow-up that no longer applies loses its calculation', () => {
    const run = linkCalculation(
      shock,
      buildRun({ lvot_vti: 'low' }),
      buildMeasurement('leg_raise', 'vti', 'responsive'),
    );
    expect(answerStep(shock, run, 'lvot_vti', 'preserved').calculations).toEqual([]);
  });

  test('keeps an answer that has the findings of the mapped option and more', () => {
    const run = buildRun({ left_heart: 'valve_lesion' }, dyspnea);
    const raised = buildMeasurement('left_heart', 'filling_pressure', 'raised');
    expect(getAnswers(linkCalculation(dyspnea, run, raised))).toEqual({
      left_heart: 'valve_lesion',
    });
  });

  test('a contradicting answer unlinks an attached measurement', () => {
    const volume = buildMeasurement('pleural_fluid', 'pleural_volume', 'estimate');
    const run = linkCalculation(dyspnea, buildRun({}, dyspnea), volume);
    expect(answerStep(dyspnea, run, 'pleural_fluid', 'none').calculations).toEqual([]);
  });

  test('a measurement removes the answer that it contradicts', () => {
    const volume = buildMeasurement('pleural_fluid', 'pleural_volume', 'estimate');
    const run = linkCalculation(dyspnea, buildRun({ pleural_fluid: 'none' }, dyspnea), volume);
    expect(run).toMatchObject({ path: [], calculations: [{ nodeId: 'pleural_fluid' }] });
  });

  test('rejects a calculation from another calculator', () => {
    expect(() =>
      linkCalculation(shock, buildRun({}), buildMeasurement('ivc', 'vti', 'responsive')),
    ).toThrow('Node "ivc" does not accept calculatorId "vti"');
  });
});

describe.each([shock, dyspnea])('random navigation in $id', (algorithm) => {
  const actionListArbitrary = fc.array(
    fc.record({
      type: fc.constantFrom('answer', 'answer', 'answer', 'back', 'next', 'jump'),
      index: fc.nat(),
    }),
    { maxLength: 60, size: 'max' },
  );
  const PARAMETERS = { seed: 20270110, numRuns: 300 };

  function applyAction(run, { type, index }) {
    const steps = listSteps(algorithm, run.path);
    const { node } = getCurrentStep(steps, run);
    if (type === 'back') return goToPreviousStep(algorithm, run);
    if (type === 'jump') return goToStep(run, steps[index % steps.length].node.id);
    if (type === 'next') return goToNextStep(algorithm, run, TIMESTAMP);
    const optionId = node.options[index % node.options.length].id;
    return goToNextStep(algorithm, answerStep(algorithm, run, node.id, optionId), TIMESTAMP);
  }

  test('the result depends on the final answers alone', () => {
    fc.assert(
      fc.property(actionListArbitrary, (actions) => {
        const run = actions.reduce(applyAction, buildRun({}, algorithm));
        const directRun = buildRun(getAnswers(run), algorithm);
        expect(evaluateRun(content, algorithm, run.path)).toEqual(
          evaluateRun(content, algorithm, directRun.path),
        );
      }),
      PARAMETERS,
    );
  });

  test('each step that applies holds the answer last chosen for it, or none', () => {
    fc.assert(
      fc.property(actionListArbitrary, (actions) => {
        let run = buildRun({}, algorithm);
        const lastChoices = {};
        for (const action of actions) {
          const { options, id } = getCurrentStep(listSteps(algorithm, run.path), run).node;
          if (action.type === 'answer') lastChoices[id] = options[action.index % options.length].id;
          run = applyAction(run, action);
        }
        expect(lastChoices).toMatchObject(getAnswers(run));
      }),
      PARAMETERS,
    );
  });

  test('Back, Next and jumps never change an answer', () => {
    fc.assert(
      fc.property(actionListArbitrary, actionListArbitrary, (actions, laterActions) => {
        const run = actions.reduce(applyAction, buildRun({}, algorithm));
        const movements = laterActions.filter(({ type }) => type !== 'answer');
        expect(movements.reduce(applyAction, run).path).toEqual(run.path);
      }),
      PARAMETERS,
    );
  });
});
