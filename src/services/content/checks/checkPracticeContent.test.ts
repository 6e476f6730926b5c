import { getCase } from '../../../../test/support/practiceAttempts';
import { editContent } from '../../../../test/support/shippedContent';
import type { PracticeCase } from '../schemas/practiceCaseSchema';
import { checkPracticeContent } from './checkPracticeContent';

const BROKEN_CASES: [string, (practiceCase: PracticeCase) => unknown][] = [
  ['Missing finding for node "pericardium"', ({ findings }) => delete findings.pericardium],
  ['Missing finding for node "leg_raise"', ({ findings }) => delete findings.leg_raise],
  ['node "leg_raise" is off the path', ({ findings }) => (findings.lvot_vti = 'preserved')],
  ['node "aorta" is off the path', ({ findings }) => (findings.aorta = 'absent')],
  ['Unknown optionId "huge"', ({ findings }) => (findings.ivc = 'huge')],
  [
    'Missing explanation in node "pericardium"',
    ({ findings }) => (findings.pericardium = 'effusion'),
  ],
  [
    'Missing illustrationId in node "lvot"',
    ({ findings }) => (findings.lvot = { optionId: 'indeterminate', explanation: 'No view.' }),
  ],
  [
    'Values without a calculator in node "lvot"',
    ({ findings }) => (findings.lvot = { optionId: 'clear', values: { gradient: 5 } }),
  ],
  ['Unknown illustrationId "photo"', (practiceCase) => (practiceCase.illustrationIds = ['photo'])],
  ['Unknown profileId "pneumonia"', (practiceCase) => (practiceCase.profileId = 'pneumonia')],
  ['expectedActionIndex 4 is out of', (practiceCase) => (practiceCase.expectedActionIndex = 4)],
  ['Duplicate id "stairs"', (practiceCase) => (practiceCase.id = 'stairs')],
];

test.each(BROKEN_CASES)('reports: %s', (expectedError, breakCase) => {
  const brokenContent = editContent((copy) => breakCase(getCase('clinic', copy)));
  expect(checkPracticeContent(brokenContent)).toEqual([expect.stringContaining(expectedError)]);
});
