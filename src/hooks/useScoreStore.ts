import { observable, type ObservableReadable } from '@legendapp/state';
import { useState } from 'react';
import { toggleScoreItem } from '../services/calculators/evaluateScore';
import { useContent, useServices } from './appState';

export interface ScoreStore {
  /** The checked criteria and overrides. */
  checkedIds$: ObservableReadable<string[]>;
  toggleItem(itemId: string): void;
  clearItems(): void;
}

/** The store is stable and its owner does not subscribe to it, so a toggle renders only its readers. */
export function useScoreStore(initialIds: readonly string[]): ScoreStore {
  const { tamponadeCriteria } = useContent();
  const { haptics } = useServices();
  const [store] = useState((): ScoreStore => {
    const checkedIds$ = observable([...initialIds]);
    return {
      checkedIds$,
      toggleItem(itemId) {
        haptics.playSelection();
        checkedIds$.set(toggleScoreItem(tamponadeCriteria, checkedIds$.peek(), itemId));
      },
      clearItems: () => checkedIds$.set([]),
    };
  });
  return store;
}
