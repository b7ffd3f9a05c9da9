import { useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SwipeableProps } from './types.ts';
import { useDrag } from './useDrag.web.ts';

const ROW_STYLE: CSSProperties = {
  position: 'relative',
  touchAction: 'pan-y pinch-zoom',
};
const COVER_STYLE: CSSProperties = { position: 'absolute', inset: 0 };

export function Swipeable({
  actionWidth,
  renderAction,
  children,
}: SwipeableProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const computeRevealedWidth = (distance: number): number =>
    Math.min(actionWidth, Math.max(0, (isOpen ? actionWidth : 0) - distance));
  const drag = useDrag('clientX', (distance) =>
    setIsOpen(computeRevealedWidth(distance) > actionWidth / 2),
  );
  const revealedWidth = computeRevealedWidth(drag.distance ?? 0);
  const closeRow = (): void => setIsOpen(false);
  return (
    <div style={ROW_STYLE} {...drag.handlers}>
      {revealedWidth > 0 && (
        <View style={[styles.action, { width: actionWidth }]}>
          {renderAction(closeRow)}
        </View>
      )}
      <View
        style={[
          drag.distance === null && styles.settling,
          { transform: [{ translateX: -revealedWidth }] },
        ]}>
        {children}
        {isOpen && <div style={COVER_STYLE} onClick={closeRow} />}
      </View>
    </div>
  );
}

const styles = StyleSheet.create({
  action: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  settling: { transitionProperty: 'transform', transitionDuration: '200ms' },
});
