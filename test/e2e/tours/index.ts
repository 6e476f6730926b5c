import { runDyspneaTour, runMixedShockTour, runShockTour } from './algorithmsTour';
import { runCalculatorsTour } from './calculatorsTour';
import { runHistoryTour } from './historyTour';
import { runIllustrationsTour } from './illustrationsTour';
import { runPracticeTour } from './practiceTour';
import { runReferenceTour } from './referenceTour';
import { runSettingsTour } from './settingsTour';
import { runStartupTour } from './startupTour';

export const TOURS = {
  startup: runStartupTour,
  shock: runShockTour,
  'mixed-shock': runMixedShockTour,
  dyspnea: runDyspneaTour,
  calculators: runCalculatorsTour,
  history: runHistoryTour,
  settings: runSettingsTour,
  reference: runReferenceTour,
  illustrations: runIllustrationsTour,
  practice: runPracticeTour,
};
