import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/tokens.ts';
import { Button } from '../Button.tsx';
import { Column } from '../Layout.tsx';
import { RowResizeContext } from './MeasuredRow.tsx';
import type { StableRows } from './useStableRows.ts';

interface StableRowsAreaProps {
  stableRows: StableRows<unknown>;
  grows?: boolean;
  children: ReactNode;
}

/** Holds the rows' order while a pointer is active in it, and absorbs a press just after they moved. */
export function StableRowsArea({
  stableRows,
  grows,
  children,
}: StableRowsAreaProps): ReactNode {
  const { t } = useTranslation();
  const { holdOrder, releaseOrder, hasPendingOrder, blocksPresses } =
    stableRows;
  return (
    <Column
      grows={grows}
      onPointerMove={holdOrder}
      onTouchStart={holdOrder}
      onTouchMove={holdOrder}>
      <RowResizeContext value={stableRows.reportRowMovement}>
        {children}
      </RowResizeContext>
      {blocksPresses && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
      {hasPendingOrder && (
        <Button
          isCompact
          icon={RefreshCw}
          label={t('worklist.showUpdates')}
          style={styles.button}
          onPress={releaseOrder}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', bottom: spacing.xl, alignSelf: 'center' },
});
