import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TamaguiProvider, Theme } from '@tamagui/core';
import { COLORS, type Colors, type ColorScheme } from './colors';
import { tamaguiConfig } from './tamaguiConfig';
import { MAX_TEXT_SCALE, TEXT_VARIANTS, type TextVariant } from './typography';

/** Below this window width, in points at 100% text, side-by-side text no longer fits. */
const STACKED_LAYOUT_WIDTH = 280;

const ColorSchemeContext = createContext<ColorScheme>('light');
const TextScaleContext = createContext(1);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  /** The in-app text scale. The system's own scale multiplies it. */
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme,
  textScale,
  children,
}: ThemeProviderProps): ReactElement {
  const combinedScale = Math.min(textScale * useWindowDimensions().fontScale, MAX_TEXT_SCALE);
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
      <ColorSchemeContext value={colorScheme}>
        <TextScaleContext value={combinedScale}>{children}</TextScaleContext>
      </ColorSchemeContext>
    </TamaguiProvider>
  );
}

/** Applies the dark theme in both appearances, for controls and text drawn over a scan. */
export function ScanTheme({ children }: { children: ReactNode }): ReactElement {
  return (
    <Theme name="dark">
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
    </Theme>
  );
}

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useActiveColorScheme()];
}

interface FontMetrics {
  fontSize: number;
  lineHeight: number;
  allowFontScaling: false;
}

/**
 * Returns the size of `variant` with the system and in-app scales applied. Native scaling is off
 * because Android's `maxFontSizeMultiplier` limits the font size but not the line height.
 */
export function useFontMetrics(variant: TextVariant, maxScale = MAX_TEXT_SCALE): FontMetrics {
  const metrics = TEXT_VARIANTS[variant];
  const scale = Math.min(useContext(TextScaleContext), metrics.maxScale, maxScale);
  return {
    fontSize: metrics.size * scale,
    lineHeight: metrics.lineHeight * scale,
    allowFontScaling: false,
  };
}

interface LayoutScale {
  /** System and in-app text scales combined. */
  scale: number;
  /** True when text that is normally side by side must be stacked. */
  isStacked: boolean;
}

export function useLayoutScale(): LayoutScale {
  const { width } = useWindowDimensions();
  const scale = useContext(TextScaleContext);
  return { scale, isStacked: width / scale < STACKED_LAYOUT_WIDTH };
}
