import type { CSSProperties, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SheetPanelProps } from './types.ts';
import { useDrag } from './useDrag.web.ts';

const CLOSING_DISTANCE = 64;

const OPENING_ANIMATION = {
  animationKeyframes: { from: { transform: 'translateY(100%)' } },
  // Samples of the `spring` token, until it would overshoot.
  animationDuration: '155ms',
  animationTimingFunction: 'linear(0, 0.08, 0.28, 0.5, 0.72, 0.89, 1)',
};

/** Larger than the handle, and clear of the header's close button. */
const GRIP_STYLE: CSSProperties = {
  position: 'absolute',
  insetInline: 64,
  top: -12,
  height: 44,
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
};

export function SheetPanel({
  onClose,
  topInset,
  handleComponent: Handle,
  style,
  children,
}: SheetPanelProps): ReactNode {
  const drag = useDrag('clientY', (distance) => {
    if (distance > CLOSING_DISTANCE) onClose();
  });
  const translateY = Math.max(0, drag.distance ?? 0);
  return (
    <View style={[styles.layer, { paddingTop: topInset }]}>
      <View
        style={[
          styles.panel,
          style,
          drag.distance === null && styles.settling,
          { transform: [{ translateY }] },
        ]}>
        <Handle />
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        <div data-testid="sheet-grip" style={GRIP_STYLE} {...drag.handlers} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, ...OPENING_ANIMATION },
  settling: { transitionProperty: 'transform', transitionDuration: '200ms' },
});
