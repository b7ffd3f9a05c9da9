import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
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
      {isUnopened && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_WIDTH,
    maxWidth: '100%',
    height: 80,
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: darkTheme.border,
    backgroundColor: darkTheme.viewport,
  },
  dot: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: darkTheme.fills.accent,
  },
});
