import { openApp } from '../support/actions';
import type { Tour } from '../support/tour';

export const runReferenceTour: Tour = async (page, capture) => {
  await openApp(page);
  await capture('home');
};
