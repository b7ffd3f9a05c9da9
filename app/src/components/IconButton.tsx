import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type TextColor } from '../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii } from '../constants/tokens.ts';
import { setTooltip } from '../services/platform/setTooltip';
import { Touchable, type TouchableProps } from './Touchable.tsx';

export interface IconButtonProps extends Omit<
  TouchableProps,
  'children' | 'style'
> {
  icon: LucideIcon;
  /** The accessible name, and the tooltip on a desktop. */
  label: string;
  /** Makes it a toggle, cyan while true. */
  isActive?: boolean;
  /** Without the tile behind the icon. */
  isPlain?: boolean;
  color?: TextColor;
}

export function IconButton({
  icon: Icon,
  label,
  isActive,
  isPlain,
  color = 'primary',
  ...props
}: IconButtonProps): ReactNode {
  const theme = useTheme();
  const tileStyle = isActive
    ? { backgroundColor: theme.tints.accent, borderColor: theme.fills.accent }
    : { backgroundColor: theme.card, borderColor: theme.border };
  return (
    <Touchable
      aria-label={label}
      aria-pressed={isActive}
      accessibilityState={{ selected: isActive }}
      style={[styles.centered, styles.target]}
      {...props}>
      <View
        ref={(view) => setTooltip(view, label)}
        style={[
          styles.centered,
          styles.tile,
          (!isPlain || isActive) && [styles.bordered, tileStyle],
        ]}>
        <Icon size={20} color={theme.text[isActive ? 'accent' : color]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.md,
  },
  tile: { width: 38, height: 38, borderRadius: radii.control },
  bordered: { borderWidth: 1 },
});
