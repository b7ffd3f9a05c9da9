import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { spring } from '../../constants/tokens.ts';
import type { SheetPanelProps } from './types.ts';

// Past its resting position, a sheet would leave a gap below it.
const ANIMATION = { ...spring, overshootClamping: true };

export function SheetPanel({ children, ...props }: SheetPanelProps): ReactNode {
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      animationConfigs={ANIMATION}
      keyboardBlurBehavior="restore"
      backgroundComponent={null}
      {...props}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
