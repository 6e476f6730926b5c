import type { ReactElement } from 'react';
import { AnnotationSheet } from '../../components/history/AnnotationSheet';
import { useHistoryStore } from '../../hooks/appState';
import type { Run } from '../../services/algorithm/run';
import type { RunResult } from '../../services/algorithm/runResult';

interface SaveRunSheetProps {
  run: Run;
  result: RunResult;
  /** Called once, after the write. The caller closes the sheet and discards the run. */
  onSaved: () => void;
  onClose: () => void;
}

export function SaveRunSheet({ run, result, ...callbacks }: SaveRunSheetProps): ReactElement {
  const historyStore = useHistoryStore();
  return (
    <AnnotationSheet
      title="Save run"
      initialAnnotation={{ label: run.predecessor?.label ?? '', note: '' }}
      successMessage="Run saved to History"
      writeAnnotation={(annotation) => historyStore.saveRun(run, result, annotation)}
      {...callbacks}
    />
  );
}
