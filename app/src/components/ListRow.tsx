import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type Tone } from '../constants/theme.ts';
import { radii, spacing } from '../constants/tokens.ts';
import { useIsNarrow } from '../utils/useLayout.ts';
import { useCardStyle } from './Card.tsx';
import { IconTile } from './IconTile.tsx';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';

export interface ListRowProps extends TouchableProps {
  title: string;
  caption?: string;
  /** Never truncates `title` or `caption`, for names that differ only at the end. */
  showsFullText?: boolean;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Not interactive. A pressable row with an icon defaults to a chevron. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area. */
  action?: ReactNode;
}

/** A rounded row with a title over a caption. `children` go below the caption. */
export function ListRow({
  title,
  caption,
  showsFullText,
  icon,
  iconTone,
  trailing,
  action,
  children,
  style,
  ...props
}: ListRowProps): ReactNode {
  const theme = useTheme();
  const cardStyle = useCardStyle();
  const isNarrow = useIsNarrow();
  const content = (
    <Row gap="md" wraps={isNarrow} style={styles.content}>
      {icon && !isNarrow && <IconTile icon={icon} tone={iconTone} />}
      <Column grows style={[styles.texts, isNarrow && styles.narrowMain]}>
        <Text variant="rowTitle" numberOfLines={showsFullText ? undefined : 3}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={showsFullText ? undefined : 3}>
            {caption}
          </Text>
        )}
        {children}
      </Column>
      {trailing ??
        (icon && props.onPress && (
          <ChevronRight size={20} color={theme.text.muted} />
        ))}
    </Row>
  );
  return (
    <Row
      wraps={isNarrow}
      justify="flex-end"
      style={[cardStyle, styles.row, style]}>
      {props.onPress ? (
        <Touchable
          style={[styles.main, isNarrow && styles.narrowMain]}
          {...props}>
          {content}
        </Touchable>
      ) : (
        <Column grows style={isNarrow && styles.narrowMain}>
          {content}
        </Column>
      )}
      {Boolean(action) && (
        <Row style={[styles.action, isNarrow && styles.narrowAction]}>
          {action}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, borderRadius: radii.md },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  content: {
    minHeight: 62,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { gap: 2 },
  action: { paddingRight: spacing.md },
  // Whatever is wider than an icon button wraps below the text.
  narrowMain: { minWidth: '78%' },
  narrowAction: { paddingVertical: spacing.sm },
});
