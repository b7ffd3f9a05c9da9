import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { spacing } from '../../constants/tokens.ts';

interface CaptionedCellProps {
  title: string;
  caption: string | null;
  /** Wraps `title` and `caption` instead of truncating them. */
  showsFullText?: boolean;
  /** Names the row, so `title` is bold. */
  isPrimary?: boolean;
}

/** A table cell of two lines. */
export function CaptionedCell({
  title,
  caption,
  isPrimary,
  showsFullText = isPrimary,
}: CaptionedCellProps): ReactNode {
  const maxLineCount = showsFullText ? undefined : 2;
  return (
    <Column grows style={styles.cell}>
      <Text
        variant={isPrimary ? 'cellStrong' : 'cell'}
        numberOfLines={maxLineCount}>
        {title}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="secondary" numberOfLines={maxLineCount}>
          {caption}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { paddingVertical: spacing.xs },
});
