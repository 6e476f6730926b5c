import type { Page } from '@playwright/test';
import { CALCULATOR_EXAMPLES } from '../support/calculatorExamples';
import { CARDIAC_OUTPUT_ROWS } from '../support/cardiacOutputRows';
import { getButton, goBack, openApp, openTab, pressButton, selectOption } from './support/actions';
import { getResult, openCalculator, toggleItems, typeValues } from './support/calculatorActions';
import { expect, test } from './support/fixtures';
import { enterQuery } from './support/referenceActions';
import { answerSteps, startRun } from './support/runActions';

const TAPSE_DEFINITION = /^How far the lateral tricuspid annulus moves/;

test('acceptance check 10: offline, every tab, calculator and search works', async ({
  page,
  context,
  baseURL,
}) => {
  const requestOrigins = new Set<string>();
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  // A phone reads images from the app package, but the preview loads each one on first use. The
  // test runner supplies those, and every other request fails once offline.
  await context.route(
    (url) => url.origin === baseURL && /^\/assets\/.*\.png/.test(url.pathname + url.search),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await openApp(page);
  await context.setOffline(true);

  for (const { name, values, checkedLabels, expectedResult } of CALCULATOR_EXAMPLES) {
    await openCalculator(page, name);
    await typeValues(page, values);
    await toggleItems(page, checkedLabels);
    await expect(getResult(page)).toContainText(expectedResult);
    await goBack(page);
  }

  await openTab(page, 'Profiles');
  await enterQuery(page, 'PE');
  await pressButton(page, /^Pulmonary embolism/);
  await expect(page.getByRole('heading', { name: 'Suggested management' })).toBeVisible();
  await goBack(page);

  await openTab(page, 'Reference');
  await enterQuery(page, 'TAPSE');
  await expect(page.getByText(TAPSE_DEFINITION)).toBeVisible();

  await openTab(page, 'History');
  await expect(page.getByText('No saved assessments yet')).toBeVisible();

  await openTab(page, 'Algorithms');
  await startRun(page, 'Dyspnea');
  await answerSteps(page, ...Array(8).fill('Indeterminate'));
  await expect(page.getByRole('heading', { name: 'No clear pattern' })).toBeVisible();

  expect([...requestOrigins]).toEqual([baseURL]);
  await context.unrouteAll({ behavior: 'wait' });
});

test('acceptance check 11: a search for TAPSE shows its definition', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Reference');
  await enterQuery(page, 'TAPSE');
  await expect(page.getByText(TAPSE_DEFINITION)).toBeInViewport();
});

test('acceptance check 12: the cardiac output table gives each unit and range', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Reference');
  await pressButton(page, /^Normal values/);
  await selectOption(page, 'Cardiac output');
  await expect(page.getByTestId('normal-value')).toContainText(CARDIAC_OUTPUT_ROWS);
});

test('the glossary scrolls to its last term', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Reference');
  await getButton(page, /^A-lines/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /^60\/60 sign/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

/** Returns the words in buttons that wrap over two lines or extend past the window. */
function listUnreadableWords(page: Page) {
  return page.getByRole('button', { name: /: / }).evaluateAll((rows) =>
    rows
      .flatMap((row) => [...row.querySelectorAll('span')].flatMap((span) => [...span.childNodes]))
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [...(node.textContent ?? '').matchAll(/\w+/g)].filter((match) => {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          return (
            range.getClientRects().length > 1 || range.getBoundingClientRect().right > innerWidth
          );
        }),
      )
      .map((match) => match[0]),
  );
}

for (const textScale of [1, 2]) {
  test.describe(`at 320 points and text scale ${textScale}`, () => {
    test.use({ viewport: { width: 320, height: 568 }, textScale });

    for (const group of ['shock', 'respiratory']) {
      test(`the ${group} comparison breaks no word on any page`, async ({ page }) => {
        await openApp(page);
        await openTab(page, 'Profiles');
        await pressButton(page, 'Compare shock profiles');
        await selectOption(page, new RegExp(group, 'i'));
        const pageOptions = page
          .getByRole('radiogroup', { name: 'Findings shown' })
          .getByRole('radio');
        await expect(pageOptions.last()).toBeVisible();
        for (const pageOption of await pageOptions.all()) {
          await pageOption.click();
          expect(await listUnreadableWords(page)).toEqual([]);
        }
      });
    }
  });
}
