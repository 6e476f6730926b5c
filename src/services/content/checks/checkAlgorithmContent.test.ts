import {
  getShockOption,
  getShockRule,
  getShockStep,
} from '../../../../test/support/contentAccessors';
import { editContent } from '../../../../test/support/shippedContent';
import type { Content } from '../contentSchema';
import { getById } from '../getById';
import { checkAlgorithmContent } from './checkAlgorithmContent';

test.each<[string, (copy: Content) => unknown]>([
  [
    'Duplicate id "hypovolemia" in profiles',
    (copy) => copy.profiles.push(getById(copy.profiles, 'hypovolemia')),
  ],
  ['Unknown algorithm "dyspnea" in algorithms', (copy) => copy.algorithms.pop()],
  [
    'Unknown nextNodeId "lv_size" in node "ivc"',
    (copy) => (getShockStep(copy, 'ivc').nextNodeId = 'lv_size'),
  ],
  ['Cycle through node "ivc"', (copy) => (getShockStep(copy, 'vasodilation').nextNodeId = 'ivc')],
  [
    'Unreachable node "valves"',
    (copy) => (getShockStep(copy, 'left_ventricle').nextNodeId = 'right_ventricle'),
  ],
  [
    'Follow-up "leg_raise" of node "lvot_vti" does not rejoin',
    (copy) => (getShockStep(copy, 'leg_raise').nextNodeId = 'lvot'),
  ],
  [
    'Follow-up "result" of node "ivc" does not rejoin',
    (copy) => (getShockOption(copy, 'ivc', 'collapsing').nextNodeId = 'result'),
  ],
  ['Node "ivc" must have exactly one option', (copy) => getShockStep(copy, 'ivc').options.pop()],
  [
    'The indeterminate option of node "valves"',
    (copy) => getShockOption(copy, 'valves', 'indeterminate').findingTags.push('rv_normal'),
  ],
  [
    'Block "context" of algorithm "shock" has no step',
    (copy) => (getShockStep(copy, 'vasodilation').blockId = 'obstruction'),
  ],
  [
    'Unknown finding tag "typo" in node "ivc"',
    (copy) => getShockOption(copy, 'ivc', 'collapsing').findingTags.push('typo'),
  ],
  [
    'Unknown finding tag "dvt" in rule "tamponade"',
    (copy) => getShockRule(copy, 'tamponade').supportingTags.push('dvt'),
  ],
  [
    'Unknown finding tag "typo" in conflict',
    (copy) => (copy.conflicts[0].condition = { allOf: ['typo'] }),
  ],
  [
    'Unknown decidingNodeId "typo"',
    (copy) => getShockRule(copy, 'tamponade').decidingNodeIds.push('typo'),
  ],
  [
    'Profile "vasoplegia" has no rule',
    (copy) => getById(copy.algorithms, 'shock').profileRules.pop(),
  ],
  [
    'Unknown overrideId "typo"',
    (copy) =>
      getShockRule(copy, 'tamponade').calculator?.overrides.push({
        overrideId: 'typo',
        condition: {},
      }),
  ],
  [
    'Unknown intervention "typo"',
    (copy) => copy.profiles[0].management.push({ text: 'Do it.', interventions: ['typo'] }),
  ],
  ['No management item has isFirstAction', (copy) => (copy.profiles[0].management = [])],
  ['Unknown sourceId "typo" in profile', (copy) => copy.profiles[0].sourceIds.push('typo')],
  [
    'Unknown illustrationId "typo" in node "ivc"',
    (copy) => (getShockOption(copy, 'ivc', 'collapsing').illustrationId = 'typo'),
  ],
  [
    'Unknown ultrasoundViewId "typo"',
    (copy) => (getShockStep(copy, 'ivc').ultrasoundViewId = 'typo'),
  ],
  ['Kind "question" does not match', (copy) => (getShockStep(copy, 'ivc').kind = 'question')],
  [
    'Unknown bandId "typo"',
    (copy) =>
      (getShockStep(copy, 'ivc').calculator = {
        calculatorId: 'ivc',
        optionIdByBandId: { typo: 'collapsing' },
      }),
  ],
])('reports: %s', (expectedError, edit) => {
  expect(checkAlgorithmContent(editContent(edit))).toContainEqual(
    expect.stringContaining(expectedError),
  );
});
