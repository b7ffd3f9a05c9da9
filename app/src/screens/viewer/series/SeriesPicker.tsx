import type { PriorCase } from '@sagitta/core/cases/schemas.ts';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { useTheme } from '../../../constants/theme.ts';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/tokens.ts';
import { usePriorCasesQuery } from '../../../services/caseService.ts';
import { formatStudyName } from '../../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../../utils/dateFormats.ts';
import { requestDisplay } from '../../../viewer/state/arrangement.ts';
import {
  getActiveViewport,
  type DisplayRequest,
} from '../../../viewer/state/viewerState.ts';
import type { Viewer } from '../../../viewer/Viewer.ts';
import { SeriesTiles } from '../SeriesTiles.tsx';

interface SeriesPickerProps {
  viewer: Viewer;
  /** Given in a sheet, which closes after a choice. */
  onDismiss?: () => void;
}

export function SeriesStrip({ viewer }: { viewer: Viewer }): ReactNode {
  const { t } = useTranslation();
  // The first image is painted before the tiles render.
  const showsTiles = useDeferredValue(true, false);
  return (
    <ScrollView
      role="group"
      aria-label={t('viewer.actions.series')}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}>
      {showsTiles && <SeriesPicker viewer={viewer} />}
    </ScrollView>
  );
}

export function SeriesSheet(props: Required<SeriesPickerProps>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('viewer.actions.series')} onDismiss={props.onDismiss}>
      <SeriesPicker {...props} />
    </Sheet>
  );
}

/** The case's series, then the patient's other studies, each with its series once it is open. */
function SeriesPicker({
  viewer: { store },
  onDismiss,
}: SeriesPickerProps): ReactNode {
  const { t } = useTranslation();
  const caseId = useStore(store, (state) => state.caseId);
  const stacksByCaseId = useStore(store, (state) => state.stacksByCaseId);
  const selectedId = useStore(
    store,
    (state) => getActiveViewport(state)?.stack.id,
  );
  const isFirstFrameSettled = useStore(
    store,
    (state) => state.isFirstFrameSettled,
  );
  const priorsQuery = usePriorCasesQuery(caseId);
  const priors = priorsQuery.data?.items ?? [];

  function selectDisplay(request: DisplayRequest): void {
    onDismiss?.();
    requestDisplay(store, request);
  }
  const renderSeries = (id: string): ReactNode =>
    stacksByCaseId[id] && (
      <SeriesTiles
        caseDetail={{ id, series: stacksByCaseId[id] }}
        selectedId={selectedId}
        variant={onDismiss ? 'list' : 'strip'}
        isDeferred={!isFirstFrameSettled}
        onSelect={(seriesId) => selectDisplay({ caseId: id, seriesId })}
      />
    );

  return (
    <Column gap="sm">
      {renderSeries(caseId)}
      {(priors.length > 0 || priorsQuery.isLoadingError) && (
        <Text variant="overline" color="secondary" style={styles.heading}>
          {t('viewer.prior.heading')}
        </Text>
      )}
      {priorsQuery.isLoadingError && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => void priorsQuery.refetch()}
        />
      )}
      {priors.map((prior) => (
        <Column key={prior.id} gap="xs">
          <PriorButton
            prior={prior}
            onPress={() => selectDisplay({ caseId: prior.id })}
          />
          {renderSeries(prior.id)}
        </Column>
      ))}
    </Column>
  );
}

function PriorButton({
  prior,
  onPress,
}: {
  prior: PriorCase;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const study = formatStudyName(prior);
  const date = formatCalendarDate(prior.studyDate);
  return (
    <Touchable
      aria-label={t('viewer.prior.show', { study, date })}
      haptic="selection"
      style={[styles.prior, { backgroundColor: theme.tints.warning }]}
      onPress={onPress}>
      <Row gap="xs">
        <Column grows>
          <Text variant="label" color="warning">
            {date}
          </Text>
          <Text variant="small" numberOfLines={2}>
            {study}
          </Text>
        </Column>
        <Columns2 size={16} color={theme.text.warning} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, width: 150 },
  stripContent: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  heading: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  prior: {
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
});
