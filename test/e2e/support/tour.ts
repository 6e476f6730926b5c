import type { Page } from '@playwright/test';

/** Visits the screens and states of one feature, and calls `capture` on each. */
export type Tour = (page: Page, capture: (name: string) => Promise<void>) => Promise<void>;
