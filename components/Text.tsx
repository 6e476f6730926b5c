import type { ReactElement } from 'react';
import { Text as TamaguiText, type TextProps as TamaguiTextProps } from '@tamagui/core';
import type { ColorName } from './theme/colors';
import { useFontMetrics } from './theme/ThemeProvider';
import { TEXT_VARIANTS, type FontWeight, type TextVariant } from './theme/typography';

const TABULAR_STYLE = { fontVariant: ['tabular-nums' as const] };

interface TextProps extends Omit<TamaguiTextProps, 'color' | 'style'> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** Uses figures of equal width, for numbers that change or line up. */
  isTabular?: boolean;
  /** Limits the combined text scale, for text in a bar of fixed size. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  weight = TEXT_VARIANTS[variant].weight,
  color = 'text',
  isTabular = false,
  maxScale,
  ...textProps
}: TextProps): ReactElement {
  return (
    <TamaguiText
      fontFamily={`$${weight}`}
      color={`$${color}`}
      textAlign="left"
      minWidth={0}
      aria-level={textProps.role === 'heading' ? 2 : undefined}
      style={isTabular ? TABULAR_STYLE : undefined}
      {...useFontMetrics(variant, maxScale)}
      {...textProps}
    />
  );
}
