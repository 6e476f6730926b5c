import type { Page } from '@playwright/test';

export type Capture = (name: string) => Promise<void>;

/** Visits the screens and states of one feature, and calls `capture` on each. */
export type Tour = (page: Page, capture: Capture) => Promise<void>;
