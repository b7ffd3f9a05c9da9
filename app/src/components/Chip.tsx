import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type Tone } from '../constants/theme.ts';
import { radii, spacing } from '../constants/tokens.ts';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({
  label,
  tone = 'neutral',
  icon: Icon,
}: ChipProps): ReactNode {
  const theme = useTheme();
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: theme.tints[tone] }]}>
      {Icon && <Icon size={12} color={theme.text[tone]} style={styles.icon} />}
      <Text variant="small" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

/** The chips below the text of a list row. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wraps gap="xs" style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  icon: { flexShrink: 0 },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
});
