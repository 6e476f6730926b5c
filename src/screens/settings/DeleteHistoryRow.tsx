import type { ReactElement } from 'react';
import { DestructiveRow, useShowToast } from '../../../components';
import { useHistoryStore, useRunStore } from '../../hooks/appState';

/** Stays enabled with an empty history: it also erases the remains of singly deleted records. */
export function DeleteHistoryRow(): ReactElement {
  const historyStore = useHistoryStore();
  const runStore = useRunStore();
  const showToast = useShowToast();

  function deleteHistory(): void {
    if (historyStore.deleteAllRecords()) {
      runStore.discardRun();
      showToast({ kind: 'success', message: 'History deleted' });
    } else {
      showToast({ kind: 'error', message: 'Could not delete everything. Try again.' });
    }
  }

  return (
    <DestructiveRow
      title="Delete all history"
      dialogTitle="Delete all history?"
      dialogMessage="Every saved record and any run in progress is erased for good. Settings are kept."
      confirmLabel="Delete all"
      onConfirm={deleteHistory}
    />
  );
}
