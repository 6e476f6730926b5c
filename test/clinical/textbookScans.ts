import type { AlgorithmId } from '../../src/services/content/schemas/algorithmSchema';
import { NORMAL_DYSPNEA_SCAN, UNREMARKABLE_SHOCK_SCAN, type Answers } from './answers';

const OBSTRUCTED_RETURN = {
  ivc: 'plethoric',
  lvot_vti: 'low',
  leg_raise: 'unresponsive',
  left_ventricle: 'underfilled',
};
const LOW_PRELOAD = {
  ivc: 'collapsing',
  lvot_vti: 'low',
  leg_raise: 'responsive',
  left_ventricle: 'underfilled',
};

const SHOCK_ANSWERS_BY_PROFILE_ID: Record<string, Answers> = {
  hypovolemia: LOW_PRELOAD,
  cardiogenic: { ...OBSTRUCTED_RETURN, left_ventricle: 'reduced', lung_sliding: 'b_lines' },
  rv_failure: { ...OBSTRUCTED_RETURN, right_ventricle: 'abnormal' },
  tamponade: { ...OBSTRUCTED_RETURN, pericardium: 'collapse' },
  lvot_obstruction: { ...LOW_PRELOAD, lvot: 'obstructed' },
  vasoplegia: { lvot_vti: 'preserved', vasodilation: 'suspected' },
  tension_pneumothorax: {
    ...OBSTRUCTED_RETURN,
    lung_sliding: 'absent',
    absent_sliding: 'no_motion',
  },
};

const DYSPNEA_ANSWERS_BY_PROFILE_ID: Record<string, Answers> = {
  pneumothorax: { lung_sliding: 'absent', absent_sliding: 'lung_point' },
  tamponade: { pericardium: 'collapse' },
  cardiogenic_edema: {
    pleural_fluid: 'small',
    lung_pattern: 'diffuse',
    pleural_line: 'smooth',
    left_heart: 'abnormal',
  },
  obstructive_airway_disease: {},
  pulmonary_embolism: { right_ventricle: 'abnormal', leg_veins: 'thrombosed' },
  ards: {
    lung_pattern: 'patchy',
    pleural_line: 'irregular',
    consolidation: 'present',
    consolidation_type: 'indeterminate',
  },
  pneumonia: { lung_pattern: 'focal', consolidation: 'present', consolidation_type: 'dynamic' },
  pleural_effusion: { pleural_fluid: 'large' },
  atelectasis: { consolidation: 'present', consolidation_type: 'static' },
};

function listScans(algorithmId: AlgorithmId, baseline: Answers, changes: Record<string, Answers>) {
  return Object.entries(changes).map(([profileId, answers]) => ({
    algorithmId,
    profileId,
    answers: { ...baseline, ...answers },
  }));
}

/** The complete scan that a textbook describes for each profile of each algorithm. */
export const TEXTBOOK_SCANS = [
  ...listScans('shock', UNREMARKABLE_SHOCK_SCAN, SHOCK_ANSWERS_BY_PROFILE_ID),
  ...listScans('dyspnea', NORMAL_DYSPNEA_SCAN, DYSPNEA_ANSWERS_BY_PROFILE_ID),
];
