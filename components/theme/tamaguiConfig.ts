import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { COLORS } from './colors';
import { CARD_RADIUS, CONTROL_RADIUS, MIN_TOUCH_SIZE, SCREEN_PADDING } from './metrics';
import { FONT_FAMILIES, TEXT_VARIANTS } from './typography';

const size = { true: TEXT_VARIANTS.body.size };

export const tamaguiConfig = createTamagui({
  themes: COLORS,
  tokens: createTokens({
    size: { true: MIN_TOUCH_SIZE },
    space: { true: SCREEN_PADDING },
    radius: { true: CONTROL_RADIUS, control: CONTROL_RADIUS, card: CARD_RADIUS },
    zIndex: { true: 0 },
  }),
  // Each weight is a separate family, as expo-font registers it.
  fonts: {
    regular: createFont({ family: FONT_FAMILIES.regular, size }),
    medium: createFont({ family: FONT_FAMILIES.medium, size }),
    semibold: createFont({ family: FONT_FAMILIES.semibold, size }),
    bold: createFont({ family: FONT_FAMILIES.bold, size }),
  },
  settings: { defaultFont: 'regular', styleCompat: 'react-native', defaultPosition: 'relative' },
});

type AppConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends AppConfig {}
}
