/** Every colour, font and measure of the app. LOOK.md says how they are used. */

export const darkTheme = {
  isDark: true,
  background: '#000000',
  card: '#121212',
  raised: '#1F2123',
  border: '#262728',
  outline: '#77797C',
  scrim: 'rgba(0, 0, 0, 0.78)',
  text: '#FFFFFF',
  secondary: '#AAAAAA',
  faint: '#868686',
  accent: '#1FF0CF',
  accentDeep: '#17B8AE',
  track: '#0C2B28',
  button: '#1FF0CF',
  onButton: '#04221E',
  break: '#8FB8FF',
  breakFill: '#8FB8FF',
  onBreak: '#0A1730',
  breakTrack: '#1E2B4A',
  breakGlow: '#16264D',
  gold: '#FFC94A',
  goldFill: '#FFC94A',
  danger: '#FF8A7A',
  flameTip: '#FFB02E',
  flameBase: '#FF4A2F',
  streak: '#FF9A2E',
  onStreak: '#2A1200',
  ember: '#4A2812',
  onEmber: '#FFC47F',
  warmGlow: '#451C06',
  coolGlow: '#0B3B37',
  medal: '#FFC94A',
  medalRim: '#D9931B',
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
  break: '#2152B3',
  breakFill: '#7AA8FA',
  onBreak: '#0A1730',
  breakTrack: '#D3E1FC',
  breakGlow: '#D3E1FC',
  gold: '#8A5A00',
  goldFill: '#F5B52E',
  danger: '#B3261E',
  flameTip: '#F59300',
  flameBase: '#D93418',
  streak: '#FF9A2E',
  onStreak: '#2A1200',
  ember: '#FFE3C7',
  onEmber: '#8A3F00',
  warmGlow: '#FFE6CC',
  coolGlow: '#D9F5F0',
  medal: '#FFC94A',
  medalRim: '#D9931B',
};

/** Artwork keeps its colours in both themes. */
export const artColors = {
  leaf: '#17B8AE',
  shine: '#FFFFFF',
  gold: '#FFB920',
  /** The skin at each level, from its lit side to its shade, and the ink of its number. */
  ripening: [
    { light: '#A8DE7A', shade: '#62A843', ink: '#16280A' },
    { light: '#B8DF68', shade: '#78AB34', ink: '#1D2808' },
    { light: '#D2E05C', shade: '#97AD2D', ink: '#262806' },
    { light: '#F0DA58', shade: '#C2A328', ink: '#2E2405' },
    { light: '#FFBE55', shade: '#E2882C', ink: '#331F05' },
    { light: '#FFA04D', shade: '#E66C26', ink: '#301504' },
    { light: '#FF8446', shade: '#E05122', ink: '#2A0E03' },
    { light: '#FF6E4A', shade: '#DE3C24', ink: '#210603' },
    { light: '#F04440', shade: '#BC1F24', ink: '#FFFFFF' },
    { light: '#E03C56', shade: '#9E1634', ink: '#FFFFFF' },
    { light: '#B8487E', shade: '#701E52', ink: '#FFFFFF' },
    { light: '#FFEE9E', shade: '#E8A317', ink: '#3A2604' },
  ],
  /** Each layer of a flame, from its top to its bottom. */
  fire: {
    spark: ['#FFC933', '#FF9419'],
    flame: ['#FFBA30', '#FF7022'],
    blaze: ['#FFB02E', '#FF4A2F'],
    bonfire: ['#FF6A2B', '#E0183D'],
    bonfireHeart: ['#FFBA30', '#FF7A26'],
    beacon: ['#B06BFF', '#3D4DF5'],
    beaconHeart: ['#5CE1FF', '#2AA5FF'],
    beaconCore: ['#B8F6FF', '#FFFFFF'],
    core: ['#FFC94A', '#FFF3C4'],
    nearLog: ['#B9733F', '#86492A'],
    farLog: ['#8F5230', '#6B3820'],
    bowl: ['#FFD966', '#E0921A'],
    bowlRim: ['#FFE591', '#F5B52E'],
  },
} as const;

/** One family per weight, since Android cannot pick a weight within a bundled family. */
export const fonts = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

export const radius = { card: 18, button: 16, pill: 14 };

export const space = { gutter: 18, gap: 12, tight: 10, inset: 16 };

export const size = { target: 48, control: 56, column: 480, listOverscan: 160 };
