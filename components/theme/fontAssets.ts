import { FONT_FAMILIES } from './typography';

/** The argument of expo-font's `useFonts`. */
export const FONT_ASSETS: Record<string, number> = {
  [FONT_FAMILIES.regular]: require('@tamagui/font-inter/otf/Inter-Regular.otf'),
  [FONT_FAMILIES.medium]: require('@tamagui/font-inter/otf/Inter-Medium.otf'),
  [FONT_FAMILIES.semibold]: require('@tamagui/font-inter/otf/Inter-SemiBold.otf'),
  [FONT_FAMILIES.bold]: require('@tamagui/font-inter/otf/Inter-Bold.otf'),
};
