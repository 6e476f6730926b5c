import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type ColorName, type Tone } from './theme/colors';
import { useColors } from './theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'textMuted',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

/** An icon on a tinted, rounded square. */
export function IconTile({ icon, size = 40, tone = 'accent' }: IconTileProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}
