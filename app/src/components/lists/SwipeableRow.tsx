import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { Column } from '../Layout.tsx';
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
  // The button exists only while it shows, so the keyboard and screen readers skip it.
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, row) => (
        <Column style={styles.slot}>
          {isRevealed && (
            <Touchable
              style={[styles.action, { backgroundColor: theme.tints.accent }]}
              onPress={() => {
                row.close();
                onPress();
              }}>
              <Icon size={20} color={theme.text.accent} />
              <Text variant="small" color="accent" align="center">
                {label}
              </Text>
            </Touchable>
          )}
        </Column>
      )}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  slot: { width: ACTION_WIDTH + spacing.sm, paddingLeft: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
  },
});
