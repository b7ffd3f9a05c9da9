import { describe, expect, test } from 'vitest';
import { darkTheme, lightTheme } from './colors.ts';

const parseChannels = (hex) =>
  [...Buffer.from(hex.slice(1), 'hex')].map((byte) => byte / 255);

/** WCAG 2's relative luminance of `color`, under a translucent `tint`. */
function computeLuminance(color, tint = '#00000000') {
  const tintChannels = parseChannels(tint);
  const [red, green, blue] = parseChannels(color)
    .map((base, index) => base + (tintChannels[index] - base) * tintChannels[3])
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, surface, tint) {
  const ratio =
    (computeLuminance(textColor) + 0.05) /
    (computeLuminance(surface, tint) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['dark', darkTheme],
  ['light', lightTheme],
])('the %s theme', (_name, theme) => {
  test.each(['primary', 'secondary', 'muted', ...Object.keys(theme.tints)])(
    'gives %s text a contrast of 4.5 on every surface, also under its tint',
    (name) => {
      for (const surface of [
        'canvas',
        'groupedCanvas',
        'card',
        'field',
        'hover',
      ])
        expect(
          computeContrast(theme.text[name], theme[surface], theme.tints[name]),
          surface,
        ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
