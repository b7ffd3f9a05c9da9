import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { animations } from '../../constants/tokens.ts';
import type { AnimatedViewProps } from './types.ts';

export function AnimatedView({
  animation,
  style,
  ...props
}: AnimatedViewProps): ReactNode {
  return <View style={[style, styles[animation]]} {...props} />;
}

// Keyframes work only in a style sheet, not in an inline style.
const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(animations).map(([name, { keyframes, timing }]) => [
      name,
      { animationKeyframes: keyframes, ...timing },
    ]),
  ),
);
