/** Every colour, font and measure of the app. docs/look.md says how they are used. */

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
  onMedal: '#241405',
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
  onMedal: '#241405',
};

/** Artwork keeps its colours in both themes. */
export const artColors = {
  leaf: '#17B8AE',
  shine: '#FFFFFF',
  gold: '#FFB920',
  /** Text on a landscape, and the tomato's legs. */
  onLandscape: '#FFFFFF',
  trail: '#1FF0CF',
  flag: '#FFC94A',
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
  /** Each medal's metal, from its lit side to its shade. */
  metals: {
    bronze: ['#F2B78F', '#B86E3C'],
    silver: ['#F1F4F7', '#97A3B0'],
    gold: ['#FFE488', '#E3A012'],
  },
  /** Each layer of a flame, from its top to its bottom. */
  fire: {
    spark: ['#FFC233', '#FF8519'],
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

/**
 * Each route's palette. `sky` is its top, its middle, its horizon and the sun; `land` runs from far
 * to near. White text must keep 4.5:1 on the first two of the sky and on the nearest land.
 */
export const landscapeColors = {
  goldenGate: {
    sky: ['#14224A', '#4B4A7E', '#FFB787', '#FFEBC2'],
    land: ['#B08BA6', '#5E5688', '#2F6194', '#0E2443'],
    details: ['#F2482E', '#FFD9C2'],
  },
  centralPark: {
    sky: ['#12304F', '#2F5F86', '#F5DDA6', '#FFF6D6'],
    land: ['#9DB2BF', '#56738F', '#3E8E58', '#123D2A'],
    details: ['#F08A32', '#66B35E'],
  },
  tongariro: {
    sky: ['#2A1230', '#73304A', '#FF9660', '#FFDDA6'],
    land: ['#C9695C', '#7E3A44', '#512639', '#231022'],
    details: ['#35E0C0', '#E5482F'],
  },
  incaTrail: {
    sky: ['#07262E', '#1F5C58', '#A5E6BC', '#FAF5C8'],
    land: ['#66BB9C', '#23836F', '#17655A', '#08302D'],
    details: ['#C9E6BC', '#7DBE8E'],
  },
  laugavegur: {
    sky: ['#1A2A47', '#44587F', '#D5E3EA', '#FFFFFF'],
    land: ['#E0B88F', '#C9773A', '#6F8F3F', '#222A24'],
    details: ['#D13B2E', '#A9DDF0'],
  },
  hadriansWall: {
    sky: ['#232F40', '#4D5B68', '#EDE3B0', '#FFFBE0'],
    land: ['#A9BA9A', '#6E9668', '#4A8046', '#1A3620'],
    details: ['#DDD8C3', '#FFFFFF'],
  },
  montBlanc: {
    sky: ['#0B2052', '#27509B', '#B5D8FA', '#FFFFFF'],
    land: ['#93B4E6', '#4F76BD', '#2A4F8E', '#0D2045'],
    details: ['#F4F9FF', '#FFC94A'],
  },
  kungsleden: {
    sky: ['#040821', '#0B2247', '#2A8A96', '#E6F3FF'],
    land: ['#356A99', '#1F3F75', '#152C56', '#08122E'],
    details: ['#3DF5A8', '#FFB43D'],
  },
  camino: {
    sky: ['#371A3D', '#7D4248', '#FFBE66', '#FFF1BD'],
    land: ['#EDA05C', '#D67F42', '#B06F28', '#482812'],
    details: ['#6B3122', '#F2C14E'],
  },
  shikoku: {
    sky: ['#281650', '#63407F', '#FFC2CE', '#FFF3F0'],
    land: ['#CB9CC9', '#9168AD', '#5C4488', '#221745'],
    details: ['#F0432E', '#FFC7DE'],
  },
  teAraroa: {
    sky: ['#05304F', '#0F5F82', '#B0F5EB', '#FFFBDD'],
    land: ['#6FC2CC', '#2F8F7A', '#17A2B0', '#073844'],
    details: ['#FFFFFF', '#E5482F'],
  },
  pacificCrest: {
    sky: ['#171340', '#4F3277', '#FF9F7A', '#FFE6AD'],
    land: ['#D9839A', '#A1508A', '#4F2F68', '#181230'],
    details: ['#FFEFF2', '#A8492F'],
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
