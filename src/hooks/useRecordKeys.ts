import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useHistoryStore } from './appState';

/**
 * Returns the record keys, newest first. Saves happen on other screens and are picked up on focus,
 * so that a mounted History tab adds nothing to their cost.
 */
export function useRecordKeys(): readonly string[] {
  const historyStore = useHistoryStore();
  const [keys, setKeys] = useState(historyStore.listKeys);
  const refreshKeys = useCallback(() => setKeys(historyStore.listKeys()), [historyStore]);
  useFocusEffect(refreshKeys);
  useEffect(() => historyStore.recordsChanged.on(refreshKeys), [historyStore, refreshKeys]);
  return keys;
}
