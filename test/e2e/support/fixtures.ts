import { test as baseTest, expect } from '@playwright/test';
import manifest from '../../../assets/content/manifest.json';
import { DEFAULT_SETTINGS } from '../../../src/services/settings/settings';

interface AppOptions {
  textScale: number;
  isDisclaimerAccepted: boolean;
}

/** Seeds the settings once, and fails any test in which the page logs an error or a warning. */
export const test = baseTest.extend<AppOptions>({
  textScale: [1, { option: true }],
  isDisclaimerAccepted: [true, { option: true }],
  page: async ({ page, textScale, isDisclaimerAccepted }, runTest) => {
    const acceptance = {
      disclaimerAcceptedVersion: manifest.version,
      acceptedAt: new Date().toISOString(),
    };
    const settings = { ...DEFAULT_SETTINGS, textScale, ...(isDisclaimerAccepted && acceptance) };
    await page.addInitScript((json) => {
      if (!localStorage.getItem('settings:settings'))
        localStorage.setItem('settings:settings', json);
    }, JSON.stringify(settings));

    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
    });
    await runTest(page);
    expect(
      consoleProblems.filter(
        (text) => !EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(text)),
      ),
    ).toEqual([]);
  },
});

const EXPECTED_CONSOLE_MESSAGES = [
  // React Navigation, in development builds only.
  /props\.pointerEvents is deprecated/,
  // Reanimated, in development builds only.
  /Reduced motion setting is enabled/,
];

export { expect };
