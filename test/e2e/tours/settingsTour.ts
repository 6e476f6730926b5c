import { goBack, openApp, pressButton } from '../support/actions';
import type { Tour } from '../support/tour';

export const runSettingsTour: Tour = async (page, capture) => {
  await openApp(page, 'write-failure');
  await pressButton(page, 'Settings');
  await capture('main');

  await pressButton(page, /^Disclaimer/);
  await capture('disclaimer');
  await goBack(page);
  await pressButton(page, 'Privacy');
  await capture('privacy');
  await goBack(page);

  await pressButton(page, 'Delete all history');
  await capture('delete-all');
  await pressButton(page, 'Delete all');
  await capture('delete-all-failure');
};
