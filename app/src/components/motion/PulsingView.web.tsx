import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { pulse } from '../../constants/tokens.ts';

const ANIMATION = { animationKeyframes: pulse.keyframes, ...pulse.timing };

export function PulsingView({ style, ...props }: ViewProps): ReactNode {
  return <View style={[style, styles.animation]} {...props} />;
}

const styles = StyleSheet.create({ animation: ANIMATION });
