import type { Case } from '@sagitta/core/cases/schemas.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useCardStyle } from '../../../components/Card.tsx';
import { Chip } from '../../../components/Chip.tsx';
import { Column } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/tokens.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { useUnopenedSeries } from '../../../services/imagingService.ts';
import { formatSeriesName } from '../../../viewer/state/study.ts';
import { getActiveViewport } from '../../../viewer/state/viewerState.ts';
import type { Viewer } from '../../../viewer/Viewer.ts';
import { SeriesSheet } from './SeriesPicker.tsx';

/** Names the active series on a phone, and opens the others. */
export function SeriesButton({
  viewer,
  caseDetail,
}: {
  viewer: Viewer;
  caseDetail: Case;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const cardStyle = useCardStyle();
  const [isOpen, setIsOpen] = useState(false);
  const stack = useStore(
    viewer.store,
    (state) => getActiveViewport(state)?.stack,
  );
  const unopenedCount = useUnopenedSeries(caseDetail).length;
  const seriesName = stack && formatSeriesName(stack);
  const unopenedText =
    unopenedCount > 0 &&
    t('viewer.series.unopenedCount', { count: unopenedCount });
  return (
    <>
      <Touchable
        aria-label={joinLabels(
          t('viewer.actions.series'),
          seriesName,
          unopenedText,
        )}
        style={[cardStyle, styles.button]}
        onPress={() => setIsOpen(true)}>
        <Images size={18} color={theme.text.accent} />
        <Column grows>
          <Text variant="label" numberOfLines={1}>
            {seriesName ?? t('viewer.actions.series')}
          </Text>
        </Column>
        {unopenedText && <Chip tone="accent" label={unopenedText} />}
        <ChevronDown size={18} color={theme.text.muted} />
      </Touchable>
      {isOpen && (
        <SeriesSheet viewer={viewer} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
