import { evaluateRun } from '../../src/services/algorithm/evaluateRun';
import { content } from '../support/shippedContent';
import type { Answers } from './answers';
import { enumeratePaths } from './enumeratePaths';
import {
  findMisrankedTextbookScan,
  findMissingAlert,
  findSkippedStep,
  findUnassessedAsNormal,
  findUnenteredFinding,
  findUnsafeAdvice,
} from './invariants';

const PATH_INVARIANTS = [
  findSkippedStep,
  findUnassessedAsNormal,
  findUnenteredFinding,
  findMissingAlert,
  findUnsafeAdvice,
];

const firstViolations = new Map<(typeof PATH_INVARIANTS)[number], string>();
const pathCounts = { shock: 0, dyspnea: 0 };

beforeAll(() => {
  for (const algorithm of content.algorithms) {
    enumeratePaths(algorithm, (path) => {
      pathCounts[algorithm.id] += 1;
      const answers: Answers = {};
      for (const { nodeId, optionId } of path) answers[nodeId] = optionId;
      const result = evaluateRun(content, algorithm, path);
      for (const findViolation of PATH_INVARIANTS) {
        const violation = findViolation({ content, algorithmId: algorithm.id, answers, result });
        if (violation && !firstViolations.has(findViolation)) {
          firstViolations.set(findViolation, `${violation}: ${JSON.stringify(answers)}`);
        }
      }
    });
  }
}, 600_000);

test('the enumeration covers every combination of answers', () => {
  // One factor for each main step: its answers, with a follow-up's answers in place of its trigger.
  expect(pathCounts).toEqual({
    shock: 4 * 6 * 3 * 4 * 3 * 3 * 4 * 7 * 3 * 3,
    dyspnea: 7 * 5 * 9 * 6 * 4 * 4 * 3 * 3,
  });
});

test('invariant 1: no answer skips the pericardium, RV, lung sliding or LVOT step', () => {
  expect(firstViolations.get(findSkippedStep)).toBeUndefined();
});

test('invariant 2: an unassessed step is never treated as normal', () => {
  expect(firstViolations.get(findUnassessedAsNormal)).toBeUndefined();
});

test('invariant 3: a result cites only findings that were entered', () => {
  expect(firstViolations.get(findUnenteredFinding)).toBeUndefined();
});

test('invariant 4: each dangerous finding raises its alert, whatever the ranking', () => {
  expect(firstViolations.get(findMissingAlert)).toBeUndefined();
});

test('invariant 5: advice that a finding makes dangerous is never shown', () => {
  expect(firstViolations.get(findUnsafeAdvice)).toBeUndefined();
});

test('invariant 6: every profile ranks first on its textbook scan', () => {
  expect(findMisrankedTextbookScan(content)).toBeUndefined();
});
