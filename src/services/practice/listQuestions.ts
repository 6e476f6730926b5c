import { listSteps, type Step } from '../algorithm/listSteps';
import type { Content } from '../content/contentSchema';
import { getById } from '../content/getById';
import type { Algorithm, StepNode } from '../content/schemas/algorithmSchema';
import type { PracticeCase } from '../content/schemas/practiceCaseSchema';
import { listExpectedAnswers, resolveFinding } from './caseFindings';
import { evaluateFindingValues, type CaseMeasurement } from './caseMeasurement';
import { selectScan, type CaseScan } from './caseScans';

interface QuestionOption {
  id: string;
  label: string;
  description?: string;
  illustrationId?: string;
}

export interface Question {
  /** The node id, for a step of the algorithm. */
  id: string;
  title: string;
  prompt: string;
  options: readonly QuestionOption[];
  expectedOptionId: string;
  alternativeOptionId?: string;
  explanation?: string;
  /** This and the fields below belong to steps of the algorithm only. */
  node?: StepNode;
  scan?: CaseScan;
  note?: string;
  measurement?: CaseMeasurement;
}

function createStepQuestion(
  content: Content,
  practiceCase: PracticeCase,
  step: Step,
  laterSteps: readonly Step[],
): Question {
  const { node } = step;
  const finding = resolveFinding(content, practiceCase, node.id);
  return {
    id: node.id,
    title: node.title,
    prompt: node.prompt,
    options: node.options,
    expectedOptionId: finding.optionId,
    alternativeOptionId: finding.alternativeOptionId,
    explanation: finding.explanation,
    node,
    scan: selectScan(content, practiceCase, step, laterSteps),
    note: finding.note,
    measurement: evaluateFindingValues(content, node, finding),
  };
}

/** Offers every profile of the algorithm, in alphabetical order. */
function createDiagnosisQuestion(
  content: Content,
  algorithm: Algorithm,
  practiceCase: PracticeCase,
): Question {
  return {
    id: 'call:diagnosis',
    title: 'Diagnosis',
    prompt: 'What is the main cause?',
    options: algorithm.profileRules
      .map(({ profileId }) => ({ id: profileId, label: getById(content.profiles, profileId).name }))
      .sort((first, second) => first.label.localeCompare(second.label)),
    expectedOptionId: practiceCase.profileId,
    explanation: practiceCase.diagnosisExplanation,
  };
}

function createActionQuestion(practiceCase: PracticeCase): Question {
  return {
    id: 'call:action',
    title: 'First action',
    prompt: 'What do you do first?',
    options: practiceCase.actions.map((label, index) => ({ id: String(index), label })),
    expectedOptionId: String(practiceCase.expectedActionIndex),
    explanation: practiceCase.actionExplanation,
  };
}

/** Returns the steps on the expected path of a case, then its diagnosis and its first action. */
export function listQuestions(content: Content, practiceCase: PracticeCase): Question[] {
  const algorithm = getById(content.algorithms, practiceCase.algorithmId);
  const steps = listSteps(algorithm, listExpectedAnswers(practiceCase));
  return [
    ...steps.map((step, index) =>
      createStepQuestion(content, practiceCase, step, steps.slice(index + 1)),
    ),
    createDiagnosisQuestion(content, algorithm, practiceCase),
    createActionQuestion(practiceCase),
  ];
}
