import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { XStack } from '@tamagui/stacks';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/colors';
import { MIN_TOUCH_SIZE } from './theme/metrics';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Makes the chip a button, whose touch target is taller than the pill: use no row gap. */
  onPress?: () => void;
  /** Makes a pressable chip one choice of a filter. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  maxScale?: number;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  onPress,
  isSelected,
  accessibilityLabel,
  maxScale,
}: ChipProps): ReactElement {
  const { foreground, background } = isSelected
    ? ({ foreground: 'background', background: 'text' } as const)
    : TONE_COLORS[tone];
  const pill = (
    <XStack
      backgroundColor={`$${background}`}
      borderRadius={18}
      paddingHorizontal={12}
      paddingVertical={onPress ? 7 : 5}
      gap={6}
      alignItems="center"
      maxWidth="100%"
    >
      {icon && <Icon icon={icon} size={15} color={foreground} strokeWidth={2.25} />}
      <Text
        variant="secondary"
        weight="medium"
        color={foreground}
        flexShrink={1}
        maxScale={maxScale}
      >
        {label}
      </Text>
    </XStack>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
  },
});
