import type { ReactElement } from 'react';
import {
  Text,
  TONE_COLORS,
  useAnnouncement,
  useLayoutScale,
  XStack,
  YStack,
} from '../../../../components';
import { useSettings } from '../../../hooks/appState';
import { describeCalculation } from '../../../services/calculators/describeCalculation';
import { describeLimits } from '../../../services/calculators/describeConditions';
import type { ScoreResult } from '../../../services/calculators/evaluateScore';
import { formatValue } from '../../../services/calculators/quantity';
import type { ScoreCalculator } from '../../../services/content/schemas/calculatorSchema';

/** The panel is pinned, and must leave room for the checklist on a small screen. */
const MAX_PANEL_SCALE = 1.15;

interface ScorePanelProps {
  calculator: ScoreCalculator;
  result: ScoreResult | undefined;
}

/** The total with its verdict. While nothing is checked, it lists the bands and selects none. */
export function ScorePanel({ calculator, result }: ScorePanelProps): ReactElement {
  const { diameterUnit } = useSettings();
  const { isStacked } = useLayoutScale();
  const { foreground, background } = TONE_COLORS[result?.verdict.tone ?? 'neutral'];
  const totalText = result ? formatValue(result.calculation.result, diameterUnit) : '0';
  useAnnouncement(result && describeCalculation(result.calculation, diameterUnit));
  return (
    <XStack
      testID="calculator-result"
      backgroundColor={`$${background}`}
      borderRadius="$control"
      paddingHorizontal={14}
      paddingVertical={10}
      gap={14}
      alignItems="center"
    >
      <Text variant={isStacked ? 'largeTitle' : 'result'} color={foreground} isTabular maxScale={1}>
        {totalText}
      </Text>
      <YStack flex={1} gap={1}>
        {result ? (
          <>
            <Text variant="headline" color={foreground} maxScale={MAX_PANEL_SCALE}>
              {result.verdict.interpretation}
            </Text>
            <Text variant="secondary" color={foreground} maxScale={MAX_PANEL_SCALE}>
              {result.verdict.detail}
            </Text>
          </>
        ) : (
          calculator.bands.map(({ id, conditions, interpretation }) => (
            <Text key={id} variant="secondary" color="textMuted" maxScale={MAX_PANEL_SCALE}>
              {`If ${describeLimits(calculator, conditions, diameterUnit)}: ${interpretation.toLowerCase()}`}
            </Text>
          ))
        )}
      </YStack>
    </XStack>
  );
}
