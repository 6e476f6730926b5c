import { getQuestion } from '../../../test/support/practiceAttempts';

test('every apical step of a case shows the same heart', () => {
  const illustrationIds = ['left_ventricle', 'valves', 'right_ventricle', 'pericardium'].map(
    (nodeId) => getQuestion('clinic', nodeId).scan?.illustrationId,
  );
  expect(new Set(illustrationIds)).toEqual(new Set(['apical_tamponade']));
});

test('a scan that a later step reuses gets no label of that step’s finding', () => {
  const labels = Object.values(getQuestion('clinic', 'left_ventricle').scan?.labels ?? {});
  expect(labels.sort()).toEqual(['LA', 'LV', 'RA', 'RV']);
});

test('the last step that shows a scan reveals it in full', () => {
  expect(getQuestion('clinic', 'pericardium').scan?.labels).toBeUndefined();
});

test('a finding of the case overrides single fields of the shared finding', () => {
  expect(getQuestion('stairs', 'right_ventricle')).toMatchObject({
    note: 'TAPSE is 15 mm.',
    explanation: getQuestion('hotel_floor', 'right_ventricle').explanation,
  });
});

test('a shared finding of one algorithm does not apply to the other', () => {
  expect(getQuestion('clinic', 'lung_sliding').explanation).not.toBe(
    getQuestion('stairs', 'lung_sliding').explanation,
  );
});

test('the diagnoses are in alphabetical order, which gives no hint', () => {
  const labels = getQuestion('clinic', 'call:diagnosis').options.map(({ label }) => label);
  expect(labels).toEqual([...labels].sort());
});
