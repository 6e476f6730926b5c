import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8090;
const PHONE = { width: 390, height: 844 };

/** Set `PREVIEW_URL` to test a running `npm run dev` instead of the static preview. */
const externalUrl = process.env.PREVIEW_URL;
const baseURL = externalUrl ?? `http://localhost:${PREVIEW_PORT}`;

const SCREENSHOT_VARIANTS = {
  light: { viewport: PHONE, colorScheme: 'light' },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
  'small-largest-text': {
    viewport: { width: 320, height: 568 },
    colorScheme: 'light',
    textScale: 2,
  },
  tablet: { viewport: { width: 820, height: 1180 }, colorScheme: 'light', deviceScaleFactor: 1 },
} as const;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: PHONE,
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  projects: [
    { name: 'e2e', testIgnore: ['screenshots.spec.ts', 'benchmark.spec.ts'] },
    { name: 'benchmark', testMatch: 'benchmark.spec.ts' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variantName, options]) => ({
      name: `screenshots-${variantName}`,
      testMatch: 'screenshots.spec.ts',
      use: { deviceScaleFactor: 2, ...options },
    })),
  ],
  webServer: externalUrl
    ? undefined
    : { command: `npm run serve:preview -- --port ${PREVIEW_PORT}`, url: baseURL },
});
