const SCAN_COLORS = { scanBackground: '#05080C', scanLabel: '#7FE3DA', scanCaliper: '#FFD166' };

const light = {
  background: '#F3F6F9',
  surface: '#FFFFFF',
  surfaceMuted: '#E7EDF3',
  surfaceSelected: '#FFFFFF',
  border: '#D8E0E9',
  text: '#0E1A27',
  textMuted: '#516174',
  accent: '#076E68',
  onAccent: '#FFFFFF',
  accentSurface: '#DDF3F0',
  critical: '#B4232F',
  onCritical: '#FFFFFF',
  criticalSurface: '#FDE9EA',
  warning: '#855300',
  warningSurface: '#FFF2D6',
  backdrop: 'rgba(5, 8, 12, 0.5)',
  ...SCAN_COLORS,
};

const dark: Colors = {
  background: '#0A1018',
  surface: '#141D29',
  surfaceMuted: '#1E2A39',
  surfaceSelected: '#34455B',
  border: '#283648',
  text: '#EEF3F8',
  textMuted: '#9BABBE',
  accent: '#3FD9C9',
  onAccent: '#04211E',
  accentSurface: '#10312F',
  critical: '#FF8F94',
  onCritical: '#2B0A0D',
  criticalSurface: '#3A181D',
  warning: '#F6C45E',
  warningSurface: '#33280F',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  ...SCAN_COLORS,
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = { light, dark };

export type Tone = 'neutral' | 'accent' | 'warning' | 'critical';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  critical: { foreground: 'critical', background: 'criticalSurface' },
};
