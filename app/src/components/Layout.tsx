import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../constants/tokens.ts';
import { getFontScale } from '../utils/useLayout.ts';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  grows?: boolean;
  /** The width that it needs in a wrapping row, at the default text size. */
  basis?: number;
}

export function Column({
  gap,
  align,
  justify,
  grows,
  basis,
  style,
  ...props
}: LayoutProps): ReactNode {
  return (
    <View
      style={[
        {
          gap: gap && spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        grows && styles.grows,
        basis !== undefined && [
          styles.flexible,
          { flexBasis: basis * getFontScale() },
        ],
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  wraps,
  style,
  ...props
}: LayoutProps & { wraps?: boolean }): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.row, wraps && styles.wraps, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grows: { flex: 1 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
});
