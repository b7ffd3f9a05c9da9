import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../constants/theme.ts';
import { MIN_TOUCH_SIZE, spacing } from '../constants/tokens.ts';
import { Column } from './Layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface AppBannerProps {
  tone: 'error' | 'warning';
  icon: LucideIcon;
  title: string;
  caption?: string;
  onPress: () => void;
}

/** A strip above every screen, which can't be dismissed. */
export function AppBanner({
  tone,
  icon: Icon,
  title,
  caption,
  onPress,
}: AppBannerProps): ReactNode {
  const theme = useTheme();
  const backgroundColor =
    tone === 'error' ? theme.destructiveFill : theme.fills.warning;
  const color = tone === 'error' ? 'onDestructive' : 'onAccent';
  return (
    <SafeAreaView
      role="alert"
      edges={['top', 'left', 'right']}
      style={{ backgroundColor }}>
      <Touchable
        onPress={onPress}
        style={styles.banner}
        hoverStyle={{ boxShadow: theme.hoverOutline }}>
        <Icon size={20} color={theme.text[color]} />
        <Column grows>
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" color={color} numberOfLines={1}>
              {caption}
            </Text>
          )}
        </Column>
        <ChevronRight size={20} color={theme.text[color]} />
      </Touchable>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    outlineOffset: -2,
  },
});
