import { resolveAdvice } from '../../src/services/algorithm/resolveAdvice';
import type { RunResult } from '../../src/services/algorithm/runResult';
import type { Content } from '../../src/services/content/contentSchema';
import { getById } from '../../src/services/content/getById';
import type { AlgorithmId } from '../../src/services/content/schemas/algorithmSchema';
import { evaluateAnswers, type Answers } from './answers';
import { EXPECTED_TAGS } from './expectedTags';
import { findDangerousAdvice } from './hazards';
import { TEXTBOOK_SCANS } from './textbookScans';

// Each function returns a description of a violation, or `undefined`. Their expectations are
// written here as answers, and are not derived from the rules, alerts or conflicts of the content.

interface EvaluatedPath {
  content: Content;
  algorithmId: AlgorithmId;
  answers: Answers;
  result: RunResult;
}

const REQUIRED_NODE_IDS = {
  shock: ['pericardium', 'right_ventricle', 'lung_sliding', 'lvot'],
  dyspnea: ['pericardium', 'right_ventricle', 'lung_sliding'],
};

export function findSkippedStep({ algorithmId, result }: EvaluatedPath) {
  const nodeId = REQUIRED_NODE_IDS[algorithmId].find(
    (requiredId) => !result.steps.some((step) => step.nodeId === requiredId),
  );
  return nodeId && `Step "${nodeId}" is skipped`;
}

/** The profile that must stay on the result while a step is unassessed, by node id. */
const OPEN_PROFILE_IDS: Record<AlgorithmId, Record<string, string>> = {
  shock: {
    free_fluid: 'hypovolemia',
    left_ventricle: 'cardiogenic',
    valves: 'cardiogenic',
    right_ventricle: 'rv_failure',
    pericardium: 'tamponade',
    lung_sliding: 'tension_pneumothorax',
    absent_sliding: 'tension_pneumothorax',
    lvot: 'lvot_obstruction',
  },
  dyspnea: {
    lung_sliding: 'pneumothorax',
    absent_sliding: 'pneumothorax',
    pericardium: 'tamponade',
    right_ventricle: 'pulmonary_embolism',
    leg_veins: 'pulmonary_embolism',
  },
};

function listResultProfiles({ likely, possible, notExcluded }: RunResult) {
  return likely.concat(possible, notExcluded);
}

export function findUnassessedAsNormal({ algorithmId, answers, result }: EvaluatedPath) {
  const profiles = listResultProfiles(result);
  const isLikelyByExclusion = result.likely.some(
    ({ profileId }) =>
      profileId === 'obstructive_airway_disease' ||
      (profileId === 'vasoplegia' && answers.vasodilation !== 'suspected'),
  );
  const unassessedSteps = result.steps.filter(({ nodeId }) => answers[nodeId] === 'indeterminate');
  for (const { nodeId, isAssessed } of unassessedSteps) {
    if (isAssessed) return `Indeterminate step "${nodeId}" counts as assessed`;
    const openProfileId = OPEN_PROFILE_IDS[algorithmId][nodeId];
    if (openProfileId && !profiles.some(({ profileId }) => profileId === openProfileId)) {
      return `"${openProfileId}" is excluded although "${nodeId}" is unassessed`;
    }
    if (isLikelyByExclusion && nodeId !== 'ivc' && nodeId !== 'vasodilation') {
      return `A profile is likely by exclusion although "${nodeId}" is unassessed`;
    }
  }
  const isRanked = result.likely.length + result.possible.length > 0;
  return isRanked && unassessedSteps.length === result.steps.length
    ? 'A profile is ranked although every step is unassessed'
    : undefined;
}

export function findUnenteredFinding({ answers, result }: EvaluatedPath) {
  const enteredTags: string[] = [];
  for (const { nodeId } of result.steps) {
    enteredTags.push(...(EXPECTED_TAGS[nodeId]?.[answers[nodeId]] ?? []));
  }
  const citedTags = [...result.findingTags];
  for (const { findingsFor, findingsAgainst } of listResultProfiles(result)) {
    for (const { tag } of findingsFor.concat(findingsAgainst)) citedTags.push(tag);
  }
  const unenteredTag = citedTags.find((tag) => !enteredTags.includes(tag));
  return unenteredTag && `Finding "${unenteredTag}" is cited but was not entered`;
}

