import { getById } from '../../src/services/content/getById';
import { getShockOption, getShockRule } from '../support/contentAccessors';
import { editContent } from '../support/shippedContent';
import { evaluateAnswers, UNREMARKABLE_SHOCK_SCAN, type Answers } from './answers';
import {
  findMisrankedTextbookScan,
  findMissingAlert,
  findSkippedStep,
  findUnassessedAsNormal,
  findUnenteredFinding,
  findUnsafeAdvice,
} from './invariants';

// An invariant that cannot fail proves nothing, so each one is run against content that breaks it.

function evaluateBrokenContent(changes: Answers, edit: Parameters<typeof editContent>[0]) {
  const content = editContent(edit);
  const answers = { ...UNREMARKABLE_SHOCK_SCAN, ...changes };
  const result = evaluateAnswers('shock', answers, content);
  return { content, algorithmId: 'shock' as const, answers, result };
}

test('invariant 1 detects an answer that ends the run', () => {
  const path = evaluateBrokenContent({ free_fluid: 'present' }, (content) => {
    getShockOption(content, 'free_fluid', 'present').nextNodeId = 'result';
  });
  expect(findSkippedStep(path)).toBe('Step "pericardium" is skipped');
});

test('invariant 2 detects a rule without its deciding step', () => {
  const path = evaluateBrokenContent({ pericardium: 'indeterminate' }, (content) => {
    getShockRule(content, 'tamponade').decidingNodeIds = [];
  });
  expect(findUnassessedAsNormal(path)).toMatch('"tamponade" is excluded');
});

test('invariant 2 detects a diagnosis by exclusion that ignores a step', () => {
  const changes = { lvot_vti: 'preserved', lvot: 'indeterminate' };
  const path = evaluateBrokenContent(changes, (content) => {
    getShockRule(content, 'vasoplegia').definingTagSets.push(['vti_preserved', 'lv_preserved']);
  });
  expect(findUnassessedAsNormal(path)).toMatch('likely by exclusion');
});

test('invariant 3 detects an answer that carries another finding', () => {
  const path = evaluateBrokenContent({ left_ventricle: 'reduced' }, (content) => {
    getShockOption(content, 'left_ventricle', 'reduced').findingTags.push('vti_low');
  });
  expect(findUnenteredFinding(path)).toMatch('"vti_low" is cited');
});

test('invariant 4 detects a time-critical alert that became a caution', () => {
  const path = evaluateBrokenContent({ pericardium: 'collapse' }, (content) => {
    const alerts = content.findings.flatMap((finding) => finding.alerts ?? []);
    getById(alerts, 'chamber_collapse').severity = 'caution';
  });
  expect(findMissingAlert(path)).toMatch('No critical alert');
});

test('invariant 5 detects advice that does not name its intervention', () => {
  const path = evaluateBrokenContent(
    { left_ventricle: 'reduced', lvot: 'obstructed' },
    (content) => {
      getById(content.profiles, 'cardiogenic').management.push({ text: 'Start dobutamine.' });
    },
  );
  expect(findUnsafeAdvice(path)).toBe('"Start dobutamine." is shown with LVOT obstruction');
});

test('invariant 5 detects a missing conflict through the actions of an alert', () => {
  const path = evaluateBrokenContent({ pericardium: 'collapse', valves: 'present' }, (content) => {
    content.conflicts = [];
  });
  expect(findUnsafeAdvice(path)).toMatch('pericardiocentesis');
});

test('invariant 6 detects a profile that cannot be likely', () => {
  const content = editContent((copy) => {
    getShockRule(copy, 'rv_failure').definingTagSets = [];
  });
  expect(findMisrankedTextbookScan(content)).toMatch('"rv_failure" is not first');
});
