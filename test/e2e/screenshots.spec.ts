import type { Page } from '@playwright/test';
import { test } from './support/fixtures';
import { TOURS } from './tours';

const TRANSITION_DURATION_MS = 450;
const MAX_EXTRA_HEIGHT = 3000;

/** Returns how far the topmost scroll view's content exceeds its frame. */
function measureOverflow(page: Page) {
  return page.evaluate(() => {
    const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
    const overflows = [...root.querySelectorAll('div')]
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`captures the ${tourName} tour`, async ({ page, viewport }, { project }) => {
    const directory = `screenshots/${project.name.replace('screenshots-', '')}`;
    await runTour(page, async (name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `${directory}/${tourName}-${name}.png` });

      const overflow = Math.min(await measureOverflow(page), MAX_EXTRA_HEIGHT);
      if (overflow === 0 || !viewport) return;
      await page.setViewportSize({ ...viewport, height: viewport.height + overflow });
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({ path: `${directory}/full/${tourName}-${name}.png`, scale: 'css' });
      await page.setViewportSize(viewport);
    });
  });
}
