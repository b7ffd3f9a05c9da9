import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { Touchable } from '../Touchable.tsx';

/** The bottom padding that lets the last row scroll clear of the button. */
export const FLOATING_BUTTON_INSET = 88;

export interface ScreenAction {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}

export function FloatingButton({
  label,
  icon: Icon,
  onPress,
}: ScreenAction): ReactNode {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      hoverStyle={styles.hover}
      style={[
        styles.button,
        { backgroundColor: theme.fills.accent, boxShadow: theme.accentGlow },
      ]}>
      <Icon size={24} color={theme.text.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: radii.full,
  },
  hover: { opacity: 0.9 },
});
