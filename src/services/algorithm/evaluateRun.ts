import type { Content } from '../content/contentSchema';
import { getById } from '../content/getById';
import { getFinding } from '../content/getFinding';
import type { Algorithm, ProfileRule } from '../content/schemas/algorithmSchema';
import type { Finding } from '../content/schemas/findingSchema';
import { listAlerts } from './listAlerts';
import { listSteps, type Step } from './listSteps';
import { matchesCondition } from './matchesCondition';
import { rankProfiles, type ProfileMatch } from './rankProfiles';
import { resolveAdvice } from './resolveAdvice';
import type { StepAnswer } from './run';
import type { ResultProfile, ResultStep, RunResult } from './runResult';

/**
 * Evaluates the answers in `path`, which may be incomplete. Answers to follow-up steps that no
 * longer apply are ignored, and the order of `path` has no effect.
 */
export function evaluateRun(
  content: Content,
  algorithm: Algorithm,
  path: readonly StepAnswer[],
): RunResult {
  const steps = listSteps(algorithm, path);
  const findings = listFindings(content, steps);
  const findingTags = findings.map((finding) => finding.tag);
  const unassessedNodes = steps.filter((step) => !isAssessed(step)).map((step) => step.node);
  const { likely, possible, notExcluded } = rankProfiles(algorithm, findings, unassessedNodes);

  function describeMatches(matches: ProfileMatch[], isLikely: boolean): ResultProfile[] {
    return matches.map(({ rule, findingsFor, findingsAgainst, unassessedNodes: nodes }) => {
      const { name, management, contraindications } = getById(content.profiles, rule.profileId);
      const firstActions = isLikely ? management.filter((item) => item.isFirstAction) : [];
      return {
        profileId: rule.profileId,
        name,
        rank: matches.findIndex((match) => match.findingsFor.length === findingsFor.length) + 1,
        matchCount: findingsFor.length,
        findingsFor: findingsFor.map(describeFinding),
        findingsAgainst: findingsAgainst.map(describeFinding),
        firstActions: resolveAdvice(content, firstActions, findingTags),
        contraindications: isLikely ? contraindications : [],
        unassessedSteps: nodes.map(({ id, title }) => ({ nodeId: id, title })),
        calculator: describeCalculator(rule, findingTags),
      };
    });
  }

  return {
    findingTags,
    alerts: listAlerts(content, algorithm.id, findingTags),
    summary: selectSummary(algorithm, likely.length),
    likely: describeMatches(likely, true),
    possible: describeMatches(possible, false),
    notExcluded: describeMatches(notExcluded, false),
    notes: algorithm.resultNotes
      .filter((note) => matchesCondition(note.condition, findingTags))
      .map((note) => note.text),
    steps: steps.map(describeStep),
  };
}

/** Returns the findings of the answered `steps`, in step order. */
function listFindings(content: Content, steps: readonly Step[]): Finding[] {
  const findings: Finding[] = [];
  for (const { option } of steps) {
    for (const tag of option?.findingTags ?? []) findings.push(getFinding(content, tag));
  }
  return findings;
}

function isAssessed({ option }: Step): boolean {
  return option !== undefined && !option.isIndeterminate;
}

function selectSummary(algorithm: Algorithm, likelyCount: number): RunResult['summary'] {
  if (likelyCount === 0) return algorithm.noPatternSummary;
  return likelyCount > 1 ? algorithm.mixedSummary : undefined;
}

function describeFinding({ tag, label }: Finding): ResultProfile['findingsFor'][number] {
  return { tag, label };
}

function describeCalculator(
  { calculator }: ProfileRule,
  findingTags: readonly string[],
): ResultProfile['calculator'] {
  if (!calculator || !matchesCondition(calculator.condition, findingTags)) return undefined;
  const overrideIds = calculator.overrides
    .filter((override) => matchesCondition(override.condition, findingTags))
    .map((override) => override.overrideId);
  return { calculatorId: calculator.calculatorId, label: calculator.label, overrideIds };
}

function describeStep(step: Step): ResultStep {
  const { node, option } = step;
  return {
    nodeId: node.id,
    title: node.title,
    prompt: node.prompt,
    answer: option ? { optionId: option.id, label: option.label, summary: option.summary } : null,
    isAssessed: isAssessed(step),
  };
}
