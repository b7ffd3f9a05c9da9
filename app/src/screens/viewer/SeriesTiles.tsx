import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { useTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { useUnopenedSeries } from '../../services/imagingService.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatSeriesName } from '../../viewer/state/study.ts';
import {
  SeriesThumbnail,
  THUMBNAIL_WIDTH,
  type SeriesThumbnailProps,
} from './SeriesThumbnail.tsx';

const TILE_WIDTH = THUMBNAIL_WIDTH + 2 * (spacing.xs + 1);

interface SeriesTilesProps extends Pick<SeriesThumbnailProps, 'isDeferred'> {
  caseDetail: Pick<Case, 'id' | 'series'>;
  selectedId?: string;
  /** A `grid` has at least three tiles per row. A `list` has each name beside its thumbnail. */
  variant?: 'grid' | 'strip' | 'list';
  onSelect: (seriesId: string) => void;
}

export function SeriesTiles({
  caseDetail,
  selectedId,
  variant = 'grid',
  isDeferred,
  onSelect,
}: SeriesTilesProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const unopenedSeries = useUnopenedSeries(caseDetail);
  const isList = variant === 'list';
  return (
    <Row wraps gap="xs" align="flex-start">
      {caseDetail.series.map((series) => {
        const isSelected = series.id === selectedId;
        const isUnopened = unopenedSeries.includes(series);
        const name = formatSeriesName(series);
        const caption = joinLabels(
          series.modality,
          t('viewer.series.imageCount', { count: series.frameCount }),
        );
        return (
          <Touchable
            key={series.id}
            aria-label={joinLabels(
              name,
              caption,
              isUnopened && t('viewer.series.unopened'),
            )}
            aria-current={isSelected}
            accessibilityState={{ selected: isSelected }}
            haptic="selection"
            style={[
              styles.tile,
              styles[variant],
              isSelected && {
                borderColor: theme.fills.accent,
                backgroundColor: theme.tints.accent,
              },
            ]}
            onPress={() => onSelect(series.id)}>
            <SeriesThumbnail
              seriesId={series.id}
              isUnopened={isUnopened}
              isDeferred={isDeferred}
            />
            <Column grows={isList} style={!isList && styles.texts}>
              <Text variant={isList ? 'rowTitle' : 'small'} numberOfLines={3}>
                {/* MR names differ at their ends, so they may wrap after an underscore. */}
                {name.replaceAll('_', '_\u200B')}
              </Text>
              <Text variant={isList ? 'caption' : 'tab'} color="secondary">
                {caption}
              </Text>
              {isUnopened && (
                <Text variant={isList ? 'label' : 'tab'} color="accent">
                  {t('viewer.series.unopened')}
                </Text>
              )}
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  grid: { width: '32%', maxWidth: TILE_WIDTH },
  strip: { width: TILE_WIDTH },
  list: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
  },
  texts: { paddingHorizontal: 2 },
});
