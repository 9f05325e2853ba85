/** Every colour, font and measure of the app. LOOK.md says how they are used. */

export const darkTheme = {
  isDark: true,
  background: '#000000',
  card: '#121212',
  raised: '#1F2123',
  border: '#262728',
  outline: '#77797C',
  scrim: 'rgba(0, 0, 0, 0.66)',
  text: '#FFFFFF',
  secondary: '#AAAAAA',
  faint: '#868686',
  accent: '#1FF0CF',
  accentDeep: '#17B8AE',
  track: '#0C2B28',
  button: '#1FF0CF',
  onButton: '#04221E',
  gold: '#FFC94A',
  danger: '#FF8A7A',
  flameTip: '#FFB02E',
  flameBase: '#FF4A2F',
  streak: '#FF9A2E',
  onStreak: '#2A1200',
  ember: '#4A2812',
  onEmber: '#FFC47F',
};

export type Theme = typeof darkTheme;
export type ThemeColor = Exclude<keyof Theme, 'isDark'>;

export const lightTheme: Theme = {
  isDark: false,
  background: '#FFFFFF',
  card: '#F7F7F7',
  raised: '#ECECEC',
  border: '#E2E2E2',
  outline: '#858585',
  scrim: 'rgba(0, 0, 0, 0.45)',
  text: '#1A1A1A',
  secondary: '#4F4F4F',
  faint: '#6A6A6A',
  accent: '#00746A',
  accentDeep: '#17B8AE',
  track: '#D9F5F0',
  button: '#1FE3C4',
  onButton: '#04221E',
  gold: '#8A5A00',
  danger: '#B3261E',
  flameTip: '#F59300',
  flameBase: '#D93418',
  streak: '#FF9A2E',
  onStreak: '#2A1200',
  ember: '#FFE3C7',
  onEmber: '#8A3F00',
};

/** Artwork keeps its colours in both themes. */
export const artColors = {};

/** One family per weight, since Android cannot pick a weight within a bundled family. */
export const fonts = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

export const radius = { card: 18, pill: 14, round: 999 };

export const space = { gutter: 18, gap: 12, tight: 10, inset: 16 };

export const size = { target: 48, control: 56, column: 480 };
