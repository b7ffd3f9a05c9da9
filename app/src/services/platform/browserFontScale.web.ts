const DEFAULT_FONT_SIZE = 16;

/** The browser's font size setting, which react-native-web ignores. */
export const browserFontScale: number = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
    DEFAULT_FONT_SIZE,
);
