import type { Page } from '@playwright/test';
import { getButton, openApp, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { startRun } from './support/runActions';

const OBSERVED_FRAME_COUNT = 30;

/** Returns whether any SVG path on the page, visible or not, changes over the next frames. */
function detectMotion(page: Page) {
  return page.evaluate(async (frameCount) => {
    const getPathData = () =>
      [...document.querySelectorAll('path')].map((path) => path.getAttribute('d')).join();
    const initialPathData = getPathData();
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await new Promise(requestAnimationFrame);
      if (getPathData() !== initialPathData) return true;
    }
    return false;
  }, OBSERVED_FRAME_COUNT);
}

async function expectMotion(page: Page, isMoving: boolean) {
  await expect.poll(() => detectMotion(page)).toBe(isMoving);
}

function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('motion stops while the screen has no focus', async ({ page }) => {
  await openApp(page);
  await expectMotion(page, true);
  await openTab(page, 'History');
  await expectMotion(page, false);
  await openTab(page, 'Algorithms');
  await expectMotion(page, true);
});

test('motion stops while the app is in the background', async ({ page }) => {
  await openApp(page);
  await expectMotion(page, true);
  await setVisibility(page, 'hidden');
  await expectMotion(page, false);
  await setVisibility(page, 'visible');
  await expectMotion(page, true);
});

test('the pause control stops and restarts motion', async ({ page }) => {
  await openApp(page);
  await startRun(page, 'Dyspnea');
  await pressButton(page, 'Pause illustration');
  await expectMotion(page, false);
  await pressButton(page, 'Play illustration');
  await expectMotion(page, true);
});

test('with Reduce Motion, a step starts still', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await startRun(page, 'Dyspnea');
  await expect(getButton(page, 'Play illustration')).toBeVisible();
  await expectMotion(page, false);
});
