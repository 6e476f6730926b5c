import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { getById } from '../../src/services/content/getById';
import { listQuestions } from '../../src/services/practice/listQuestions';
import { readScores, writeScores } from '../../src/services/practice/scores';
import type { Storage } from '../../src/services/storage/storage';
import { getCase } from '../support/practiceAttempts';
import { pressButton, pressControl, renderApp, restartApp } from '../support/renderApp';
import { answerSteps, startRun, waitForAnswerUnlock } from '../support/runActions';
import { content } from '../support/shippedContent';
import { createTestServices } from '../support/testServices';

const CASE = getCase('clinic');
const QUESTIONS = listQuestions(content, CASE);
const IVC_SCAN = getById(content.illustrations, 'ivc_plethoric');
const SCORES = { [CASE.id]: { correctCount: 12, questionCount: 13 } };

async function startCase() {
  await pressButton(/^Practice cases/);
  await pressButton(new RegExp(`^${CASE.title}`));
  await pressButton('Start the scan');
}

/** Gives the expected answers, except for `chosenOptionIds`, and opens the debrief. */
async function finishCase(chosenOptionIds: Record<string, string> = {}) {
  for (const { id, options, expectedOptionId } of QUESTIONS) {
    await answerSteps(getById(options, chosenOptionIds[id] ?? expectedOptionId).label);
    await waitForAnswerUnlock();
    await pressButton(/^(Next|Make the call|See the debrief)$/);
  }
  await waitForAnswerUnlock();
}

async function launchCase() {
  const services = await renderApp();
  await startCase();
  return services;
}

async function launchSettingsWithScore() {
  const services = createTestServices();
  writeScores(services.settingsStorage, SCORES);
  await renderApp(services);
  await pressButton('Settings');
  return services;
}

function listEntries(storage: Storage) {
  return storage.getKeys().map((key) => [key, storage.get(key)]);
}

describe('a step', () => {
  test('conceals its scan and the result of its measurements until it is answered', async () => {
    await launchCase();
    expect(
      screen.getByLabelText(`Illustration. ${IVC_SCAN.concealedDescription}`),
    ).toBeOnTheScreen();
    expect(screen.queryByText(new RegExp(IVC_SCAN.caption))).toBeNull();
    expect(screen.getByText('26 mm')).toBeOnTheScreen();
    expect(screen.queryByText(/7\.7%/)).toBeNull();
  });

  test('answered incorrectly shows the expected answer, the caption and the calculation', async () => {
    await launchCase();
    await answerSteps('Intermediate');
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Intermediate, .*your answer, incorrect$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Plethoric, .*correct answer$/)).toBeOnTheScreen();
    expect(screen.getByText(new RegExp(IVC_SCAN.caption))).toBeOnTheScreen();
    expect(screen.getByText(/= 7\.7%$/)).toBeOnTheScreen();
  });

  test('ignores a double tap that would skip its feedback', async () => {
    await launchCase();
    await answerSteps('Indeterminate');
    await pressButton('Next');
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
  });

  test('opens the presentation from the Patient button', async () => {
    await launchCase();
    await pressButton('Patient');
    expect(screen.getByText(CASE.presentation)).toBeOnTheScreen();
  });
});

describe('leaving a case', () => {
  test('before any answer asks no question', async () => {
    await launchCase();
    await pressButton('Leave case');
    expect(screen.getByText(/^0 of \d+ cases finished$/)).toBeOnTheScreen();
  });

  test('after an answer asks first, and stores no score', async () => {
    await launchCase();
    await answerSteps('Plethoric');
    await pressButton('Leave case');
    await pressButton('Leave');
    expect(screen.getByText(/^0 of \d+ cases finished$/)).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('with the back button asks first, and can be canceled', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await launchCase();
      await answerSteps('Plethoric');
      const [, onBackPress] = addListener.mock.lastCall;
      await act(async () => onBackPress());
      await pressButton('Keep going');
      expect(screen.getByText('Correct')).toBeOnTheScreen();
    });
  }
});

describe('a finished case', () => {
  test('leaves the bedside draft and History unchanged', async () => {
    const services = await renderApp();
    await startRun('Shock');
    await answerSteps('Intermediate');
    await pressButton('Leave run');
    const expectedEntries = listEntries(services.historyStorage);
    expect(expectedEntries).toHaveLength(1);

    await startCase();
    await finishCase();
    expect(listEntries(services.historyStorage)).toEqual(expectedEntries);
  });

  test('keeps its score after a restart', async () => {
    const services = await launchCase();
    await finishCase({ ivc: 'collapsing' });
    await restartApp(services);
    await pressButton(/^Practice cases/);
    expect(screen.getByText(/Last score 12 of 13$/)).toBeOnTheScreen();
  });

  test('shows a toast and still its debrief when the score cannot be written', async () => {
    const services = await launchCase();
    services.settingsStorage.isWriteFailing = true;
    await finishCase();
    expect(screen.getByText('Could not save your score for this case.')).toBeOnTheScreen();
    expect(screen.getByText('13 of 13')).toBeOnTheScreen();
  });

  test.each([
    ['App’s result', 'Most likely'],
    ['Profile', 'Suggested management'],
  ])(
    'shows its "%s" section with no link to a calculator or to Save',
    async (sectionName, expectedText) => {
      const linkName = /Save|Management|Tamponade score|IVC collapsibility/;
      await launchCase();
      await finishCase();
      await pressControl('radio', sectionName);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: linkName })).toBeNull();
    },
  );

  test('restarts from its presentation with no answers', async () => {
    await launchCase();
    await finishCase();
    await pressButton('Try this case again');
    await pressButton('Start the scan');
    expect(screen.getByText('How does the IVC look?')).toBeOnTheScreen();
  });

  test('leads to the next case', async () => {
    await launchCase();
    await finishCase();
    await pressButton(/^Next case/);
    expect(screen.getByText(getCase('alarm_at_night').presentation)).toBeOnTheScreen();
  });
});

describe('scores', () => {
  test('are erased by the reset in Settings', async () => {
    const { settingsStorage } = await launchSettingsWithScore();
    await pressButton('Reset practice scores');
    await pressButton('Reset scores');
    expect(readScores(settingsStorage, [CASE.id])).toEqual({});
  });

  test('show a toast when the reset fails', async () => {
    const { settingsStorage } = await launchSettingsWithScore();
    settingsStorage.isWriteFailing = true;
    await pressButton('Reset practice scores');
    await pressButton('Reset scores');
    expect(screen.getByText(/^Could not reset your practice scores/)).toBeOnTheScreen();
  });

  test('survive Delete all history', async () => {
    const { settingsStorage } = await launchSettingsWithScore();
    await pressButton('Delete all history');
    await pressButton('Delete all');
    expect(readScores(settingsStorage, [CASE.id])).toEqual(SCORES);
  });
});
