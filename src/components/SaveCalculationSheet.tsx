import type { ReactElement } from 'react';
import { useHistoryStore } from '../hooks/appState';
import type { Calculation } from '../services/calculators/calculation';
import type { Predecessor } from '../services/history/predecessor';
import { AnnotationSheet } from './AnnotationSheet';

interface SaveCalculationSheetProps {
  isOpen: boolean;
  calculation: Calculation;
  predecessor?: Predecessor;
  /** Called once, after the write. The caller closes the sheet. */
  onSaved: () => void;
  onClose: () => void;
}

export function SaveCalculationSheet({
  isOpen,
  calculation,
  predecessor,
  ...callbacks
}: SaveCalculationSheetProps): ReactElement | null {
  const historyStore = useHistoryStore();
  if (!isOpen) return null;
  return (
    <AnnotationSheet
      title="Save result"
      initialAnnotation={{ label: predecessor?.label ?? '', note: '' }}
      successMessage="Result saved to History"
      writeAnnotation={(annotation) =>
        historyStore.saveCalculation(calculation, annotation, predecessor)
      }
      {...callbacks}
    />
  );
}
