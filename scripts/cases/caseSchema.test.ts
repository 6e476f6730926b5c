import { parseCases } from './caseSchema';

const PROFILE_IDS = ['tamponade'];
const CASE = { id: 'a', algorithm: 'shock', findings: {}, expectedProfileIds: ['tamponade'] };

test('patientCount defaults to 1', () => {
  expect(parseCases([CASE], PROFILE_IDS)).toEqual([{ ...CASE, patientCount: 1 }]);
});

test.each([
  ['Case "a", field findings.ivc', [{ ...CASE, findings: { ivc: 'huge' } }]],
  ['Case "a", field findings.unknownSign', [{ ...CASE, findings: { unknownSign: true } }]],
  ['Case "a", field algorithm', [{ ...CASE, algorithm: 'chest_pain' }]],
  ['Case "a", field patientCount', [{ ...CASE, patientCount: 0 }]],
  ['Case "a", field expectedProfileIds', [{ ...CASE, expectedProfileIds: [] }]],
  [
    'field expectedProfileIds: Unknown profile id "flu"',
    [{ ...CASE, expectedProfileIds: ['flu'] }],
  ],
  ['Case "a", field id: Duplicate id', [CASE, CASE]],
  ['Case at index 1, field id', [CASE, { ...CASE, id: undefined }]],
  ['non-empty array of cases', { cases: [CASE] }],
])('a malformed file throws: %s', (expectedMessage, json) => {
  expect(() => parseCases(json, PROFILE_IDS)).toThrow(expectedMessage);
});
