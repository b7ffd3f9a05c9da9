import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../constants/theme.ts';
import { contentWidths, radii, spacing } from '../constants/tokens.ts';
import { useIsDesktop } from '../utils/useLayout.ts';
import { Dialog, type DialogProps } from './Dialog.tsx';
import { IsInSheetContext } from './fields/BaseTextInput.tsx';
import { Column } from './Layout.tsx';
import { SheetPanel } from './motion/SheetPanel';
import { Overlay } from './overlay/Overlay.tsx';
import { OverlayHeader } from './overlay/OverlayHeader.tsx';

/** A bottom sheet on a phone and a dialog on a desktop. It is open while it is mounted. */
export function Sheet({
  maxWidth = 480,
  children,
  ...header
}: DialogProps & { onDismiss: () => void }): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  if (useIsDesktop()) {
    return (
      <Dialog maxWidth={maxWidth} {...header}>
        {children}
      </Dialog>
    );
  }
  return (
    <Overlay label={header.title} onDismiss={header.onDismiss}>
      <SheetPanel
        onClose={header.onDismiss}
        topInset={insets.top + spacing.xl}
        handleComponent={SheetHandle}
        style={[
          styles.sheet,
          {
            // On a phone, the side borders lie outside the screen.
            marginHorizontal: Math.max(-1, (width - contentWidths.form) / 2),
            backgroundColor: theme.canvas,
            borderColor: theme.borderStrong,
          },
        ]}>
        <Column
          gap="md"
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}>
          <OverlayHeader {...header} />
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </SheetPanel>
    </Overlay>
  );
}

function SheetHandle(): ReactNode {
  const theme = useTheme();
  return (
    <Column style={[styles.handle, { backgroundColor: theme.borderStrong }]} />
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
  },
  content: { paddingHorizontal: spacing.lg },
});
