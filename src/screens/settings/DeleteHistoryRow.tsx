import { useState, type ReactElement } from 'react';
import { ConfirmDialog, ListRow, useShowToast } from '../../../components';
import { useHistoryStore, useRunStore } from '../../hooks/appState';

/** Stays enabled with an empty history: it also erases the remains of singly deleted records. */
export function DeleteHistoryRow(): ReactElement {
  const historyStore = useHistoryStore();
  const runStore = useRunStore();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteHistory(): void {
    setIsConfirming(false);
    if (historyStore.deleteAllRecords()) {
      runStore.discardRun();
      showToast({ kind: 'success', message: 'History deleted' });
    } else {
      showToast({ kind: 'error', message: 'Could not delete everything. Try again.' });
    }
  }

  return (
    <>
      <ListRow
        title="Delete all history"
        titleColor="critical"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete all history?"
        message="Every saved record and any run in progress is erased for good. Settings are kept."
        confirmLabel="Delete all"
        onConfirm={deleteHistory}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
