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
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
      <ColorSchemeContext value={colorScheme}>
        <TextScaleContext value={textScale}>{children}</TextScaleContext>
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
  maxFontSizeMultiplier: number;
}

/** Returns the size of `variant` at the in-app scale, and how much more the system may scale it. */
export function useFontMetrics(variant: TextVariant, maxScale = MAX_TEXT_SCALE): FontMetrics {
  const metrics = TEXT_VARIANTS[variant];
  const scaleLimit = Math.min(metrics.maxScale, maxScale);
  const scale = Math.min(useContext(TextScaleContext), scaleLimit);
  return {
    fontSize: metrics.size * scale,
    lineHeight: metrics.lineHeight * scale,
    maxFontSizeMultiplier: scaleLimit / scale,
  };
}

interface LayoutScale {
  /** System and in-app text scales combined. */
  scale: number;
  /** True when text that is normally side by side must be stacked. */
  isStacked: boolean;
}

export function useLayoutScale(): LayoutScale {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale * useContext(TextScaleContext), MAX_TEXT_SCALE);
  return { scale, isStacked: width / scale < STACKED_LAYOUT_WIDTH };
}
