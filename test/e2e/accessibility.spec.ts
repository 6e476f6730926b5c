import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { TOURS } from './tours';

/** react-native-web drops the role of a modal that another one covers, but keeps `aria-modal`. */
const COVERED_SHEET_SELECTOR = '[aria-modal="true"]:not([role])';
const TRANSITION_DURATION_MS = 400;

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(`axe finds no serious violation on the ${tourName} tour`, async ({ page }) => {
        await runTour(page, async (name) => {
          await page.waitForTimeout(TRANSITION_DURATION_MS);
          const { violations } = await new AxeBuilder({ page })
            .exclude(COVERED_SHEET_SELECTOR)
            .setLegacyMode()
            .analyze();
          const seriousViolations = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
          expect.soft(seriousViolations, name).toEqual([]);
        });
      });
    }
  });
}
