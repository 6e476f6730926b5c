import { openApp } from '../support/actions';
import type { Tour } from '../support/tour';

export const runCalculatorsTour: Tour = async (page, capture) => {
  await openApp(page);
  await capture('home');
};
