import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CountBadge } from '../components/CountBadge.tsx';
import { Text } from '../components/Text.tsx';
import { Touchable } from '../components/Touchable.tsx';
import { useTheme } from '../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../constants/tokens.ts';
import { useUnreadNotificationCount } from '../services/notificationService.ts';
import { SECTION_ICONS, useOpenSection, useSections } from './sections.ts';
import type { SectionName } from './types.ts';

interface SectionButtonProps {
  name: SectionName;
  isActive: boolean;
  placement: 'tabBar' | 'rail';
}

export function SectionButton({
  name,
  isActive,
  placement,
}: SectionButtonProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const openSection = useOpenSection();
  const unreadCount = useUnreadNotificationCount();
  const { overflow } = useSections();
  const badgeSection = overflow.includes('Notifications')
    ? 'More'
    : 'Notifications';
  const hasBadge = name === badgeSection && unreadCount > 0;
  const Icon = SECTION_ICONS[name];
  const color = isActive ? 'accent' : 'secondary';
  const label = t(`sections.${name}`);
  const activeStyle = isActive &&
    placement === 'rail' && { backgroundColor: theme.tints.accent };
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={
        hasBadge ? t('notifications.tabLabel', { label, unreadCount }) : label
      }
      haptic="selection"
      onPress={() => openSection(name)}
      style={[styles.button, styles[placement], activeStyle]}
      hoverStyle={activeStyle || undefined}>
      <Icon
        size={24}
        color={theme.text[color]}
        strokeWidth={isActive ? 2 : 1.75}
      />
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      {hasBadge && <CountBadge count={unreadCount} style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    outlineOffset: -2,
  },
  tabBar: { flex: 1 },
  rail: { paddingHorizontal: 2 },
  badge: { top: 2, left: '50%', marginLeft: spacing.xs },
});
