import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { browserFontScale } from '../services/platform/browserFontScale';

export function applyBrowserFontScale(
  style: StyleProp<TextStyle>,
  maxScale?: number | null,
): StyleProp<TextStyle> {
  const scale = Math.min(browserFontScale, maxScale ?? Infinity);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    },
  ];
}
