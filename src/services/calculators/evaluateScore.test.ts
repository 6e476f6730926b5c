import fc from 'fast-check';
import { getScoreCalculator } from '../../../test/support/calculatorForms';
import { content } from '../../../test/support/shippedContent';
import { evaluateScore, toggleScoreItem } from './evaluateScore';

const calculator = getScoreCalculator();
const criteria = content.tamponadeCriteria;
const criterionIds = criteria.map(({ id }) => id);
const overrideIds = calculator.overrideVerdicts.flatMap(({ overrides }) =>
  overrides.map(({ id }) => id),
);

function toggleItems(itemIds: string[]) {
  return itemIds.reduce<string[]>((ids, itemId) => toggleScoreItem(criteria, ids, itemId), []);
}

function calculateScore(itemIds: string[]) {
  return evaluateScore(calculator, criteria, toggleItems(itemIds))?.calculation;
}

test('the score has 31 criteria', () => {
  expect(criteria).toHaveLength(31);
});

test('totals span −4 to 34', () => {
  const totals = [-1, 1].map((sign) => {
    const ids = criteria
      .filter(({ points }) => Math.sign(points) === sign)
      .sort((first, second) => first.points - second.points)
      .map(({ id }) => id);
    return calculateScore(ids)?.result.value;
  });
  expect(totals).toEqual([-4, 34]);
});

test('nothing checked gives no verdict', () => {
  expect(calculateScore([])).toBeUndefined();
});

test('an unknown id gives no verdict', () => {
  expect(calculateScore(['removed_override'])).toBeUndefined();
});

test('criteria that cancel out give a verdict for 0', () => {
  expect(calculateScore(['dyspnea', 'slow_course'])).toMatchObject({
    result: { value: 0 },
    bandId: 'deferred',
  });
});

test('malignancy, orthopnea and dyspnea total 6, urgent', () => {
  expect(calculateScore(['malignancy', 'orthopnea', 'dyspnea'])).toMatchObject({
    result: { value: 6 },
    interpretation: 'Urgent drainage suggested',
    secondaryResults: [{ value: { value: 2 } }, { value: { value: 4 } }, { value: { value: 0 } }],
  });
});

test('unchecking dyspnea leaves 5, deferred', () => {
  expect(calculateScore(['malignancy', 'orthopnea', 'dyspnea', 'dyspnea'])).toMatchObject({
    result: { value: 5 },
    interpretation: 'Drainage may be deferred; reassess',
  });
});

test('shock at a total of 5.5 is drained now', () => {
  const findings = [
    'hypotension',
    'tachycardia',
    'moderate_effusion',
    'rv_collapse',
    'dilated_ivc',
  ];
  expect(calculateScore([...findings, 'shock'])).toMatchObject({
    result: { value: 5.5 },
    interpretation: 'Drain now',
  });
});

test.each([
  [['large_effusion', 'moderate_effusion', 'small_effusion'], ['small_effusion']],
  [['rapid_course', 'slow_course'], ['slow_course']],
  [
    ['rapid_course', 'large_effusion', 'shock'],
    ['rapid_course', 'large_effusion', 'shock'],
  ],
])('checking %j leaves %j', (itemIds, expectedIds) => {
  expect(toggleItems(itemIds)).toEqual(expectedIds);
});

test('type A dissection means urgent surgery at any total, with or without shock', () => {
  fc.assert(
    fc.property(fc.subarray([...criterionIds, 'shock']), (itemIds) => {
      expect(calculateScore([...itemIds, 'aortic_dissection'])?.interpretation).toBe(
        'Urgent surgery',
      );
    }),
    { seed: 4 },
  );
});

test('with an override, the record never mentions deferral', () => {
  fc.assert(
    fc.property(fc.subarray(criterionIds), fc.constantFrom(...overrideIds), (ids, overrideId) => {
      expect(JSON.stringify(calculateScore([...ids, overrideId]))).not.toMatch(/defer|hours/i);
    }),
    { seed: 5 },
  );
});
