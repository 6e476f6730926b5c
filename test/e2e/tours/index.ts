import { runAlgorithmsTour } from './algorithmsTour';
import { runCalculatorsTour } from './calculatorsTour';
import { runHistoryTour } from './historyTour';
import { runIllustrationsTour } from './illustrationsTour';
import { runPracticeTour } from './practiceTour';
import { runReferenceTour } from './referenceTour';
import { runSettingsTour } from './settingsTour';
import { runStartupTour } from './startupTour';

export const TOURS = {
  startup: runStartupTour,
  algorithms: runAlgorithmsTour,
  calculators: runCalculatorsTour,
  history: runHistoryTour,
  settings: runSettingsTour,
  reference: runReferenceTour,
  illustrations: runIllustrationsTour,
  practice: runPracticeTour,
};
