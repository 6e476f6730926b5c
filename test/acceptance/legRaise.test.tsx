import { screen } from '@testing-library/react-native';
import { enterValues, getResult, launchCalculator, saveResult } from '../support/calculatorActions';
import { advanceTime, pressButton } from '../support/renderApp';
import type { TestServices } from '../support/testServices';

describe('guided leg raise', () => {
  let services: TestServices;
  beforeEach(async () => {
    services = await launchCalculator('VTI variation');
    await enterValues({ 'Post-challenge VTI': '30' });
    await pressButton('Guided leg raise');
    await enterValues({ 'Baseline VTI': '18' });
    await pressButton('Continue');
    await pressButton('Start timer');
  });

  /** Moves the clock without running timers, as happens while the app is in the background. */
  async function returnFromBackground(durationMs: number) {
    jest.setSystemTime(Date.now() + durationMs);
    await advanceTime(500);
  }

  test('time in the background counts', async () => {
    await returnFromBackground(45_000);
    expect(screen.getByText('0:15')).toBeVisible();
  });

  test('the haptic cue plays once, at 60 seconds', async () => {
    await returnFromBackground(59_000);
    expect(services.haptics.playAlert).not.toHaveBeenCalled();
    await returnFromBackground(1000);
    await returnFromBackground(60_000);
    expect(services.haptics.playAlert).toHaveBeenCalledTimes(1);
  });

  test('a second value typed before the test is discarded', async () => {
    await returnFromBackground(60_000);
    expect(screen.getByLabelText('Post-challenge VTI')).toHaveDisplayValue('');
  });

  test('the second entry gives the result', async () => {
    await pressButton('Enter now');
    await enterValues({ 'Post-challenge VTI': '20.5' });
    expect(getResult()).toHaveTextContent(/\+13\.9%/);
  });

  test('an entry after the window is flagged on screen and in the record', async () => {
    await returnFromBackground(130_000);
    await enterValues({ 'Post-challenge VTI': '18.5' });
    expect(screen.getByText('The measuring window has passed')).toBeVisible();
    expect(await saveResult(services)).toMatch(/Entered 2:10 after.*late trace/);
  });

  test('a late entry stays flagged after the guide is left', async () => {
    await returnFromBackground(130_000);
    await enterValues({ 'Post-challenge VTI': '18.5' });
    await pressButton('Exit');
    expect(await saveResult(services)).toMatch(/late trace/);
  });

  test('an entry in time is not flagged later', async () => {
    await returnFromBackground(65_000);
    await enterValues({ 'Post-challenge VTI': '20.5' });
    await returnFromBackground(300_000);
    expect(screen.queryByText('The measuring window has passed')).toBeNull();
  });

  test('the screen stays awake until the guide is left', async () => {
    expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
    expect(services.keepAwake.deactivate).not.toHaveBeenCalled();
    await pressButton('Exit');
    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });
});
