import { openApp } from '../support/actions';
import type { Tour } from '../support/tour';

export const runStartupTour: Tour = async (page, capture) => {
  await openApp(page, 'corrupt-content');
  await capture('content-error');

  await openApp(page, 'content-update');
  await capture('disclaimer-after-update');

  await page.evaluate(() => {
    const settings = JSON.parse(localStorage.getItem('settings:settings') ?? '');
    delete settings.disclaimerAcceptedVersion;
    localStorage.setItem('settings:settings', JSON.stringify(settings));
  });
  await openApp(page);
  await capture('disclaimer');
  await page.getByRole('checkbox').click();
  await capture('disclaimer-ticked');
};
