import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCardStyle } from '../../components/Card.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Row } from '../../components/Layout.tsx';
import { SkeletonBlock } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import type { Tone } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { useFontScale } from '../../utils/useLayout.ts';

interface DashboardTileProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  /** A skeleton while undefined. A number is set larger than a string. */
  value: string | number | undefined;
  /** The number of tiles that share a line. */
  columnCount: number;
  onPress: () => void;
}

export function DashboardTile({
  icon,
  tone,
  label,
  value,
  columnCount,
  onPress,
}: DashboardTileProps): ReactNode {
  const cardStyle = useCardStyle();
  // Just too wide for one more tile, which leaves room for the gaps.
  const flexBasis = `${100 / (columnCount + 1)}%` as const;
  const minWidth = Math.min(122 * useFontScale(), 250);
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}: ${value}`}
      aria-busy={value === undefined}
      onPress={onPress}
      style={[cardStyle, styles.tile, { flexBasis, minWidth }]}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={32} />
        {value === undefined ? (
          <SkeletonBlock width={48} height={24} />
        ) : (
          <Text variant={typeof value === 'number' ? 'title' : 'heading'}>
            {value}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The label is read before the value, but drawn below it.
  tile: {
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    flexGrow: 1,
    gap: 6,
    padding: spacing.md,
  },
});
