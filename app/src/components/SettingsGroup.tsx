import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../constants/theme.ts';
import { spacing } from '../constants/tokens.ts';
import { useIsNarrow } from '../utils/useLayout.ts';
import { useCardStyle } from './Card.tsx';
import { IconTile } from './IconTile.tsx';
import { Column, Row } from './Layout.tsx';
import { SectionTitle } from './Section.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

/** A rounded group of SettingsRow with dividers. */
export function SettingsGroup({
  title,
  children,
}: SettingsGroupProps): ReactNode {
  const theme = useTheme();
  const cardStyle = useCardStyle();
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle title={title} />}
      <View style={[cardStyle, styles.group]}>
        {Children.map(
          children,
          (child) =>
            child && (
              <View style={[styles.item, { borderColor: theme.border }]}>
                {child}
              </View>
            ),
        )}
      </View>
    </Column>
  );
}

interface SettingsRowProps {
  label: string;
  caption?: string;
  icon?: LucideIcon;
  value?: string;
  isDestructive?: boolean;
  onPress?: () => void;
  /** A control at the end of a row that isn't pressable itself. */
  children?: ReactNode;
}

export function SettingsRow({
  label,
  caption,
  icon,
  value,
  isDestructive,
  onPress,
  children,
}: SettingsRowProps): ReactNode {
  const theme = useTheme();
  const isNarrow = useIsNarrow();
  const content = (
    <Row gap="md" wraps={isNarrow} style={styles.row}>
      {icon && !isNarrow && (
        <IconTile
          icon={icon}
          size={32}
          tone={isDestructive ? 'error' : 'accent'}
        />
      )}
      <Column grows style={isNarrow && styles.narrowTexts}>
        <Text color={isDestructive ? 'error' : 'primary'}>{label}</Text>
        {Boolean(caption) && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
        {Boolean(value) && isNarrow && <Text color="secondary">{value}</Text>}
      </Column>
      {Boolean(value) && !isNarrow && (
        <Text color="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {children}
      {onPress && !isDestructive && (
        <ChevronRight size={18} color={theme.text.muted} />
      )}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.pressable}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden' },
  // The group clips the first item's divider.
  item: { marginTop: -1, borderTopWidth: 1 },
  pressable: { outlineOffset: -3 },
  row: {
    minHeight: 57,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  narrowTexts: { minWidth: '70%' },
  value: { maxWidth: '45%' },
});
