import type { ComponentProps, ReactElement, Ref } from 'react';
import { TextInput } from 'react-native';
import { useActiveColorScheme, useColors, useFontMetrics } from './theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from './theme/typography';

interface InputProps extends ComponentProps<typeof TextInput> {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed, unframed text input. The field around it draws the border and the focus ring. */
export function Input({ variant = 'body', style, ...inputProps }: InputProps): ReactElement {
  const colors = useColors();
  const { fontSize, allowFontScaling } = useFontMetrics(variant);
  const fontFamily = FONT_FAMILIES[TEXT_VARIANTS[variant].weight];
  return (
    <TextInput
      keyboardAppearance={useActiveColorScheme()}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      allowFontScaling={allowFontScaling}
      style={[
        {
          fontFamily,
          fontSize,
          color: colors.text,
          padding: 0,
          minWidth: 0,
          outlineWidth: 0,
          outlineStyle: 'solid',
        },
        style,
      ]}
      {...inputProps}
    />
  );
}
