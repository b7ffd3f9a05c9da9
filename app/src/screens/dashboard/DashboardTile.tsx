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
import { useIsDesktop } from '../../utils/useLayout.ts';

interface DashboardTileProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  /** A skeleton while undefined. */
  value: string | number | undefined;
  onPress: () => void;
}

export function DashboardTile({
  icon,
  tone,
  label,
  value,
  onPress,
}: DashboardTileProps): ReactNode {
  const cardStyle = useCardStyle();
  const flexBasis = useIsDesktop() ? '18%' : '45%';
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}: ${value}`}
      aria-busy={value === undefined}
      onPress={onPress}
      style={[cardStyle, styles.tile, { flexBasis }]}>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={40} />
        {value === undefined ? (
          <SkeletonBlock width={48} height={24} />
        ) : (
          <Text variant={typeof value === 'number' ? 'title' : 'heading'}>
            {value}
          </Text>
        )}
      </Row>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.sm, padding: 14 },
});
