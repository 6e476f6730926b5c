import type { ReactElement } from 'react';
import { CalculationSummary } from '../../components/calculation/CalculationSummary';
import { CalculationComparison } from '../../components/history/RepeatComparison';
import type { CalculationRecord } from '../../services/history/historyRecord';

export function CalculationRecordView({ record }: { record: CalculationRecord }): ReactElement {
  const { calculation, predecessor, recordedAt } = record;
  return (
    <>
      <CalculationSummary calculation={calculation} />
      {predecessor && (
        <CalculationComparison
          predecessor={predecessor}
          calculation={calculation}
          recordedAt={recordedAt}
        />
      )}
    </>
  );
}
