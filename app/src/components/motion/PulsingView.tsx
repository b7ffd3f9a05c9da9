import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { pulse } from '../../constants/tokens.ts';

const ANIMATION = { animationName: pulse.keyframes, ...pulse.timing };

export function PulsingView({ style, ...props }: ViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[style, !isMotionReduced && ANIMATION]} {...props} />
  );
}
