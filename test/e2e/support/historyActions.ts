import type { Page } from '@playwright/test';
import { getButton } from './actions';

const SCROLL_STEP = 300;
const SCROLL_INTERVAL_MS = 100;
const MAX_SCROLL_COUNT = 200;

/** Scrolls History down until the virtualized list has rendered the row. */
export async function scrollToRecord(page: Page, name: RegExp) {
  const row = getButton(page, name).first();
  for (let scrollCount = 0; scrollCount < MAX_SCROLL_COUNT; scrollCount++) {
    await page.waitForTimeout(SCROLL_INTERVAL_MS);
    if (await row.isVisible()) break;
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, SCROLL_STEP);
  }
  return row;
}

export async function openRecord(page: Page, name: RegExp) {
  const row = await scrollToRecord(page, name);
  await row.click();
}
