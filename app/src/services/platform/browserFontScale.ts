/** A phone applies its text size by itself. */
export const browserFontScale: number = 1;
