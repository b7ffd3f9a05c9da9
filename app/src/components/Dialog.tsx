import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../constants/theme.ts';
import { radii, spacing } from '../constants/tokens.ts';
import { useKeyboardHeight } from '../services/platform/keyboard';
import { AnimatedView } from './motion/AnimatedView';
import { Overlay } from './overlay/Overlay.tsx';
import {
  OverlayHeader,
  type OverlayHeaderProps,
} from './overlay/OverlayHeader.tsx';

export interface DialogProps extends OverlayHeaderProps {
  maxWidth?: number;
  borderRadius?: number;
  children: ReactNode;
}

/** A centred modal card. It is open while it is mounted. */
export function Dialog({
  maxWidth = 400,
  borderRadius = radii.xl,
  children,
  ...header
}: DialogProps): ReactNode {
  const theme = useTheme();
  const keyboardHeight = useKeyboardHeight();
  return (
    <Overlay label={header.title} onDismiss={header.onDismiss}>
      <AnimatedView
        animation="entrance"
        style={[styles.layer, { paddingBottom: keyboardHeight }]}>
        <SafeAreaView style={[styles.layer, styles.centered]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={[
              styles.card,
              {
                maxWidth,
                borderRadius,
                backgroundColor: theme.canvas,
                borderColor: theme.borderStrong,
              },
            ]}
            contentContainerStyle={styles.content}>
            <OverlayHeader {...header} />
            {children}
          </ScrollView>
        </SafeAreaView>
      </AnimatedView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  card: { flexGrow: 0, width: '100%', borderWidth: 1 },
  content: { gap: spacing.md, padding: 20, paddingTop: spacing.lg },
});
