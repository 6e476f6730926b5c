import { screen } from '@testing-library/react-native';
import { acceptDisclaimer, pressButton, renderApp, restartApp } from '../support/renderApp';
import { editContent } from '../support/shippedContent';
import { createFreshServices, createTestServices } from '../support/testServices';

const CHECKBOX_LABEL = 'I am a healthcare professional';

describe('disclaimer', () => {
  test('acceptance check 1: it cannot be passed until the box is checked', async () => {
    await renderApp(createFreshServices());
    await pressButton('Continue');
    expect(screen.queryByRole('heading', { name: 'Algorithms' })).toBeNull();

    await acceptDisclaimer();
    expect(screen.getByRole('heading', { name: 'Algorithms' })).toBeOnTheScreen();
  });

  test('states the adult scope and the lack of clinical validation', async () => {
    await renderApp(createFreshServices());
    expect(screen.getByText('For adults only')).toBeOnTheScreen();
    expect(
      screen.getByText(/step order and ranking .* not clinically validated/),
    ).toBeOnTheScreen();
  });

  test('does not return after a restart', async () => {
    const services = await renderApp(createFreshServices());
    await acceptDisclaimer();
    await restartApp(services);
    expect(screen.queryByText(CHECKBOX_LABEL)).toBeNull();
  });

  test('returns when the content version changes', async () => {
    const rawContent = editContent((copy) => {
      copy.manifest.version = '9.0.0';
    });
    await renderApp({ ...createTestServices(), rawContent });
    expect(screen.getByRole('checkbox', { name: CHECKBOX_LABEL })).not.toBeChecked();
  });

  test('returns when the settings are unreadable', async () => {
    const services = createTestServices();
    services.settingsStorage.set('settings', '{"schemaVersion":');
    await renderApp(services);
    expect(screen.getByText(CHECKBOX_LABEL)).toBeOnTheScreen();
  });

  test('a failed write shows a toast and does not block the app', async () => {
    const services = await renderApp(createFreshServices());
    services.settingsStorage.isWriteFailing = true;
    await acceptDisclaimer();
    expect(screen.getByText(/acceptance could not be stored/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Algorithms' })).toBeOnTheScreen();
  });
});

describe('launch', () => {
  test('invalid content shows the reinstall screen and no control', async () => {
    await renderApp({ ...createTestServices(), rawContent: {} });
    expect(screen.getByText('Update or reinstall Sonotrail')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('hides the splash screen once the first screen is ready', async () => {
    const services = await renderApp();
    expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  test('mounts only the first tab', async () => {
    await renderApp();
    const settingsButtons = screen.getAllByLabelText('Settings', { includeHiddenElements: true });
    expect(settingsButtons).toHaveLength(1);
  });
});
