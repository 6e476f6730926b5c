import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  acceptDisclaimer,
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { answerSteps, dismissAlert, jumpToBlock, startRun } from '../support/runActions';
import { editContent } from '../support/shippedContent';

const IVC_PROMPT = 'How does the IVC look?';
const VTI_PROMPT = 'What is the LVOT VTI?';
const NORMAL_DYSPNEA_ANSWERS = [
  'Yes',
  'None',
  'A-lines',
  'No',
  'None or small',
  'Normal',
  'Normal',
  'No',
];

async function launchRun(algorithmName: 'Shock' | 'Dyspnea' = 'Shock') {
  const services = await renderApp();
  await startRun(algorithmName);
  return services;
}

async function enterChamberCollapse() {
  await jumpToBlock('Obstruction');
  await answerSteps('With chamber collapse');
}

describe('result', () => {
  test('acceptance check 2: a tamponade path lists tamponade, whose detail shows management', async () => {
    await launchRun();
    await answerSteps(
      'Plethoric',
      'Low',
      'No',
      'No',
      'Small and vigorous',
      'No',
      'Normal',
      'With chamber collapse',
    );
    await dismissAlert();
    await answerSteps('Sliding, dry lungs', 'No', 'No');
    expect(screen.getByText('Most likely')).toBeOnTheScreen();

    await pressButton(/^Management of .*amponade/);
    expect(screen.getByRole('heading', { name: 'Suggested management' })).toBeOnTheScreen();
  });

  test('all Indeterminate gives no clear pattern', async () => {
    await launchRun('Dyspnea');
    await answerSteps(...Array(8).fill('Indeterminate'));
    expect(screen.getByRole('heading', { name: 'No clear pattern' })).toBeOnTheScreen();
  });

  test('two likely profiles with equal support are shown as tied', async () => {
    await launchRun();
    await jumpToBlock('Heart failure');
    await answerSteps('Weak', 'No', 'Dilated or weak');
    await pressButton('Result');
    expect(screen.getByText('More than one cause is possible')).toBeOnTheScreen();
    expect(screen.getAllByText('1 supporting finding · tied')).toHaveLength(2);
    expect(screen.queryByText('Most likely')).toBeNull();
  });

  test('a profile that is not excluded leads to its step', async () => {
    await launchRun();
    await answerSteps('Intermediate');
    await pressButton('Result');
    await pressButton(/Not assessed: Pericardium/);
    expect(screen.getByText('Is there a pericardial effusion?')).toBeOnTheScreen();
  });
});

describe('step', () => {
  test('Next and Result are disabled before the first answer', async () => {
    await launchRun();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Result' })).toBeDisabled();
  });

  test('a double tap answers one step', async () => {
    await launchRun();
    await answerSteps('Indeterminate');
    await advanceTime(349);
    await pressButton(/^Indeterminate/);
    expect(screen.getByText(VTI_PROMPT)).toBeOnTheScreen();
  });

  test('Back keeps the answer', async () => {
    await launchRun();
    await answerSteps('Plethoric');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /^Plethoric.*selected$/ })).toBeOnTheScreen();
  });

  test('Next advances from an answered step', async () => {
    await launchRun();
    await answerSteps('Plethoric');
    await pressButton('Back');
    await pressButton('Next');
    expect(screen.getByText(VTI_PROMPT)).toBeOnTheScreen();
  });

  test('a breadcrumb item jumps to its step', async () => {
    await launchRun();
    await answerSteps('Plethoric', 'Preserved', 'No');
    await pressButton(/^Go to Inferior vena cava/);
    expect(screen.getByText(IVC_PROMPT)).toBeOnTheScreen();
  });

  test('the screen stays awake until the run is left', async () => {
    const { keepAwake } = await launchRun();
    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(keepAwake.deactivate).not.toHaveBeenCalled();
    await pressButton('Leave run');
    expect(keepAwake.deactivate).toHaveBeenCalledWith(keepAwake.activate.mock.calls[0][0]);
  });

  test('each new question takes the screen reader focus', async () => {
    const { moveAccessibilityFocus } = await launchRun();
    moveAccessibilityFocus.mockClear();
    await answerSteps('Plethoric');
    expect(moveAccessibilityFocus).toHaveBeenCalledTimes(1);
  });

  test('consecutive failed draft writes show one toast', async () => {
    const { historyStorage } = await launchRun();
    historyStorage.isWriteFailing = true;
    await answerSteps('Plethoric');
    expect(screen.getByText(/Progress could not be stored/)).toBeOnTheScreen();

    await advanceTime(10_000);
    await answerSteps('Preserved');
    expect(screen.queryByText(/Progress could not be stored/)).toBeNull();
  });

  test('a failed draft write does not block an answer', async () => {
    const { historyStorage } = await launchRun();
    historyStorage.isWriteFailing = true;
    await answerSteps('Plethoric');
    expect(screen.getByText(VTI_PROMPT)).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the back button reverses one step', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await launchRun();
      await answerSteps('Plethoric');
      const [, onBackPress] = addListener.mock.lastCall;
      await act(async () => onBackPress());
      expect(screen.getByText(IVC_PROMPT)).toBeOnTheScreen();
    });
  }
});

