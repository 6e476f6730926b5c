import type { ReactNode } from 'react';
import type { Calculation } from '../../services/calculators/calculation';

/** What the screen that hosts a calculator does with its result. */
export interface ResultHandling {
  /** Renders the main button. `calculation` is `undefined` while there is no current result. */
  renderAction(calculation: Calculation | undefined): ReactNode;
  renderComparison?(calculation: Calculation): ReactNode;
}
