import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { Swipeable } from '../motion/Swipeable';
import type { ScreenAction } from '../screen/FloatingButton.tsx';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';

const ACTION_WIDTH = 80;

interface SwipeableRowProps {
  action: ScreenAction;
  children: ReactNode;
}

/** Reveals `action` on a swipe to the left. */
export function SwipeableRow({
  action: { label, icon: Icon, onPress },
  children,
}: SwipeableRowProps): ReactNode {
  const theme = useTheme();
  return (
    <Swipeable
      actionWidth={ACTION_WIDTH + spacing.sm}
      renderAction={(closeRow) => (
        <Touchable
          style={[styles.action, { backgroundColor: theme.tints.accent }]}
          onPress={() => {
            closeRow();
            onPress();
          }}>
          <Icon size={20} color={theme.text.accent} />
          <Text variant="small" color="accent" align="center">
            {label}
          </Text>
        </Touchable>
      )}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
  },
});
