import { getField, goBack, openApp, openTab, pressButton, selectOption } from '../support/actions';
import { typeValues } from '../support/calculatorActions';
import { openRecord } from '../support/historyActions';
import { answerSteps } from '../support/runActions';
import type { Tour } from '../support/tour';

const visitList: Tour = async (page, capture) => {
  await openApp(page);
  await openTab(page, 'History');
  await capture('empty');

  await openApp(page, 'sample-history');
  await openTab(page, 'History');
  await capture('list');
  await selectOption(page, 'RVSP');
  await capture('no-match');
  await pressButton(page, 'Show all');
};

const visitDetails: Tour = async (page, capture) => {
  await openRecord(page, /^Tamponade Shock/);
  await capture('run');
  await pressButton(page, /^Collapsibility 12\.5%/);
  await capture('run-calculation');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete record');
  await capture('delete');
  await pressButton(page, 'Cancel');
  await goBack(page);

  await openRecord(page, /^Vasoplegia/);
  await capture('repeated-run');
  await goBack(page);
  await openRecord(page, /^IVC 34\.8%/);
  await capture('repeated-calculation');
};

const visitRepeats: Tour = async (page, capture) => {
  await pressButton(page, 'Repeat');
  await selectOption(page, 'Mechanical');
  await typeValues(page, { 'Maximum diameter': '22', 'Minimum diameter': '18' });
  await page.getByText('Not comparable').scrollIntoViewIfNeeded();
  await capture('repeat-not-comparable');

  await openApp(page, 'sample-history');
  await openTab(page, 'History');
  await openRecord(page, /^Tamponade Shock/);
  await pressButton(page, 'Repeat');
  await answerSteps(page, 'Intermediate', 'Preserved');
  await pressButton(page, 'Result');
  await page.getByText(/may still be present/).scrollIntoViewIfNeeded();
  await capture('repeat-incomplete');
  await pressButton(page, 'Save run');
  await capture('repeat-save');
};

const visitEditor: Tour = async (page, capture) => {
  await openApp(page, 'write-failure');
  await openTab(page, 'History');
  await openRecord(page, /^Tamponade Shock/);
  await pressButton(page, 'Edit');
  await capture('edit');
  await getField(page, 'Label').fill('Bed 4, second bay, next to the north window');
  await capture('edit-too-long');
  await getField(page, 'Label').fill('Bed 5');
  await pressButton(page, 'Close');
  await capture('edit-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');
  await capture('edit-failure');
};

const visitUnavailableRecords: Tour = async (page, capture) => {
  await openApp(page, 'corrupt-record');
  await openTab(page, 'History');
  await capture('list-with-unreadable');
  await openRecord(page, /^Unreadable record/);
  await capture('unreadable');
  await goBack(page);
  await openRecord(page, /^Saved by a newer version/);
  await capture('newer');

  await openApp(page, 'content-update');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Continue');
  await openTab(page, 'History');
  await openRecord(page, /^VTI \+13\.9%/);
  await capture('older-content');
};

export const runHistoryTour: Tour = async (page, capture) => {
  await visitList(page, capture);
  await visitDetails(page, capture);
  await visitRepeats(page, capture);
  await visitEditor(page, capture);
  await visitUnavailableRecords(page, capture);
};
