const LIGHT_COLORS = {
  background: '#FAF6F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EBE1',
  surfaceInverse: '#241A15',
  border: '#E7DFD4',
  borderStrong: '#8F8278',
  textPrimary: '#201713',
  textSecondary: '#6B5F57',
  textInverse: '#FAF6F0',
  accent: '#B34A1F',
  accentSubtle: '#FDEEE4',
  success: '#46663A',
  successSubtle: '#EAF1E3',
  warning: '#855C00',
  warningSubtle: '#FDF1D3',
  danger: '#B22F2F',
  dangerSubtle: '#FCE8E5',
  info: '#2F6585',
  infoSubtle: '#E5F0F6',
  onAccent: '#FFFFFF',
  highlight: '#2F4630',
  onHighlight: '#FAF6F0',
  onHighlightSecondary: '#CFDDBF',
  scrim: '#17120F',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Palette = {
  background: '#17120F',
  surface: '#241D19',
  surfaceMuted: '#312823',
  surfaceInverse: '#F4ECE3',
  border: '#3B312B',
  borderStrong: '#8C7F75',
  textPrimary: '#F7F0E8',
  textSecondary: '#B9ACA1',
  textInverse: '#201713',
  accent: '#F0905F',
  accentSubtle: '#3D2519',
  success: '#A4C78F',
  successSubtle: '#24301E',
  warning: '#EBC264',
  warningSubtle: '#392D12',
  danger: '#F5948C',
  dangerSubtle: '#40201E',
  info: '#92C3E0',
  infoSubtle: '#1B2D38',
  onAccent: '#24130A',
  highlight: '#2B3F2C',
  onHighlight: '#FAF6F0',
  onHighlightSecondary: '#CFDDBF',
  scrim: '#17120F',
};

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const COLOR_TOKENS = Object.keys(LIGHT_COLORS) as ColorToken[];

export type Tone =
  'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

/** Foreground and background pairs with a contrast ratio of at least 4.5. */
export const TONES: Record<
  Tone,
  { foreground: ColorToken; background: ColorToken }
> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  info: { foreground: 'info', background: 'infoSubtle' },
};

/** Converts a token name to its class name form: surfaceMuted is bg-surface-muted. */
export function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

export function getColorVariable(token: ColorToken): `--${string}` {
  return `--color-${toKebabCase(token)}`;
}

export function parseRgbChannels(hexColor: string): number[] {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16));
}
