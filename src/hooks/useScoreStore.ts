import { observable, type ObservableReadable } from '@legendapp/state';
import { useState } from 'react';
import { toggleScoreItem } from '../services/calculators/evaluateScore';
import { useContent, useServices } from './appState';

export interface ScoreStore {
  /** The ticked criteria and overrides. */
  tickedIds$: ObservableReadable<string[]>;
  toggleItem(itemId: string): void;
  clearItems(): void;
}

/** The store is stable and its owner does not subscribe to it, so a tick renders only its readers. */
export function useScoreStore(initialIds: readonly string[]): ScoreStore {
  const { tamponadeCriteria } = useContent();
  const { haptics } = useServices();
  const [store] = useState((): ScoreStore => {
    const tickedIds$ = observable([...initialIds]);
    return {
      tickedIds$,
      toggleItem(itemId) {
        haptics.playSelection();
        tickedIds$.set(toggleScoreItem(tamponadeCriteria, tickedIds$.peek(), itemId));
      },
      clearItems: () => tickedIds$.set([]),
    };
  });
  return store;
}
