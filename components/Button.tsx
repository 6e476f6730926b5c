import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from './theme/metrics';
import { useColors } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentSurface', foreground: 'accent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  destructive: { background: 'critical', foreground: 'onCritical' },
  plain: { background: undefined, foreground: 'accent' },
} satisfies Record<string, { background: ColorName | undefined; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Takes a share of the free width of its row. */
  isFlexible?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isFlexible = false,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  const backgroundColor = background && colors[isDisabled ? 'surfaceMuted' : background];
  const labelColor = isDisabled ? 'textMuted' : foreground;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor },
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon icon={icon} size={18} color={labelColor} strokeWidth={2.25} />}
      <Text weight="semibold" color={labelColor} textAlign="center" flexShrink={1} maxScale={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textMuted',
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.square}>
      <Icon icon={icon} size={24} color={color} />
    </Touchable>
  );
}

type HeaderButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'>;

/** A text button for a navigation bar, whose height is fixed. */
export function HeaderButton({
  label,
  onPress,
  isDisabled = false,
}: HeaderButtonProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.header, isDisabled && styles.disabled]}
    >
      <Text weight="medium" color={isDisabled ? 'textMuted' : 'accent'} maxScale={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.55 },
  square: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: { height: 44, justifyContent: 'center', paddingHorizontal: 12 },
});