describe('time-critical alert', () => {
  test('opens with first actions after three taps', async () => {
    await launchRun();
    await enterChamberCollapse();
    expect(screen.getByRole('heading', { name: 'Time-critical finding' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'First actions' })).toBeOnTheScreen();
  });

  test('stays as one line on later steps', async () => {
    await launchRun();
    await enterChamberCollapse();
    await dismissAlert();
    await answerSteps('Sliding, dry lungs');
    expect(screen.queryByRole('heading', { name: 'Time-critical finding' })).toBeNull();
    expect(screen.getByRole('button', { name: /^Time-critical:/ })).toBeOnTheScreen();
  });
});

describe('run states', () => {
  test('acceptance check 9: after a restart, Resume opens the same step', async () => {
    const services = await launchRun();
    await answerSteps('Plethoric');
    await advanceTime(4 * 60_000);
    await restartApp(services);
    expect(screen.getByText('Stroke volume · started 4 min ago')).toBeOnTheScreen();
    await pressButton('Resume');
    expect(screen.getByText(VTI_PROMPT)).toBeOnTheScreen();
  });

  test('opening the result early leaves the run resumable', async () => {
    const services = await launchRun();
    await answerSteps('Plethoric');
    await pressButton('Result');
    await restartApp(services);
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('a completed, unsaved run is discarded on restart', async () => {
    const services = await launchRun('Dyspnea');
    await answerSteps(...NORMAL_DYSPNEA_ANSWERS);
    await restartApp(services);
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  test('going back to a step from the result makes the run resumable again', async () => {
    const services = await launchRun('Dyspnea');
    await answerSteps(...NORMAL_DYSPNEA_ANSWERS);
    await pressButton(/^Pleural fluid/);
    await restartApp(services);
    expect(screen.getByText(/^Pleural fluid · started/)).toBeOnTheScreen();
  });

  test('canceling a new run keeps the unsaved one', async () => {
    await launchRun();
    await answerSteps('Plethoric');
    await pressButton('Leave run');
    await startRun('Dyspnea');
    await pressButton('Cancel');
    expect(screen.getByText('Shock in progress')).toBeOnTheScreen();
  });

  test('confirming a new run replaces the unsaved one', async () => {
    await launchRun();
    await answerSteps('Plethoric');
    await pressButton('Leave run');

    await startRun('Dyspnea');
    await pressButton('Discard and start');
    expect(screen.getByText('Does the lung slide on both sides?')).toBeOnTheScreen();
  });

  test('a draft from another content version is explained and not resumed', async () => {
    const services = await launchRun();
    await answerSteps('Plethoric');
    const rawContent = editContent((copy) => {
      copy.manifest.version = '9.0.0';
    });
    await restartApp({ ...services, rawContent });
    await acceptDisclaimer();
    expect(screen.getByText(/started with content version 1\./)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  test('the run can be resumed after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { moveAccessibilityFocus } = await launchRun();
    moveAccessibilityFocus.mockImplementationOnce(() => {
      throw new Error('Injected render error');
    });
    await answerSteps('Plethoric');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Back to Algorithms');
    await pressButton('Resume');
    expect(screen.getByText(VTI_PROMPT)).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
