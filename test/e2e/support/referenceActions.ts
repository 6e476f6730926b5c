import type { Page } from '@playwright/test';

export async function enterQuery(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}
