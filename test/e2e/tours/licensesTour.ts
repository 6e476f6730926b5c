import { openApp, pressButton } from '../support/actions';
import type { Tour } from '../support/tour';

export const runLicensesTour: Tour = async (page, capture) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Licenses');
  await capture('list');
  await pressButton(page, /^MIT License/);
  await capture('terms');
};
