import type { Page } from '@playwright/test';

export async function enterQuery(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
}
