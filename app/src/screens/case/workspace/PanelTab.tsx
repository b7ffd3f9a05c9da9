import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/tokens.ts';

interface PanelTabProps {
  icon: LucideIcon;
  label: string;
  count?: number;
  isActive: boolean;
  onPress: () => void;
}

export function PanelTab({
  icon: Icon,
  label,
  count,
  isActive,
  onPress,
}: PanelTabProps): ReactNode {
  const theme = useTheme();
  const color = isActive ? 'accent' : 'secondary';
  const activeStyle = isActive
    ? { backgroundColor: theme.tints.accent }
    : undefined;
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={count ? `${label} (${count})` : label}
      haptic="selection"
      onPress={onPress}
      style={[styles.tab, activeStyle]}
      hoverStyle={activeStyle}>
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
      <Row gap="xs">
        <Icon size={18} color={theme.text[color]} />
        {Boolean(count) && (
          <Text variant="label" color="accent">
            {count}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    // The label is read before the count, but drawn below it.
    flexDirection: 'column-reverse',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 48,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});
