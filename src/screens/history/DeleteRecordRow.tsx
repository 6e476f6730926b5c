import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmDialog, Icon, ListRow, RowGroup, useShowToast } from '../../../components';
import { useHistoryStore } from '../../hooks/appState';
import type { HistoryEntry } from '../../services/history/recordStorage';

/** Deletes the entry after confirmation, then leaves the screen. */
export function DeleteRecordRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const navigation = useNavigation();
  const historyStore = useHistoryStore();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  // Keeps a double tap from going back twice.
  const isDeletedRef = useRef(false);
  const hasCalculations =
    entry.status === 'readable' &&
    entry.record.kind === 'run' &&
    entry.record.calculations.length > 0;

  function deleteRecord(): void {
    if (isDeletedRef.current) return;
    setIsConfirming(false);
    isDeletedRef.current = historyStore.deleteRecord(entry.key);
    if (isDeletedRef.current) {
      showToast({ kind: 'success', message: 'Record deleted' });
      navigation.goBack();
    } else {
      showToast({ kind: 'error', message: 'Could not delete the record. Try again.' });
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title="Delete record"
          titleColor="critical"
          leading={<Icon icon={Trash} color="critical" />}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete this record?"
        message={`${hasCalculations ? 'The calculations of this run are deleted with it. ' : ''}This cannot be undone.`}
        confirmLabel="Delete"
        onConfirm={deleteRecord}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
