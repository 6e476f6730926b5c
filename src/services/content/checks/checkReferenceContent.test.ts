import { editContent } from '../../../../test/support/shippedContent';
import { checkReferenceContent } from './checkReferenceContent';

const checkEdit = (edit) => checkReferenceContent(editContent(edit));

test.each([
  ['illustrationId', { illustrationId: 'missing' }],
  ['calculatorId', { calculatorId: 'missing' }],
  ['normalValueId', { normalValueIds: ['missing'] }],
  ['sourceId', { sourceIds: ['missing'] }],
])('rejects a term with an unknown %s', (fieldName, fields) => {
  expect(checkEdit((copy) => Object.assign(copy.glossary[0], fields))).toEqual([
    expect.stringContaining(`Unknown ${fieldName} "missing"`),
  ]);
});

test.each([
  ['an unknown source', { sourceId: 'missing' }, 'Unknown sourceId'],
  ['a range without limits', { ranges: [{}] }, 'Invalid low, high'],
  ['a reversed range', { ranges: [{ low: 2, high: 1 }] }, 'Invalid low, high'],
  ['a diameter in cm', { isDiameter: true, unit: 'cm' }, 'Expected unit "mm"'],
])('rejects a normal value with %s', (_description, fields, expectedError) => {
  expect(checkEdit((copy) => Object.assign(copy.normalValues[0].values[0], fields))).toEqual([
    expect.stringContaining(expectedError),
  ]);
});

test('rejects a comparison row with a missing cell', () => {
  expect(checkEdit((copy) => copy.profileComparisons[0].rows[0].cells.pop())).toEqual([
    expect.stringContaining('do not match columns'),
  ]);
});

test('rejects a comparison that omits a profile of its group', () => {
  expect(checkEdit((copy) => copy.profileComparisons[0].rows.shift())).toEqual([
    'No row for profile "hypovolemia" in comparison "shock"',
  ]);
});
