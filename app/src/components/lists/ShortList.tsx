import type { ReactNode } from 'react';
import { useIsDesktop } from '../../utils/useLayout.ts';
import { Column } from '../Layout.tsx';
import { MeasuredRow } from './MeasuredRow.tsx';
import { TableHeader, TableRow, type TableDefinition } from './Table.tsx';

interface ShortListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Replaces `renderRow` on a desktop. */
  table?: TableDefinition<Item>;
}

/** Renders every row, and scrolls with its screen. A long list needs PagedList. */
export function ShortList<Item>({
  items,
  getKey,
  renderRow,
  table,
}: ShortListProps<Item>): ReactNode {
  const activeTable = useIsDesktop() ? table : undefined;
  return (
    <Column gap={activeTable ? 'xs' : 'sm'}>
      {activeTable && <TableHeader table={activeTable} />}
      {items.map((item) => (
        <MeasuredRow key={getKey(item)}>
          {activeTable ? (
            <TableRow table={activeTable} item={item} />
          ) : (
            renderRow(item)
          )}
        </MeasuredRow>
      ))}
    </Column>
  );
}
