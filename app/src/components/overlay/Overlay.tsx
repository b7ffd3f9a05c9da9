import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useTheme } from '../../constants/theme.ts';
import { dismissKeyboard } from '../../services/platform/keyboard';
import { FieldGroup } from '../fields/FieldGroup.tsx';
import { useOverlayFocus } from './useOverlayFocus';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Without it, the backdrop, Escape and the back button do nothing. */
  onDismiss?: () => void;
  children: ReactNode;
}

/**
 * A modal layer. It renders at the nearest Portal.Host and not in a native
 * window, so that the idle lock can cover it without unmounting it. Its
 * children therefore see the host's React contexts, not the screen's.
 */
export function Overlay(props: OverlayProps): ReactNode {
  // It would cover a sheet. A field in the portal mounts later, and can open it again.
  useLayoutEffect(() => dismissKeyboard(), []);
  return (
    <Portal>
      <OverlayLayer {...props} />
    </Portal>
  );
}

function OverlayLayer({ label, onDismiss, children }: OverlayProps): ReactNode {
  const theme = useTheme();
  const containerRef = useRef(null);
  useOverlayFocus(containerRef, onDismiss);
  return (
    <View
      ref={containerRef}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, styles.layer]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          { backgroundColor: theme.backdrop },
        ]}
      />
      <FieldGroup>{children}</FieldGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  backdrop: { cursor: 'auto' },
});
