import { useState, type ReactElement } from 'react';
import { ConfirmDialog, ListRow, useShowToast } from '../../components';
import { usePracticeStore } from '../hooks/appState';

export function ResetPracticeRow(): ReactElement {
  const practiceStore = usePracticeStore();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function resetScores(): void {
    setIsConfirming(false);
    showToast(
      practiceStore.resetScores()
        ? { kind: 'success', message: 'Practice scores reset' }
        : { kind: 'error', message: 'Could not reset your practice scores. Try again.' },
    );
  }

  return (
    <>
      <ListRow
        title="Reset practice scores"
        titleColor="critical"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Reset practice scores?"
        message="This erases your score for every practice case. Your history is kept. This cannot be undone."
        confirmLabel="Reset scores"
        onConfirm={resetScores}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
