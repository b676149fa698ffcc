export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24};
export const RADIUS = {chip: 6, card: 12, sheet: 20, round: 999};
export const HEADER_HEIGHT = 56;
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET = 44;
export const ANIMATION_DURATION_MS = 200;

export const MAX_FONT_SCALE = 2;
/** Caps the text size of bars and stamps, which cannot grow or scroll. */
export const COMPACT_FONT_SCALE = 1.3;

// Each name is both the file name, which Android uses, and the PostScript name, which iOS uses.
export const FONTS = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const TEXT_VARIANTS = {
  largeTitle: {fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30},
  title: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 27},
  heading: {fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23},
  rowTitle: {fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22},
  input: {fontFamily: FONTS.regular, fontSize: 16},
  body: {fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21},
  secondary: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  label: {fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
  captionStrong: {fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16},
};
