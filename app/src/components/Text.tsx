import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme, type TextColor } from '../constants/theme.ts';
import { typography } from '../constants/tokens.ts';
import { applyBrowserFontScale } from './applyBrowserFontScale.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      style={applyBrowserFontScale(
        [
          typography[variant],
          {
            color: theme.text[color],
            textAlign: align ?? 'left',
            flexShrink: 1,
          },
          style,
        ],
        props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier,
      )}
      {...props}
    />
  );
}
