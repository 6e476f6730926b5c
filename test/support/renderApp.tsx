import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createTestServices, type TestServices } from './testServices';

export async function advanceTime(durationMs: number) {
  await act(async () => {
    jest.advanceTimersByTime(durationMs);
  });
}

/** Launches the app and waits until its first screen has rendered. */
export async function renderApp(services: TestServices = createTestServices()) {
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  await advanceTime(0);
  return services;
}

/** Closes the app and launches it again on the same storage. */
export async function restartApp(services: TestServices) {
  screen.unmount();
  await renderApp(services);
}

export async function pressControl(role: 'button' | 'checkbox' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(0);
}

export async function acceptDisclaimer() {
  await pressControl('checkbox', 'I am a healthcare professional');
  await pressButton('Continue');
}
