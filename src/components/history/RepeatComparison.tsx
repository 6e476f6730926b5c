import EyeOff from 'lucide-react-native/icons/eye-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { Callout, IconTile, ListRow, RowGroup, Section } from '../../../components';
import { useSettings } from '../../hooks/appState';
import type { StepCalculation } from '../../services/algorithm/run';
import type { RunResult } from '../../services/algorithm/runResult';
import type { Calculation } from '../../services/calculators/calculation';
import { formatValue, type DiameterUnit } from '../../services/calculators/quantity';
import {
  compareFindings,
  compareProfiles,
  type FindingComparison,
} from '../../services/history/compareFindings';
import {
  compareMeasurements,
  type MeasurementComparison,
} from '../../services/history/compareMeasurements';
import { formatDateTime, formatElapsedTime } from '../../services/history/formatTime';
import type { Predecessor } from '../../services/history/predecessor';
import { joinParts } from '../../services/history/summarizeRecord';
import { ChangeRow } from './ChangeRow';

interface ComparisonProps {
  predecessor: Predecessor;
  /** When the repeat run started, or when the repeat calculation was made. */
  recordedAt: string;
}

interface RunComparisonProps extends ComparisonProps {
  result: RunResult;
  calculations: readonly StepCalculation[];
}

export function RunComparison({
  predecessor,
  recordedAt,
  result,
  calculations,
}: RunComparisonProps): ReactElement {
  const { diameterUnit } = useSettings();
  const { earlierNames, currentNames, unconfirmedNames } = compareProfiles(predecessor, result);
  const hasSeveralProfiles = earlierNames.length > 1 || currentNames.length > 1;
  const calculationComparisons = compareMeasurements(
    predecessor.calculations,
    calculations.map(({ calculation }) => calculation),
  );
  return (
    <>
      {unconfirmedNames.length > 0 && (
        <Callout
          tone="warning"
          icon={EyeOff}
          title={`${unconfirmedNames.join(', ')} may still be present`}
          message="Some earlier findings were not reassessed."
        />
      )}
      <ComparisonSection predecessor={predecessor} recordedAt={recordedAt}>
        <ChangeRow
          label={hasSeveralProfiles ? 'Likely profiles' : 'Leading profile'}
          earlierText={earlierNames.join(', ') || undefined}
          currentText={currentNames.join(', ') || undefined}
          missingText="No likely profile"
        />
        {renderFindingRows(compareFindings(predecessor.steps, result.steps))}
      </ComparisonSection>
      {calculationComparisons.map(({ id, calculatorName, measurements }) => (
        <Section key={id} title={calculatorName}>
          <RowGroup>{renderMeasurementRows(measurements, diameterUnit)}</RowGroup>
        </Section>
      ))}
    </>
  );
}

export function CalculationComparison({
  predecessor,
  recordedAt,
  calculation,
}: ComparisonProps & { calculation: Calculation }): ReactElement {
  const { diameterUnit } = useSettings();
  const comparisons = compareMeasurements(predecessor.calculations, [calculation]);
  const measurements = comparisons.flatMap((comparison) => comparison.measurements);
  return (
    <ComparisonSection predecessor={predecessor} recordedAt={recordedAt}>
      {comparisons.length > 1 && (
        <ListRow title="Not comparable" subtitle="The two results are different quantities." />
      )}
      {renderMeasurementRows(measurements, diameterUnit)}
    </ComparisonSection>
  );
}

function ComparisonSection({
  predecessor,
  recordedAt,
  children,
}: ComparisonProps & { children: ReactNode }): ReactElement {
  const elapsedTime = formatElapsedTime(predecessor.recordedAt, recordedAt);
  return (
    <Section title="What changed">
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Timer} />}
          title={elapsedTime ? `After ${elapsedTime}` : 'Elapsed time unknown'}
          subtitle={joinParts([
            `Since ${formatDateTime(predecessor.recordedAt)}`,
            predecessor.label,
          ])}
        />
        {children}
      </RowGroup>
    </Section>
  );
}

const FINDING_GROUPS = [
  { status: 'newlyAssessed', title: 'Not assessed earlier', prefix: 'This time: ' },
  { status: 'notReassessed', title: 'Not reassessed', prefix: 'Earlier: ' },
  { status: 'unchanged', title: 'Unchanged', prefix: '' },
] as const;

/** Returns a row for each changed finding, then one row for each other status that occurs. */
function renderFindingRows(findings: FindingComparison[]): ReactElement[] {
  const changeRows = findings
    .filter(({ status }) => status === 'changed')
    .map(({ nodeId, title, earlierAnswer, currentAnswer }) => (
      <ChangeRow
        key={nodeId}
        label={title}
        earlierText={earlierAnswer}
        currentText={currentAnswer}
      />
    ));
  const groupRows = FINDING_GROUPS.flatMap(({ status, title, prefix }) => {
    const answers = findings
      .filter((finding) => finding.status === status)
      .map(({ earlierAnswer, currentAnswer }) => currentAnswer ?? earlierAnswer);
    if (answers.length === 0) return [];
    return <ListRow key={status} title={title} subtitle={prefix + answers.join(' · ')} />;
  });
  return [...changeRows, ...groupRows];
}

function renderMeasurementRows(
  measurements: MeasurementComparison[],
  diameterUnit: DiameterUnit,
): ReactElement[] {
  return measurements.map(({ id, label, earlierValue, currentValue }) => (
    <ChangeRow
      key={id}
      label={label}
      earlierText={earlierValue && formatValue(earlierValue, diameterUnit)}
      currentText={currentValue && formatValue(currentValue, diameterUnit)}
    />
  ));
}
