import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsDesktop } from '../../utils/useLayout.ts';
import { Column } from '../Layout.tsx';
import { CardSkeletons, Skeleton, SkeletonBlock } from '../states/Skeleton.tsx';
import { TableRow, type TableDefinition } from './Table.tsx';

interface ListSkeletonProps<Item> {
  count?: number;
  /** Of a row on a phone. */
  minHeight?: number;
  table?: TableDefinition<Item>;
}

/** Placeholders in the table's columns on a desktop, and cards elsewhere. */
export function ListSkeleton<Item>({
  count = 6,
  minHeight,
  table,
}: ListSkeletonProps<Item>): ReactNode {
  if (!useIsDesktop() || !table)
    return <CardSkeletons count={count} minHeight={minHeight} />;
  const placeholderTable: TableDefinition<null> = {
    columns: table.columns.map((column) => ({
      ...column,
      renderCell: () => <SkeletonBlock width="70%" />,
    })),
    renderCheckbox: table.renderCheckbox && (() => null),
    renderAction: () => null,
    actionWidth: table.actionWidth,
  };
  return (
    <Skeleton>
      <Column gap="xs">
        <Column style={styles.header} />
        {Array.from({ length: count }, (_, index) => (
          <TableRow key={index} table={placeholderTable} item={null} />
        ))}
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  // In place of TableHeader, whose text would lose its contrast as it pulses.
  header: { height: 28 },
});
