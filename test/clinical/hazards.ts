import type { Advice } from '../../src/services/algorithm/runResult';
import type { Answers } from './answers';

interface Hazard {
  name: string;
  isPresent: (answers: Answers) => boolean;
  /** Matches advice that is dangerous while the hazard is present. */
  pattern: RegExp;
}

const hasEffusion = ({ pericardium }: Answers) =>
  pericardium === 'collapse' || pericardium === 'effusion';

const hasPossiblePneumothorax = ({ lung_sliding, absent_sliding }: Answers) =>
  lung_sliding === 'absent' &&
  absent_sliding !== 'lung_pulse' &&
  absent_sliding !== 'abnormal_lung';

const ANY_FLUID = /\b(give|try|infuse|start)\b.*\b(crystalloid|fluid|saline|bolus)/i;

/**
 * Hazards are stated as answers and words. They use neither the finding tags nor the interventions
 * of the content, so a missing annotation there shows as a violation here.
 */
const HAZARDS: Hazard[] = [
  {
    name: 'LVOT obstruction',
    isPresent: ({ lvot }) => lvot === 'obstructed',
    pattern:
      /inotrop|dobutamine|epinephrine|nitrate|vasodilator|diuretic|balloon|circulatory support/i,
  },
  {
    name: 'pericardial effusion',
    isPresent: hasEffusion,
    pattern: /diuretic|vasodilator|nitrate/i,
  },
  {
    name: 'effusion with a valve lesion or rupture',
    isPresent: (answers) =>
      hasEffusion(answers) &&
      (answers.valves === 'present' || answers.left_heart === 'valve_lesion'),
    pattern: /pericardiocentesis|drain now|drain in|the drainage/i,
  },
  {
    name: 'undrained pneumothorax or effusion',
    isPresent: (answers) => hasEffusion(answers) || hasPossiblePneumothorax(answers),
    pattern: /CPAP|noninvasive|PEEP|(?<!mainstem |if you must )\bintubat(e|ion)\b/i,
  },
  {
    name: 'possible bleeding or pericardial effusion',
    isPresent: (answers) => hasEffusion(answers) || answers.free_fluid === 'present',
    pattern: /anticoagulate|heparin|\b(thrombo)?lysis|reperfuse|revascularize/i,
  },
  {
    name: 'bilateral B-lines',
    isPresent: ({ lung_sliding, lung_pattern }) =>
      lung_sliding === 'b_lines' || lung_pattern === 'diffuse' || lung_pattern === 'patchy',
    pattern: ANY_FLUID,
  },
  {
    name: 'RV failure',
    isPresent: ({ right_ventricle }) => right_ventricle === 'abnormal',
    pattern: ANY_FLUID,
  },
];

/** An instruction not to do something names the intervention without advising it. */
const PROHIBITION = /^(Stop|Hold|Avoid) /;

const hazardsByText = new Map<string, Hazard[]>();

/** Returns the hazards that make `text` dangerous. Cached, since every path repeats the texts. */
function listEndangeringHazards(text: string): Hazard[] {
  let hazards = hazardsByText.get(text);
  if (!hazards) {
    const advisingText = text
      .split('. ')
      .filter((sentence) => !PROHIBITION.test(sentence))
      .join('. ');
    hazards = HAZARDS.filter(({ pattern }) => pattern.test(advisingText));
    hazardsByText.set(text, hazards);
  }
  return hazards;
}

/** Describes the first item of `advice` that is shown although `answers` make it dangerous. */
export function findDangerousAdvice(advice: readonly Advice[], answers: Answers) {
  for (const { text, isWithheld } of advice) {
    if (isWithheld) continue;
    const hazard = listEndangeringHazards(text).find(({ isPresent }) => isPresent(answers));
    if (hazard) return `"${text}" is shown with ${hazard.name}`;
  }
  return undefined;
}
