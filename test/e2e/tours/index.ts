import { runDyspneaTour, runMixedShockTour, runShockTour } from './algorithmsTour';
import { runCalculatorsTour } from './calculatorsTour';
import { runHistoryTour } from './historyTour';
import { runIllustrationsTour } from './illustrationsTour';
import { runLicensesTour } from './licensesTour';
import { runPracticeTour } from './practiceTour';
import { runProbePositionsTour } from './probePositionsTour';
import { runReferenceTour } from './referenceTour';
import { runSettingsTour } from './settingsTour';
import { runStartupTour } from './startupTour';

export const TOURS = {
  startup: runStartupTour,
  shock: runShockTour,
  'mixed-shock': runMixedShockTour,
  dyspnea: runDyspneaTour,
  'probe-positions': runProbePositionsTour,
  calculators: runCalculatorsTour,
  history: runHistoryTour,
  settings: runSettingsTour,
  licenses: runLicensesTour,
  reference: runReferenceTour,
  illustrations: runIllustrationsTour,
  practice: runPracticeTour,
};
