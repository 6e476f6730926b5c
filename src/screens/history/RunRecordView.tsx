import { useState, type ReactElement } from 'react';
import { CalculationSheet } from '../../components/calculation/CalculationSheet';
import { RunComparison } from '../../components/history/RepeatComparison';
import { RunResultView } from '../../components/result/RunResultView';
import { useContent } from '../../hooks/appState';
import type { Calculation } from '../../services/calculators/calculation';
import type { RunRecord } from '../../services/history/historyRecord';

export function RunRecordView({ record }: { record: RunRecord }): ReactElement {
  const { result, calculations, predecessor, recordedAt } = record;
  const [openCalculation, setOpenCalculation] = useState<Calculation>();
  // A profile withholds unsafe advice by finding tag, and other content may use other tags.
  const hasLinks = record.contentVersion === useContent().manifest.version;
  const comparison = predecessor && (
    <RunComparison {...{ predecessor, result, calculations, recordedAt }} />
  );
  return (
    <>
      <RunResultView
        result={result}
        calculations={calculations}
        comparison={comparison}
        hasLinks={hasLinks}
        onOpenCalculation={({ calculation }) => setOpenCalculation(calculation)}
      />
      <CalculationSheet
        calculation={openCalculation}
        onClose={() => setOpenCalculation(undefined)}
      />
    </>
  );
}
