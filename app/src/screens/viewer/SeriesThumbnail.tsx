import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.tsx';
import { darkTheme } from '../../constants/theme.ts';
import { radii, spacing } from '../../constants/tokens.ts';
import { useThumbnailQuery } from '../../services/imagingService.ts';

export const THUMBNAIL_WIDTH = 120;

export interface SeriesThumbnailProps {
  seriesId: string;
  isUnopened?: boolean;
  /** Postpones the download, which would compete with the viewer's first image. */
  isDeferred?: boolean;
}

export function SeriesThumbnail({
  seriesId,
  isUnopened,
  isDeferred,
}: SeriesThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const { data: uri, isError } = useThumbnailQuery(seriesId, !isDeferred);
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        isError && <ImageOff size={20} color={darkTheme.text.muted} />
      )}
      {isUnopened && (
        <View style={styles.badge}>
          <Text variant="tab" color="onAccent" numberOfLines={1}>
            {t('viewer.series.unopened')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_WIDTH,
    height: 80,
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: darkTheme.border,
    backgroundColor: darkTheme.viewport,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.chip,
    backgroundColor: darkTheme.fills.accent,
  },
});
