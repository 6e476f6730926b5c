import { openApp } from '../support/actions';
import type { Tour } from '../support/tour';

export const runIllustrationsTour: Tour = async (page, capture) => {
  await openApp(page);
  await capture('home');
};
