import illustrations from '../../../assets/content/illustrations.json';
import { openApp } from '../support/actions';
import type { Tour } from '../support/tour';

/** Two columns of the contact sheet, and five rows for the largest group. */
const SHEET_VIEWPORT = { width: 1490, height: 1430 };

export const runIllustrationsTour: Tour = async (page, capture) => {
  await page.setViewportSize(SHEET_VIEWPORT);
  const prefixes = new Set(illustrations.map(({ id }) => id.split('_')[0]));
  for (const prefix of prefixes) {
    await openApp(page, `contact-sheet&prefix=${prefix}_`);
    await capture(`contact-sheet-${prefix}`);
  }
};
