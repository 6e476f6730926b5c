import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Icon, Text, Touchable, XStack, YStack } from '../../../components';
import { useSettings } from '../../hooks/appState';
import type { Calculation } from '../../services/calculators/calculation';
import { formatValue } from '../../services/calculators/quantity';

interface MeasurementLineProps {
  calculation: Calculation;
  onPress?: () => void;
}

/** The result of a calculation that is linked to a step. */
export function MeasurementLine({ calculation, onPress }: MeasurementLineProps): ReactElement {
  const { diameterUnit } = useSettings();
  const line = (
    <XStack
      minHeight={48}
      alignItems="center"
      gap={10}
      paddingHorizontal={12}
      paddingVertical={6}
      borderRadius="$control"
      backgroundColor="$surfaceMuted"
    >
      {calculation.cautions?.length ? (
        <Icon icon={TriangleAlert} size={18} color="warning" />
      ) : (
        <Icon icon={Ruler} size={18} color="accent" />
      )}
      <YStack flex={1}>
        <Text variant="secondary" weight="semibold">
          {`${calculation.resultLabel} ${formatValue(calculation.result, diameterUnit)}`}
        </Text>
        <Text variant="caption" color={calculation.tone === 'warning' ? 'warning' : 'textMuted'}>
          {calculation.interpretation}
        </Text>
        {calculation.cautions?.map((caution) => (
          <Text key={caution} variant="caption" color="warning">
            {caution}
          </Text>
        ))}
      </YStack>
      {onPress && <Icon icon={ChevronRight} size={20} />}
    </XStack>
  );
  return onPress ? <Touchable onPress={onPress}>{line}</Touchable> : line;
}
