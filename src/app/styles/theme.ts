import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FFFFFF',
  /** Fields, chips, tonal buttons and banners. */
  field: '#F4F4F5',
  /** The page behind cards and grouped lists. */
  groupedBackground: '#F4F4F5',
  /** A card on `groupedBackground`. */
  card: '#FFFFFF',
  text: '#17171A',
  secondaryText: '#6E6E75',
  disabledText: '#B4B4BA',
  /** Dividers and the grid's hour lines. */
  divider: '#E8E8EB',
  halfHourLine: '#F5F5F6',
  accent: '#00817B',
  onAccent: '#FFFFFF',
  /** Accent for text on `field`, where `accent` has a contrast below 4.5:1 in the light scheme. */
  accentOnField: '#007671',
  /** Today's column and selected rows. */
  accentTint: '#F2F9F8',
  /** Accent for content on a surface whose color is `text`, such as a snackbar. */
  inverseAccent: '#3CCFC5',
  /** The time in which all compared timetables are free. */
  freeTime: '#C4ECE6',
  danger: '#C9303F',
  dangerTint: '#FDF1F2',
  /** The sheet handle, and the track of a switch that is off. */
  control: '#C7C7CC',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  /** The gradient behind a widget's preview. */
  wallpaperTop: '#D1EAE4',
  wallpaperBottom: '#DEDFF5',
  lockScreenCard: '#3F3F46',
  onLockScreenCard: '#FFFFFF',
};

export type ColorToken = keyof typeof lightColors;

const darkColors: Record<ColorToken, string> = {
  background: '#1E1E20',
  field: '#2B2B2E',
  groupedBackground: '#2B2B2E',
  card: '#1E1E20',
  text: '#F5F5F6',
  secondaryText: '#A8A8AE',
  disabledText: '#636368',
  divider: '#36363A',
  halfHourLine: '#28282B',
  accent: '#3CCFC5',
  onAccent: '#17171A',
  accentOnField: '#3CCFC5',
  accentTint: '#202B2C',
  inverseAccent: '#007671',
  freeTime: '#24514E',
  danger: '#FF8A8A',
  dangerTint: '#38272A',
  control: '#55555A',
  switchThumb: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  wallpaperTop: '#24504E',
  wallpaperBottom: '#3A3A66',
  lockScreenCard: '#1E1E20',
  onLockScreenCard: '#FFFFFF',
};

export type Theme = { colorScheme: ColorScheme; colors: Record<ColorToken, string> };

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

/** For the printed page and the image. A printer loses the screen's faint lines, so these are stronger. */
export const pageThemes: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: {
      ...lightColors,
      secondaryText: '#48484E',
      divider: '#C7C7CC',
      halfHourLine: '#E8E8EB',
      control: '#8E8E93',
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: {
      ...darkColors,
      secondaryText: '#C7C7CC',
      divider: '#48484E',
      halfHourLine: '#2F2F33',
      control: '#7C7C82',
    },
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screenMargin: 20, xl: 24, xxl: 32 };

export const radii = { block: 6, field: 10, button: 14, card: 20, pill: 999 };

/** `field` is the visible height of a chip or a stepper, inside its touch target. */
export const sizes = { touchTarget: 44, field: 36, row: 52, appBar: 56, maxContentWidth: 560 };

export const opacities = { pressed: 0.6, disabled: 0.35 };

export const ANIMATION_DURATION_MS = 220;
/** For feedback under the finger: lift, drop and snap. */
export const SHORT_ANIMATION_DURATION_MS = 150;

export const MAX_FONT_SCALE = 2;
/** A long word in the `title` variant still fits on the narrowest phone. */
export const MAX_TITLE_FONT_SCALE = 1.5;
/** For bars and other rows that can neither wrap nor scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;

// Each weight is a family of its own. Adding `fontWeight` makes Android fall back to the system font.
export const fontFamilies = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
