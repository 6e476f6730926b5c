import { resolveAdvice } from '../../src/services/algorithm/resolveAdvice';
import { content } from '../support/shippedContent';
import { evaluateAnswers, listProfileIds } from './answers';
import { EXPECTED_TAGS } from './expectedTags';
import { findDangerousAdvice } from './hazards';
import { TEXTBOOK_SCANS } from './textbookScans';

test.each(TEXTBOOK_SCANS)(
  'the textbook $algorithmId scan of $profileId ranks it first with nothing withheld',
  ({ algorithmId, profileId, answers }) => {
    const [first] = evaluateAnswers(algorithmId, answers).likely;
    expect(first.profileId).toBe(profileId);
    expect(first.firstActions.filter((action) => action.isWithheld)).toEqual([]);
  },
);

test.each(TEXTBOOK_SCANS.filter(({ profileId }) => profileId !== 'lvot_obstruction'))(
  'the textbook $algorithmId scan of $profileId makes no other profile likely',
  ({ algorithmId, profileId, answers }) => {
    expect(listProfileIds(evaluateAnswers(algorithmId, answers).likely)).toEqual([profileId]);
  },
);

// A profile can also be reached through another's differential, so it need not be on the result.
test.each<Record<string, string>>([
  { lvot: 'obstructed' },
  { pericardium: 'effusion' },
  { pericardium: 'collapse', valves: 'present' },
  { lung_sliding: 'absent', absent_sliding: 'lung_point' },
  { lung_sliding: 'absent', absent_sliding: 'indeterminate' },
  { free_fluid: 'present' },
  { lung_sliding: 'b_lines' },
  { lung_pattern: 'patchy' },
  { right_ventricle: 'abnormal' },
  { right_ventricle: 'abnormal', ivc: 'collapsing' },
])('no profile at all gives dangerous advice with %j', (answers) => {
  const findingTags = Object.entries(answers).flatMap(
    ([nodeId, optionId]) => EXPECTED_TAGS[nodeId][optionId] ?? [],
  );
  const advice = content.profiles.flatMap(({ management }) =>
    resolveAdvice(content, management, findingTags),
  );
  expect(findDangerousAdvice(advice, answers)).toBeUndefined();
});
