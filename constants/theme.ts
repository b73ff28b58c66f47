import type { Level } from '@/domain/level';

const DARK_COLORS = {
  background: '#0B131C',
  sheet: '#121D29',
  card: '#192533',
  surface: '#233242',
  surfaceRaised: '#2D3F52',
  text: '#F1F6F8',
  textMuted: '#A8B8C6',
  accent: '#45D6C4',
  onAccent: '#04231F',
  accentSoft: '#153E43',
  success: '#74DE9C',
  successSoft: '#193D32',
  warning: '#F5C461',
  warningSoft: '#3D3522',
  danger: '#FF958C',
  dangerSoft: '#44282F',
  info: '#8CBFFF',
  infoSoft: '#1D3553',
  streak: '#FF9A57',
  border: 'rgba(255, 255, 255, 0.09)',
  borderStrong: '#71859A',
  scrim: 'rgba(2, 6, 11, 0.68)',
};

export type ColorName = keyof typeof DARK_COLORS;
export type ThemeColors = Readonly<Record<ColorName, string>>;
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';
export type ColorPair = Readonly<{ foreground: string; background: string }>;

type Gradient = readonly [string, string, ...string[]];

export type Theme = Readonly<{
  isDark: boolean;
  colors: ThemeColors;
  tones: Record<Tone, ColorPair>;
  levelColors: Record<Level, ColorPair>;
  gradients: Record<'backdrop' | 'card', Gradient>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'soft' | 'medium', string>;
}>;

const LIGHT_COLORS: ThemeColors = {
  background: '#F2EBDB',
  sheet: '#F9F4E9',
  card: '#FFFDF8',
  surface: '#EFE8D8',
  surfaceRaised: '#E6DDC9',
  text: '#13232E',
  textMuted: '#505E68',
  accent: '#066A66',
  onAccent: '#FFFFFF',
  accentSoft: '#CFEBE4',
  success: '#1B6B3A',
  successSoft: '#DCF0DB',
  warning: '#7F5400',
  warningSoft: '#FAE9BF',
  danger: '#AA2F2A',
  dangerSoft: '#FBE1DA',
  info: '#1D5AA3',
  infoSoft: '#DFEAF7',
  streak: '#D9530B',
  border: 'rgba(58, 48, 24, 0.12)',
  borderStrong: '#7C8180',
  scrim: 'rgba(12, 22, 31, 0.5)',
};

function createTones(colors: ThemeColors): Theme['tones'] {
  return {
    neutral: { foreground: colors.textMuted, background: colors.surface },
    accent: { foreground: colors.accent, background: colors.accentSoft },
    success: { foreground: colors.success, background: colors.successSoft },
    warning: { foreground: colors.warning, background: colors.warningSoft },
    danger: { foreground: colors.danger, background: colors.dangerSoft },
    info: { foreground: colors.info, background: colors.infoSoft },
  };
}

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tones: createTones(DARK_COLORS),
  levelColors: {
    A1: { foreground: '#8BE09A', background: '#1E3D2E' },
    A2: { foreground: '#7CCBF5', background: '#173A4F' },
    B1: { foreground: '#F2CB5C', background: '#3D371F' },
    B2: { foreground: '#FFA874', background: '#462F24' },
    C1: { foreground: '#FF9DBB', background: '#45283A' },
    C2: { foreground: '#C5AEFF', background: '#332E56' },
  },
  gradients: {
    backdrop: ['#152432', '#0F1925', DARK_COLORS.background],
    card: ['#203041', DARK_COLORS.card],
  },
  shadows: { soft: '0 2px 8px rgba(0, 0, 0, 0.22)', medium: '0 8px 24px rgba(0, 0, 0, 0.36)' },
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: createTones(LIGHT_COLORS),
  levelColors: {
    A1: { foreground: '#23682F', background: '#DEF1D8' },
    A2: { foreground: '#115E8A', background: '#D9ECF7' },
    B1: { foreground: '#755600', background: '#F9EBB8' },
    B2: { foreground: '#99400F', background: '#FCE1CB' },
    C1: { foreground: '#A02553', background: '#FADDE5' },
    C2: { foreground: '#5D3BAA', background: '#E9E1F8' },
  },
  gradients: {
    backdrop: ['#FBF8F0', '#F7F1E4', LIGHT_COLORS.background],
    card: ['#FFFFFD', LIGHT_COLORS.card],
  },
  shadows: { soft: '0 2px 8px rgba(74, 58, 20, 0.07)', medium: '0 8px 24px rgba(40, 34, 18, 0.18)' },
};

export const DISABLED_STYLE = { opacity: 0.45 } as const;

/** A background for the dark theme's text colours, used in both themes. */
export const BRAND_GRADIENT: Gradient = ['#0F2F44', '#074C4D'];
