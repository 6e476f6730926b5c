import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Callout, Card, Text, TONE_COLORS, useAnnouncement, YStack } from '../../../../components';
import { ObservationRows } from '../../../components/calculation/ObservationRows';
import { ResultValue } from '../../../components/calculation/ResultValue';
import { useSettings } from '../../../hooks/appState';
import type { MeasurementFormState } from '../../../hooks/useMeasurementForm';
import { buildGauge } from '../../../services/calculators/buildGauge';
import { describeCalculation } from '../../../services/calculators/describeCalculation';
import { formatExpression } from '../../../services/calculators/formatExpression';
import { listMethods } from '../../../services/calculators/measurementForm';
import type { ResultHandling } from '../resultHandling';
import { describeStatus, getCurrentResult } from './describeStatus';
import { GaugeTrack } from './GaugeTrack';

interface MeasurementResultViewProps {
  state: MeasurementFormState;
  handling: ResultHandling;
}

/** The live result. Without one, it shows the gauge and the formula of the mode's first method. */
export function MeasurementResultView({
  state,
  handling,
}: MeasurementResultViewProps): ReactElement | null {
  const { diameterUnit } = useSettings();
  const { calculator, form } = state;
  const result = getCurrentResult(state);
  useAnnouncement(result && describeCalculation(result.calculation, diameterUnit));

  const method = result?.method ?? listMethods(calculator, form.modeId)[0];
  if (!method) return null;
  const gauge = buildGauge(calculator, method, result?.values, diameterUnit);
  const tone = result?.band.tone;
  const color = tone ? TONE_COLORS[tone].foreground : 'textMuted';

  return (
    <>
      <Card testID="calculator-result" paddingHorizontal={16} paddingVertical={14} gap={10}>
        <YStack gap={2}>
          <Text variant="secondary" color="textMuted">
            {method.result.label}
          </Text>
          {result ? (
            <ResultValue quantity={result.calculation.result} />
          ) : (
            <Text aria-hidden variant="result" weight="regular" color="textMuted">
              –
            </Text>
          )}
          <Text variant="headline" weight={result ? 'semibold' : 'regular'} color={color}>
            {describeStatus(state)}
          </Text>
          {result?.band.detail ? (
            <Text variant="secondary" color="textMuted">
              {result.band.detail}
            </Text>
          ) : null}
        </YStack>
        {gauge && <GaugeTrack gauge={gauge} color={tone === 'neutral' ? 'textMuted' : color} />}
        <Text variant="secondary" color="textMuted" isTabular>
          {formatExpression(calculator, method, result?.values ?? {}, diameterUnit)}
        </Text>
      </Card>
      {result && (
        <>
          {result.cautions.length > 0 && (
            <Callout tone="warning" icon={TriangleAlert} message={result.cautions.join(' ')} />
          )}
          <ObservationRows observations={result.calculation.secondaryResults} />
          {handling.renderComparison?.(result.calculation)}
        </>
      )}
    </>
  );
}
