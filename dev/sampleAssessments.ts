import type { AlgorithmId } from '../src/services/content/schemas/algorithmSchema';

/** One text per field in content order, or the checked ids of a score. */
export interface SampleCalculation {
  calculatorId: string;
  entries: string[];
}

interface SampleFields {
  ageMinutes: number;
  label?: string;
  note?: string;
  /** Repeats the sample that precedes it. */
  isRepeat?: boolean;
}

export interface SampleRun extends SampleFields {
  algorithmId: AlgorithmId;
  /** An option id or a calculation for each step, by node id. */
  answers: Record<string, string | SampleCalculation>;
}

export type SampleAssessment = SampleRun | (SampleFields & SampleCalculation);

const UNREMARKABLE_SHOCK_ANSWERS = {
  free_fluid: 'absent',
  left_ventricle: 'preserved',
  valves: 'absent',
  right_ventricle: 'normal',
  pericardium: 'none',
  lung_sliding: 'present',
  lvot: 'clear',
  vasodilation: 'not_suspected',
};

/** Invented assessments, oldest first. None describes a patient. */
export const SAMPLE_ASSESSMENTS: SampleAssessment[] = [
  {
    ageMinutes: 4400,
    calculatorId: 'tamponade',
    entries: ['malignancy', 'dyspnea', 'friction_rub', 'moderate_effusion'],
  },
  { ageMinutes: 1750, label: 'Bed 2', calculatorId: 'ivc', entries: ['22', '8'] },
  { ageMinutes: 1655, label: 'Bed 2', calculatorId: 'ivc', entries: ['23', '15'], isRepeat: true },
  {
    ageMinutes: 1500,
    label: 'Resus 2',
    algorithmId: 'dyspnea',
    answers: {
      lung_sliding: 'present',
      pleural_fluid: 'small',
      lung_pattern: 'diffuse',
      pleural_line: 'smooth',
      consolidation: 'absent',
      pericardium: 'none',
      left_heart: 'abnormal',
      right_ventricle: 'normal',
      leg_veins: 'indeterminate',
    },
  },
  {
    ageMinutes: 190,
    label: 'Bed 7',
    algorithmId: 'shock',
    answers: {
      ...UNREMARKABLE_SHOCK_ANSWERS,
      ivc: { calculatorId: 'ivc', entries: ['14', '5'] },
      lvot_vti: 'low',
      leg_raise: { calculatorId: 'vti', entries: ['13', '15.2'] },
      left_ventricle: 'underfilled',
    },
  },
  {
    ageMinutes: 55,
    label: 'Bed 7',
    note: 'Rescanned after fluids.',
    isRepeat: true,
    algorithmId: 'shock',
    answers: {
      ...UNREMARKABLE_SHOCK_ANSWERS,
      ivc: { calculatorId: 'ivc', entries: ['18', '12'] },
      lvot_vti: 'preserved',
      vasodilation: 'suspected',
    },
  },
  { ageMinutes: 32, calculatorId: 'vti', entries: ['18', '20.5'] },
  {
    ageMinutes: 8,
    label: 'Bed 4',
    note: 'Poor apical window, good subcostal view. Cardiology called.',
    algorithmId: 'shock',
    answers: {
      ...UNREMARKABLE_SHOCK_ANSWERS,
      ivc: { calculatorId: 'ivc', entries: ['24', '21'] },
      lvot_vti: 'low',
      leg_raise: 'indeterminate',
      pericardium: 'collapse',
    },
  },
];
