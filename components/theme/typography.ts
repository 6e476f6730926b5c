export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** Upper limit of the system and in-app text scales multiplied together. */
export const MAX_TEXT_SCALE = 2;

interface TextMetrics {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  /** Large styles grow less, as in Dynamic Type, so that a long word still fits on one line. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  result: { size: 48, lineHeight: 52, weight: 'bold', maxScale: 1.25 },
  largeTitle: { size: 32, lineHeight: 38, weight: 'bold', maxScale: 1.15 },
  title: { size: 22, lineHeight: 28, weight: 'bold', maxScale: 1.55 },
  headline: { size: 17, lineHeight: 22, weight: 'semibold', maxScale: 1.9 },
  body: { size: 16, lineHeight: 22, weight: 'regular', maxScale: MAX_TEXT_SCALE },
  secondary: { size: 14, lineHeight: 20, weight: 'regular', maxScale: MAX_TEXT_SCALE },
  caption: { size: 12, lineHeight: 16, weight: 'medium', maxScale: MAX_TEXT_SCALE },
} as const satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
