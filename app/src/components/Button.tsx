import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../constants/tokens.ts';
import { useIsNarrow } from '../utils/useLayout.ts';
import { Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'primary',
  tinted: 'accent',
  destructive: 'onDestructive',
  text: 'accent',
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** 44 high instead of 55. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isCompact,
  isBusy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const isNarrow = useIsNarrow();
  const color = LABEL_COLORS[variant];
  const borderRadius = isCompact ? radii.md : radii.lg;
  const surfaceStyle = {
    primary: {
      backgroundColor: theme.fills.accent,
      boxShadow: theme.accentGlow,
    },
    secondary: {
      backgroundColor: theme.card,
      borderColor: theme.borderStrong,
      borderWidth: 1,
    },
    tinted: { backgroundColor: theme.tints.accent },
    destructive: { backgroundColor: theme.destructiveFill },
    text: null,
  }[variant];
  const hoverStyle = {
    primary: styles.primaryHover,
    secondary: null,
    tinted: { boxShadow: theme.hoverOutline },
    destructive: { backgroundColor: theme.destructiveHover },
    text: null,
  }[variant];

  return (
    <Touchable
      actionKey={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isNarrow && styles.narrow,
        { borderRadius },
        surfaceStyle,
        style,
      ]}
      hoverStyle={hoverStyle}
      {...props}>
      {variant === 'primary' && (
        <LinearGradient
          colors={theme.accentGradient}
          start={[0, 0]}
          end={[1, 0]}
          style={[StyleSheet.absoluteFill, styles.gradient, { borderRadius }]}
        />
      )}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={theme.text[color]} />
      ) : (
        Icon && <Icon size={18} color={theme.text[color]} style={styles.icon} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={color}
        align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 55,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  narrow: { paddingHorizontal: spacing.md },
  icon: { flexShrink: 0 },
  gradient: { zIndex: -1 },
  primaryHover: { opacity: 0.9 },
});
