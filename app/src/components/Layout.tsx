import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../constants/tokens.ts';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  grows?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  grows,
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
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
});
