import { evaluateRun } from '../../src/services/algorithm/evaluateRun';
import { listSteps } from '../../src/services/algorithm/listSteps';
import { getById } from '../../src/services/content/getById';
import { listRevealedAnswers } from '../../src/services/practice/attempt';
import { listQuestions } from '../../src/services/practice/listQuestions';
import { playCase } from '../support/practiceAttempts';
import { content } from '../support/shippedContent';
import { findDangerousAdvice } from './hazards';

const { cases, sharedFindings } = content.practiceCases;

describe.each(cases)('practice case $id', (practiceCase) => {
  const attempt = playCase(practiceCase.id);
  const { algorithm, questions } = attempt;
  const path = listRevealedAnswers(attempt);
  const answers = Object.fromEntries(path.map(({ nodeId, optionId }) => [nodeId, optionId]));

  test('its expected answers cover every step', () => {
    expect(listSteps(algorithm, path).filter(({ option }) => !option)).toEqual([]);
  });

  test('its expected answers rank its diagnosis first', () => {
    expect(evaluateRun(content, algorithm, path).likely[0]?.profileId).toBe(practiceCase.profileId);
  });

  test('its findings do not make its expected first action dangerous', () => {
    const text = String(practiceCase.actions[practiceCase.expectedActionIndex]);
    expect(findDangerousAdvice([{ text, isWithheld: false }], answers)).toBeUndefined();
  });

  test('each measurement fills the expected answer, or none where no band leads to that answer', () => {
    const conflictingSteps = questions.filter(({ node, measurement, expectedOptionId }) => {
      if (!node?.calculator || !measurement) return false;
      const { optionIdByBandId } = node.calculator;
      const filledOptionId = optionIdByBandId[measurement.band.id];
      return filledOptionId
        ? filledOptionId !== expectedOptionId
        : Object.values(optionIdByBandId).includes(expectedOptionId);
    });
    expect(conflictingSteps.map(({ id }) => id)).toEqual([]);
  });

  test('each answer that a calculator can fill comes with measurements', () => {
    const unmeasuredSteps = questions.filter(
      ({ node, measurement, expectedOptionId }) =>
        Object.values(node?.calculator?.optionIdByBandId ?? {}).includes(expectedOptionId) &&
        !measurement,
    );
    expect(unmeasuredSteps.map(({ id }) => id)).toEqual([]);
  });

  const measuredValues = Object.assign(
    {},
    ...questions.map(({ measurement }) => measurement?.values),
  );

  test('a measured heart rate equals the one in its vital signs', () => {
    expect([undefined, practiceCase.vitals.heartRate]).toContain(measuredValues.heart_rate);
  });

  test('a leg raise starts from its measured LVOT VTI', () => {
    expect([undefined, measuredValues.lvot_vti]).toContain(measuredValues.baseline_vti);
  });

  test('an IVC measurement uses the mode of its ventilation', () => {
    const isVentilated = practiceCase.vitals.support.startsWith('Ventilated');
    const ivcMethod = questions.find(({ id }) => id === 'ivc')?.measurement?.method;
    expect([undefined, isVentilated ? 'mechanical' : 'spontaneous']).toContain(ivcMethod?.modeId);
  });

  test('its apical scans show the same ventricles and pericardium', () => {
    const hearts = questions.flatMap(({ scan }) => {
      const scene = scan && getById(content.illustrations, scan.illustrationId).scene;
      if (scene?.type !== 'apical') return [];
      return [[scene.leftVentricle, scene.rightVentricle, scene.pericardium].join()];
    });
    expect(new Set(hearts).size).toBe(1);
  });

  test('its title names no profile', () => {
    const names = content.profiles.flatMap(({ name, synonyms }) => [name, ...synonyms]);
    const titleWords = ` ${practiceCase.title.toLowerCase()} `;
    expect(names.filter((name) => titleWords.includes(` ${name.toLowerCase()} `))).toEqual([]);
  });
});

describe('the practice cases', () => {
  const questions = cases.flatMap((practiceCase) => listQuestions(content, practiceCase));

  test('number at least 18', () => {
    expect(cases.length).toBeGreaterThanOrEqual(18);
  });

  test('cover every profile', () => {
    expect(new Set(cases.map(({ profileId }) => profileId))).toEqual(
      new Set(content.profiles.map(({ id }) => id)),
    );
  });

  test.each([
    ['LVOT obstruction with a weak apex', { left_ventricle: 'reduced', lvot: 'obstructed' }],
    ['regurgitation with a vigorous LV', { left_ventricle: 'underfilled', valves: 'present' }],
    ['mainstem intubation', { absent_sliding: 'lung_pulse' }],
  ])('include the trap of %s', (_name, expectedAnswers) => {
    expect(cases.map(({ id }) => playCase(id).chosenOptionIds)).toContainEqual(
      expect.objectContaining(expectedAnswers),
    );
  });

  test('give no drug dose', () => {
    expect(JSON.stringify(content.practiceCases)).not.toMatch(/\d\s?(mg|mcg|µg|units?|mL\/kg)\b/);
  });

  test.each([0, 1, 2, 3])('have the expected action at index %i in at most a third', (index) => {
    const matchingCases = cases.filter(({ expectedActionIndex }) => expectedActionIndex === index);
    expect(matchingCases.length).toBeLessThanOrEqual(cases.length / 3);
  });

  test('have the longest action as the expected one in at most a third', () => {
    const matchingCases = cases.filter(({ actions, expectedActionIndex }) =>
      actions.every((action) => action.length <= Number(actions[expectedActionIndex]?.length)),
    );
    expect(matchingCases.length).toBeLessThanOrEqual(cases.length / 3);
  });

  test('use every shared finding', () => {
    const unusedFindings = sharedFindings.filter(
      (shared) => !questions.some(({ explanation }) => explanation === shared.explanation),
    );
    expect(unusedFindings).toEqual([]);
  });

  test('show a scan of the same scene type as the answer at every step but an indeterminate one', () => {
    const getSceneType = (id: string) => getById(content.illustrations, id).scene.type;
    const mismatchedSteps = questions.filter(({ options, expectedOptionId, scan }) => {
      const { illustrationId } = getById(options, expectedOptionId);
      return (
        illustrationId &&
        (!scan || getSceneType(scan.illustrationId) !== getSceneType(illustrationId))
      );
    });
    expect(mismatchedSteps).toEqual([]);
  });
});
