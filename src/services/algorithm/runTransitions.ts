import { getById } from '../content/getById';
import type { Algorithm, StepNode } from '../content/schemas/algorithmSchema';
import { listSteps } from './listSteps';
import type { Run, StepAnswer, StepCalculation } from './run';

type RunIdentity = Pick<Run, 'id' | 'contentVersion' | 'startedAt' | 'predecessor'>;

export function createRun(algorithm: Algorithm, identity: RunIdentity): Run {
  return {
    ...identity,
    algorithmId: algorithm.id,
    status: 'inProgress',
    currentNodeId: algorithm.startNodeId,
    path: [],
    calculations: [],
  };
}

function isContradicting(node: StepNode, optionId: string | undefined): boolean {
  return node.calculator?.contradictingOptionIds?.some((id) => id === optionId) ?? false;
}

/** Drops the answers and calculations of steps that no longer apply, and of changed answers. */
function pruneRun(algorithm: Algorithm, run: Run): Run {
  const steps = listSteps(algorithm, run.path);
  const path = steps.flatMap(({ node, option }) =>
    option ? [{ nodeId: node.id, optionId: option.id }] : [],
  );
  const calculations = run.calculations.filter((linked) => {
    const step = steps.find(({ node }) => node.id === linked.nodeId);
    if (!step || isContradicting(step.node, step.option?.id)) return false;
    return linked.filledOptionId === null || linked.filledOptionId === step.option?.id;
  });
  return { ...run, path, calculations };
}

function omitAnswer(run: Run, nodeId: string): StepAnswer[] {
  return run.path.filter((answer) => answer.nodeId !== nodeId);
}

/**
 * Sets the answer of `nodeId`. Other answers are kept, except follow-ups that no longer apply. A
 * calculation that filled a different answer is unlinked.
 */
export function answerStep(algorithm: Algorithm, run: Run, nodeId: string, optionId: string): Run {
  return pruneRun(algorithm, { ...run, path: [...omitAnswer(run, nodeId), { nodeId, optionId }] });
}

/**
 * Returns the option that `bandId` maps to. Returns `null` when there is none, or when the current
 * answer has all of that option's findings and more: filling it would drop a finding.
 */
function selectFilledOptionId(node: StepNode, bandId: string, run: Run): string | null {
  const optionId = node.calculator?.optionIdByBandId[bandId];
  if (optionId === undefined) return null;
  const filledTags = getById(node.options, optionId).findingTags;
  const answer = run.path.find(({ nodeId }) => nodeId === node.id);
  const currentTags = answer ? getById(node.options, answer.optionId).findingTags : [];
  const isAnswerMoreSpecific =
    filledTags.length > 0 &&
    currentTags.length > filledTags.length &&
    filledTags.every((tag) => currentTags.includes(tag));
  return isAnswerMoreSpecific ? null : optionId;
}

/**
 * Links a calculation to its step in place of any earlier one, and fills the answer that its band
 * maps to. An answer that contradicts it, or that the replaced calculation filled, is removed.
 */
export function linkCalculation(
  algorithm: Algorithm,
  run: Run,
  measurement: Omit<StepCalculation, 'filledOptionId'>,
): Run {
  const { nodeId, calculation } = measurement;
  const node = getById(algorithm.nodes, nodeId);
  if (node.kind === 'terminal' || node.calculator?.calculatorId !== calculation.calculatorId) {
    throw new Error(`Node "${nodeId}" does not accept calculatorId "${calculation.calculatorId}"`);
  }
  const filledOptionId = selectFilledOptionId(node, calculation.bandId, run);
  const replaced = run.calculations.find((linked) => linked.nodeId === nodeId);
  const otherCalculations = run.calculations.filter((linked) => linked !== replaced);
  const linkedRun = {
    ...run,
    calculations: [...otherCalculations, { ...measurement, filledOptionId }],
  };

  if (filledOptionId !== null) return answerStep(algorithm, linkedRun, nodeId, filledOptionId);
  const answer = run.path.find((candidate) => candidate.nodeId === nodeId);
  if (!replaced?.filledOptionId && !isContradicting(node, answer?.optionId)) return linkedRun;
  return pruneRun(algorithm, { ...linkedRun, path: omitAnswer(run, nodeId) });
}

/** Opens `nodeId`. A completed run is in progress again. */
export function goToStep(run: Run, nodeId: string): Run {
  return { ...run, status: 'inProgress', completedAt: undefined, currentNodeId: nodeId };
}

function listNodeIds(algorithm: Algorithm, run: Run): string[] {
  return listSteps(algorithm, run.path).map(({ node }) => node.id);
}

/** Opens the next step, or completes the run after the last one. An unanswered step blocks it. */
export function goToNextStep(algorithm: Algorithm, run: Run, currentTime: string): Run {
  if (!run.path.some((answer) => answer.nodeId === run.currentNodeId)) return run;
  const nodeIds = listNodeIds(algorithm, run);
  const nextNodeId = nodeIds[nodeIds.indexOf(run.currentNodeId) + 1];
  return nextNodeId
    ? goToStep(run, nextNodeId)
    : { ...run, status: 'completed', completedAt: currentTime };
}

/** Opens the previous step and keeps every answer. The first step has none. */
export function goToPreviousStep(algorithm: Algorithm, run: Run): Run {
  const nodeIds = listNodeIds(algorithm, run);
  const previousNodeId = nodeIds[nodeIds.indexOf(run.currentNodeId) - 1];
  return previousNodeId ? goToStep(run, previousNodeId) : run;
}

/** Returns true when the user has entered an answer or a measurement. */
export function hasEntries(run: Run): boolean {
  return run.path.length > 0 || run.calculations.length > 0;
}
