import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { animations } from '../../constants/tokens.ts';
import type { AnimatedViewProps } from './types.ts';

export function AnimatedView({
  animation,
  style,
  ...props
}: AnimatedViewProps): ReactNode {
  const { keyframes, timing } = animations[animation];
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        style,
        !isMotionReduced && { animationName: keyframes, ...timing },
      ]}
      {...props}
    />
  );
}