const EXPECTED_ALERTS = [
  { nodeId: 'pericardium', optionId: 'collapse', severity: 'critical', title: /with chamber/ },
  { nodeId: 'absent_sliding', optionId: 'lung_point', severity: 'critical', title: /Lung point/ },
  { nodeId: 'absent_sliding', optionId: 'no_motion', severity: 'critical', title: /pneumothorax/ },
  { nodeId: 'lvot', optionId: 'obstructed', severity: 'critical', title: /LVOT obstruction/ },
  { nodeId: 'valves', optionId: 'present', severity: 'critical', title: /valve lesion/ },
  { nodeId: 'left_heart', optionId: 'valve_lesion', severity: 'critical', title: /valve lesion/ },
  { nodeId: 'free_fluid', optionId: 'present', severity: 'critical', title: /Free fluid/ },
  { nodeId: 'right_ventricle', optionId: 'abnormal', severity: 'caution', title: /right ventr/ },
  { nodeId: 'left_heart', optionId: 'abnormal', severity: 'caution', title: /left heart/ },
  { nodeId: 'leg_veins', optionId: 'thrombosed', severity: 'caution', title: /thrombosis/ },
  { nodeId: 'pleural_fluid', optionId: 'complex', severity: 'caution', title: /Complex/ },
  { nodeId: 'absent_sliding', optionId: 'lung_pulse', severity: 'caution', title: /not sliding/ },
  { nodeId: 'pericardium', optionId: 'effusion', severity: 'caution', title: /without chamber/ },
];

const EXPECTED_ALERTS_BY_ALGORITHM = {
  shock: [
    ...EXPECTED_ALERTS,
    { nodeId: 'absent_sliding', optionId: 'indeterminate', severity: 'critical', title: /sliding/ },
  ],
  dyspnea: EXPECTED_ALERTS,
};

export function findMissingAlert({ algorithmId, answers, result: { alerts } }: EvaluatedPath) {
  const missing = EXPECTED_ALERTS_BY_ALGORITHM[algorithmId].find(
    ({ nodeId, optionId, severity, title }) =>
      answers[nodeId] === optionId &&
      !alerts.some((alert) => alert.severity === severity && title.test(alert.title)),
  );
  if (missing)
    return `No ${missing.severity} alert for "${missing.optionId}" at "${missing.nodeId}"`;
  const isMisordered = alerts.some(
    ({ severity }, index) => severity === 'critical' && alerts[index - 1]?.severity === 'caution',
  );
  return isMisordered ? 'A caution precedes a critical alert' : undefined;
}

/** Covers alert actions, first actions and the management of each profile on the result. */
export function findUnsafeAdvice({ content, answers, result }: EvaluatedPath) {
  const adviceLists = result.alerts.map((alert) => alert.actions);
  for (const { profileId, firstActions } of listResultProfiles(result)) {
    const { management } = getById(content.profiles, profileId);
    adviceLists.push(firstActions, resolveAdvice(content, management, result.findingTags));
  }
  for (const advice of adviceLists) {
    const violation = findDangerousAdvice(advice, answers);
    if (violation) return violation;
  }
  return undefined;
}

export function findMisrankedTextbookScan(content: Content) {
  const uncovered = content.profiles.find(
    ({ id }) => !TEXTBOOK_SCANS.some(({ profileId }) => profileId === id),
  );
  if (uncovered) return `"${uncovered.id}" has no textbook scan`;
  const misranked = TEXTBOOK_SCANS.find(
    ({ algorithmId, profileId, answers }) =>
      evaluateAnswers(algorithmId, answers, content).likely[0]?.profileId !== profileId,
  );
  return misranked && `"${misranked.profileId}" is not first on its textbook scan`;
}
