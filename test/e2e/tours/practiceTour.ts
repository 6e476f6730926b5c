import type { Page } from '@playwright/test';
import { openApp, pressButton, selectOption } from '../support/actions';
import { answerQuestions, goToNextQuestion, openCase } from '../support/practiceActions';
import { answerSteps } from '../support/runActions';
import type { Capture, Tour } from '../support/tour';

async function playShockCaseWithMistakes(page: Page, capture: Capture) {
  await openCase(page, 'Brought over from the clinic');
  await capture('02-presentation');
  await pressButton(page, 'Start the scan');
  await capture('03-measured-step');
  await answerSteps(page, 'Collapsing or variable');
  await capture('04-incorrect');
  await goToNextQuestion(page);
  await answerSteps(page, 'Low');
  await capture('05-correct');
  await goToNextQuestion(page);
  await capture('06-follow-up');
  await pressButton(page, 'Patient');
  await capture('07-patient');
  await pressButton(page, 'Close');
  await pressButton(page, 'Leave case');
  await capture('08-leave');
  await pressButton(page, 'Keep going');

  await answerQuestions(page, 'No', 'No');
  await answerSteps(page, 'Small and vigorous');
  await capture('09-alternative-answer');
  await goToNextQuestion(page);
  await answerQuestions(page, 'No', 'Normal');
  await capture('10-concealed-scan');
  await answerSteps(page, 'Without collapse');
  await capture('11-labeled-scan');
  await goToNextQuestion(page);
  await answerQuestions(page, 'Sliding, dry lungs', 'No');
  await capture('12-context');
  await answerQuestions(page, 'No');

  await capture('13-diagnosis');
  await answerSteps(page, 'Tamponade');
  await capture('14-diagnosis-correct');
  await goToNextQuestion(page);
  await capture('15-first-action');
  await answerSteps(page, 'Intubate first');
  await capture('16-first-action-incorrect');
  await goToNextQuestion(page);
  await capture('17-debrief');
  await selectOption(page, 'App’s result');
  await capture('18-debrief-result');
  await selectOption(page, 'Profile');
  await capture('19-debrief-profile');
}

async function playDyspneaCaseCorrectly(page: Page, capture: Capture) {
  await openCase(page, 'A third failed breathing trial');
  await pressButton(page, 'Start the scan');
  await answerQuestions(page, 'Yes');
  await capture('21-fullest-step');
  await answerQuestions(page, 'Moderate or large', 'A-lines', 'Yes', 'Floating lung');
  await answerQuestions(page, 'None or small', 'Normal', 'Normal', 'No', 'Pleural effusion');
  await answerQuestions(page, 'Drain the fluid under ultrasound guidance');
  await capture('22-full-score');
}

export const runPracticeTour: Tour = async (page, capture) => {
  await openApp(page);
  await pressButton(page, /^Practice cases/);
  await capture('01-list');
  await playShockCaseWithMistakes(page, capture);
  await pressButton(page, 'Leave case');
  await capture('20-list-with-score');
  await playDyspneaCaseCorrectly(page, capture);
};
