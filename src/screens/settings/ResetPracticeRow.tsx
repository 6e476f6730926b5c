import type { ReactElement } from 'react';
import { DestructiveRow, useShowToast } from '../../../components';
import { usePracticeStore } from '../../hooks/appState';

export function ResetPracticeRow(): ReactElement {
  const practiceStore = usePracticeStore();
  const showToast = useShowToast();

  function resetScores(): void {
    showToast(
      practiceStore.resetScores()
        ? { kind: 'success', message: 'Practice scores reset' }
        : { kind: 'error', message: 'Could not reset your practice scores. Try again.' },
    );
  }

  return (
    <DestructiveRow
      title="Reset practice scores"
      dialogTitle="Reset practice scores?"
      dialogMessage="This erases your score for every practice case. Your history is kept. This cannot be undone."
      confirmLabel="Reset scores"
      onConfirm={resetScores}
    />
  );
}
