import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout.tsx';
import { useTheme } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';

interface ActionBarProps {
  /** Sets it apart from buttons and rows that scroll behind it. */
  hasDivider?: boolean;
  children: ReactNode;
}

/** Stays below the panel's scrolling content, and above the keyboard. */
export function ActionBar({ hasDivider, children }: ActionBarProps): ReactNode {
  const theme = useTheme();
  return (
    <Column
      gap="xs"
      style={[
        styles.bar,
        hasDivider && [styles.divider, { borderColor: theme.border }],
      ]}>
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
  divider: { paddingTop: spacing.md, borderTopWidth: 1 },
});
