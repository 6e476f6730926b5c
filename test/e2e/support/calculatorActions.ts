import type { Page } from '@playwright/test';
import { getField, openTab, pressButton } from './actions';

export async function openCalculator(page: Page, name: string) {
  await openTab(page, 'Calculators');
  await pressButton(page, new RegExp(`^${name}`));
}

/** Replaces the text of each field, key by key. */
export async function typeValues(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).clear();
    await getField(page, label).pressSequentially(text);
  }
}

export async function toggleItems(page: Page, labels: string[]) {
  for (const label of labels) await page.getByRole('checkbox', { name: label }).click();
}

export function getResult(page: Page) {
  return page.getByTestId('calculator-result');
}
