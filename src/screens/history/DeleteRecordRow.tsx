import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { DestructiveRow, Icon, RowGroup, useShowToast } from '../../../components';
import { useHistoryStore } from '../../hooks/appState';
import type { HistoryEntry } from '../../services/history/recordStorage';

/** Deletes the entry after confirmation, then leaves the screen. */
export function DeleteRecordRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const navigation = useNavigation();
  const historyStore = useHistoryStore();
  const showToast = useShowToast();
  // Keeps a double tap from going back twice.
  const isDeletedRef = useRef(false);
  const hasCalculations =
    entry.status === 'readable' &&
    entry.record.kind === 'run' &&
    entry.record.calculations.length > 0;

  function deleteRecord(): void {
    if (isDeletedRef.current) return;
    isDeletedRef.current = historyStore.deleteRecord(entry.key);
    if (isDeletedRef.current) {
      showToast({ kind: 'success', message: 'Record deleted' });
      navigation.goBack();
    } else {
      showToast({ kind: 'error', message: 'Could not delete the record. Try again.' });
    }
  }

  return (
    <RowGroup>
      <DestructiveRow
        title="Delete record"
        leading={<Icon icon={Trash} color="critical" />}
        dialogTitle="Delete this record?"
        dialogMessage={`${hasCalculations ? 'The calculations of this run are deleted with it. ' : ''}This cannot be undone.`}
        confirmLabel="Delete"
        onConfirm={deleteRecord}
      />
    </RowGroup>
  );
}
