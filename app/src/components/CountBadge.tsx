import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../constants/theme.ts';
import { radii, spacing } from '../constants/tokens.ts';
import { Text } from './Text.tsx';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** Its offsets in the parent. */
  style: ViewStyle;
}

/** Hidden from screen readers, so the name of its control must state `count`. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  const theme = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: theme.destructiveFill }, style]}>
      <Text
        variant="tab"
        color="onDestructive"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.count}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 18,
    paddingVertical: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
  count: { fontWeight: '600' },
});
