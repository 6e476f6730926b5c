import type { Locator, Page } from '@playwright/test';
import { getButton } from './actions';

const SCROLL_STEP = 300;
const SCROLL_INTERVAL_MS = 100;
const MAX_SCROLL_COUNT = 200;

/** FlashList renders rows ahead of a scroll and drops them when it stops, so presence is not enough. */
function hasReachedViewport(row: Locator) {
  return row.evaluateAll((elements) =>
    elements.some((element) => element.getBoundingClientRect().top < innerHeight),
  );
}

/** Scrolls History down until the row has reached the viewport. */
export async function scrollToRecord(page: Page, name: RegExp) {
  const row = getButton(page, name).first();
  for (let scrollCount = 0; scrollCount < MAX_SCROLL_COUNT; scrollCount++) {
    await page.waitForTimeout(SCROLL_INTERVAL_MS);
    // The row can be recycled between the lookup and the measurement, so it is looked up again.
    if ((await hasReachedViewport(row)) && (await row.isVisible())) break;
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, SCROLL_STEP);
  }
  return row;
}

export async function openRecord(page: Page, name: RegExp) {
  const row = await scrollToRecord(page, name);
  await row.click();
}
