import { useState, type ReactElement, type ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { ListRow } from './ListRow';

interface DestructiveRowProps {
  title: string;
  leading?: ReactNode;
  dialogTitle: string;
  dialogMessage: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** A row whose action cannot be undone. It runs only after a confirmation dialog. */
export function DestructiveRow({
  title,
  leading,
  dialogTitle,
  dialogMessage,
  confirmLabel,
  onConfirm,
}: DestructiveRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmAction(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <ListRow
        title={title}
        titleColor="critical"
        leading={leading}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={dialogTitle}
        message={dialogMessage}
        confirmLabel={confirmLabel}
        onConfirm={confirmAction}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
