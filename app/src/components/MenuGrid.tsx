import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/tokens.ts';
import { useIsTablet, useIsWorkspace } from '../utils/useLayout.ts';
import { Column, Row } from './Layout.tsx';
import { ListRow, type ListRowProps } from './ListRow.tsx';

/** Rows that open other screens, in more columns as the window widens. */
export function MenuGrid({ items }: { items: ListRowProps[] }): ReactNode {
  const narrowColumnCount = useIsTablet() ? 2 : 1;
  const columnCount = useIsWorkspace() ? 3 : narrowColumnCount;
  return (
    <Row wraps gap={undefined} align="stretch" style={styles.grid}>
      {items.map((item) => (
        <Column
          key={item.title}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <ListRow style={styles.row} {...item} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { padding: spacing.xs },
  row: { flexGrow: 1 },
});
