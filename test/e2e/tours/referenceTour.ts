import type { Page } from '@playwright/test';
import { goBack, openApp, openTab, pressButton, selectOption } from '../support/actions';
import { enterQuery } from '../support/referenceActions';
import { answerSteps, dismissAlert, jumpToBlock, startRun } from '../support/runActions';
import type { Capture, Tour } from '../support/tour';

async function closeSheet(page: Page) {
  await page.getByRole('button', { name: 'Close' }).last().click();
}

async function visitProfiles(page: Page, capture: Capture) {
  await openTab(page, 'Profiles');
  await capture('profiles');

  await pressButton(page, 'Compare shock profiles');
  await capture('comparison-shock');
  await selectOption(page, 'Respiratory');
  await capture('comparison-respiratory');
  await page.getByRole('radio').last().click();
  await capture('comparison-last-page');
  await goBack(page);

  await pressButton(page, /^Right ventricular failure/);
  await capture('profile');
  await pressButton(page, 'Define TAPSE');
  await capture('profile-term');
  await closeSheet(page);
  await goBack(page);

  await enterQuery(page, 'b lines');
  await capture('profiles-search');
  await enterQuery(page, 'asthma');
  await pressButton(page, /^COPD or asthma/);
  await capture('profile-normal-scan');
  await goBack(page);
  await enterQuery(page, 'appendicitis');
  await capture('profiles-no-match');
}

async function visitGlossary(page: Page, capture: Capture) {
  await openTab(page, 'Reference');
  await capture('glossary');
  await enterQuery(page, 'e prime');
  await capture('glossary-search');
  await pressButton(page, /^E′ Peak/);
  await capture('term-measurement');
  await closeSheet(page);

  await enterQuery(page, 'lung point');
  await pressButton(page, /^Lung point/);
  await capture('term-sign');
  await pressButton(page, /^Source: /);
  await capture('citation');
  await closeSheet(page);
  await closeSheet(page);

  await enterQuery(page, 'appendicitis');
  await capture('glossary-no-match');
  await pressButton(page, 'Clear search');
}

async function visitTables(page: Page, capture: Capture) {
  await pressButton(page, /^Normal values/);
  for (const tableName of ['LV systolic', 'Cardiac output', 'LV diastolic', 'Right heart', 'IVC']) {
    await selectOption(page, tableName);
    await capture(`normal-values-${tableName.toLowerCase().replace(' ', '-')}`);
  }
  await goBack(page);
  await pressButton(page, /^Sources/);
  await capture('sources');
  await goBack(page);
}

async function visitProfileFromResult(page: Page, capture: Capture) {
  await openTab(page, 'Algorithms');
  await startRun(page, 'Shock');
  await pressButton(page, 'How to scan');
  await pressButton(page, 'Define IVC');
  await capture('term-in-step');
  await closeSheet(page);
  await closeSheet(page);

  await jumpToBlock(page, 'Obstruction');
  await answerSteps(page, 'None or small', 'Sliding, dry lungs', 'Yes');
  await dismissAlert(page);
  await pressButton(page, 'Result');
  await pressButton(page, 'Management of LVOT obstruction');
  await capture('profile-from-result');
  await pressButton(page, /^Cardiogenic shock/);
  await capture('profile-withheld-advice');
}

export const runReferenceTour: Tour = async (page, capture) => {
  await openApp(page);
  await visitProfiles(page, capture);
  await visitGlossary(page, capture);
  await visitTables(page, capture);
  await visitProfileFromResult(page, capture);
};
