import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { spacing } from '../../constants/tokens.ts';

interface CaptionedCellProps {
  title: string;
  caption: string | null;
}

/** A table cell of two lines. */
export function CaptionedCell({
  title,
  caption,
}: CaptionedCellProps): ReactNode {
  return (
    <Column grows style={styles.cell}>
      <Text numberOfLines={1}>{title}</Text>
      {Boolean(caption) && (
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {caption}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: spacing.xs },
});
