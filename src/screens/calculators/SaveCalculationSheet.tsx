import type { ReactElement } from 'react';
import { AnnotationSheet } from '../../components/history/AnnotationSheet';
import { useHistoryStore } from '../../hooks/appState';
import type { Calculation } from '../../services/calculators/calculation';
import type { Predecessor } from '../../services/history/predecessor';

interface SaveCalculationSheetProps {
  calculation: Calculation;
  predecessor?: Predecessor;
  /** Called once, after the write. The caller closes the sheet. */
  onSaved: () => void;
  onClose: () => void;
}

export function SaveCalculationSheet({
  calculation,
  predecessor,
  ...callbacks
}: SaveCalculationSheetProps): ReactElement {
  const historyStore = useHistoryStore();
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
