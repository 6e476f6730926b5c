import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openTab, pressButton, pressControl, renderApp } from './renderApp';
import type { TestServices } from './testServices';

export async function launchCalculator(name: string, services?: TestServices) {
  const launchedServices = await renderApp(services);
  await openTab('Calculators');
  await pressButton(new RegExp(`^${name}`));
  return launchedServices;
}

/** Types into each field, then waits out the typing pause. */
export async function enterValues(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime(400);
}

export async function toggleItems(labels: string[]) {
  for (const label of labels) await pressControl('checkbox', new RegExp(`^${label}`));
}

export function getResult() {
  return screen.getByTestId('calculator-result');
}

/** Saves the current result and returns the stored text. */
export async function saveResult({ historyStorage }: TestServices) {
  await pressButton('Save result');
  await pressButton('Save');
  return historyStorage
    .getKeys()
    .map((key) => historyStorage.get(key))
    .join();
}

export async function enterDiameters(maxText: string, minText: string) {
  await enterValues({ 'Maximum diameter': maxText, 'Minimum diameter': minText });
}
