import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout.tsx';
import { spacing } from '../../constants/tokens.ts';

/** Stays below the panel's scrolling content, and above the keyboard. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" style={styles.bar}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
