import type { Page } from '@playwright/test';

export async function openApp(page: Page, scenarioName?: string) {
  await page.goto(scenarioName ? `/?scenario=${scenarioName}` : '/');
  await page.getByRole('heading').first().waitFor({ timeout: 120_000 });
}

/** A string must match the whole accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await getTab(page, name).click();
}

/** Presses the back control of the navigation bar. */
export async function goBack(page: Page) {
  await page
    .getByLabel(/^Go back$|, back$/)
    .filter({ visible: true })
    .last()
    .click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}
