import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { Card } from '../Card.tsx';
import { AnimatedView } from '../motion/AnimatedView';

/** A pulsing group of placeholders, announced as loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <AnimatedView
      animation="pulse"
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.group}>
      {children}
    </AnimatedView>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  /** For a surface that doesn't follow the theme. */
  color?: string;
}

export function SkeletonBlock({
  width,
  height = 14,
  color,
}: SkeletonBlockProps): ReactNode {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.block,
        { width, height, backgroundColor: color ?? theme.skeleton },
      ]}
    />
  );
}

/** Placeholders for list rows or cards. */
export function CardSkeletons({
  count = 6,
  minHeight = 64,
}: {
  count?: number;
  minHeight?: number;
}): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={[styles.card, { minHeight }]}>
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="65%" height={10} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function FormSkeleton({
  fieldCount = 4,
}: {
  fieldCount?: number;
}): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width={96} />
          <SkeletonBlock height={52} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  block: { borderRadius: radii.sm },
  card: { gap: spacing.sm, borderRadius: radii.md },
  field: { gap: spacing.sm, marginBottom: spacing.sm },
});
