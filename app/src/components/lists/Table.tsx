import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/tokens.ts';
import { Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';

export interface TableColumn<Item> {
  title: string;
  /** A fixed width. Without it, the column shares the remaining width by `flex`. */
  width?: number;
  flex?: number;
  isNumeric?: boolean;
  /** Names the row, so its text is bold and never truncated. */
  isPrimary?: boolean;
  /** A string becomes at most two lines of text. Not interactive; see `renderAction`. */
  renderCell: (item: Item) => ReactNode;
}

export interface TableDefinition<Item> {
  columns: TableColumn<Item>[];
  onRowPress?: (item: Item) => void;
  isRowSelected?: (item: Item) => boolean;
  /** A control at the start of a row. */
  renderCheckbox?: (item: Item) => ReactNode;
  /** Controls at the end of a row, in a column of `actionWidth`. */
  renderAction?: (item: Item) => ReactNode;
  actionWidth?: number;
}

function getCellStyle<Item>({
  width,
  flex = 1,
  isNumeric,
}: TableColumn<Item>): ViewStyle {
  return {
    ...(width === undefined ? { flex } : { width }),
    justifyContent: isNumeric ? 'flex-end' : 'flex-start',
  };
}

export function TableHeader<Item>({
  table,
}: {
  table: TableDefinition<Item>;
}): ReactNode {
  return (
    <Row
      gap="lg"
      style={[
        styles.header,
        table.renderCheckbox && styles.headerAfterCheckbox,
        { marginRight: table.actionWidth },
      ]}>
      {table.columns.map((column) => (
        <Row key={column.title} style={getCellStyle(column)}>
          <Text variant="overline" color="secondary" numberOfLines={1}>
            {column.title}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function TableRow<Item>({
  table,
  item,
}: {
  table: TableDefinition<Item>;
  item: Item;
}): ReactNode {
  const theme = useTheme();
  const { columns, onRowPress, isRowSelected, renderAction, actionWidth } =
    table;
  const borderColor = isRowSelected?.(item) ? theme.fills.accent : theme.border;
  const cellsStyle = [
    styles.cells,
    table.renderCheckbox && styles.cellsAfterCheckbox,
  ];
  const cells = columns.map((column) => {
    const content = column.renderCell(item);
    return (
      <Row key={column.title} style={getCellStyle(column)}>
        {typeof content === 'string' ? (
          <Text
            variant={column.isPrimary ? 'cellStrong' : 'cell'}
            numberOfLines={column.isPrimary ? undefined : 2}>
            {content}
          </Text>
        ) : (
          content
        )}
      </Row>
    );
  });
  return (
    <Row style={[styles.row, { backgroundColor: theme.card, borderColor }]}>
      {table.renderCheckbox && (
        <Row style={styles.checkbox}>{table.renderCheckbox(item)}</Row>
      )}
      {onRowPress ? (
        <Touchable style={cellsStyle} onPress={() => onRowPress(item)}>
          {cells}
        </Touchable>
      ) : (
        <Row gap="lg" style={cellsStyle}>
          {cells}
        </Row>
      )}
      {renderAction && (
        <Row justify="flex-end" style={{ width: actionWidth }}>
          {renderAction(item)}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg + 1 },
  row: { gap: 0, borderWidth: 1, borderRadius: radii.sm },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 44,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sm,
  },
  checkbox: { width: MIN_TOUCH_SIZE },
  headerAfterCheckbox: { paddingLeft: MIN_TOUCH_SIZE + spacing.xs + 1 },
  cellsAfterCheckbox: { paddingLeft: spacing.xs },
});
