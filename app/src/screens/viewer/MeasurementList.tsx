import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { ErrorState } from '../../components/states/ErrorState.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import {
  useCanSaveMeasurements,
  useMeasurementSummariesQuery,
  type MeasurementSummary,
} from '../../services/measurementService.ts';
import { showFrame } from '../../store/viewerStore.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { MeasurementButtons } from './measurements/MeasurementButtons.tsx';
import { ACTION_ICONS } from './toolbar/icons.ts';

interface MeasurementListProps {
  caseId: string;
  /** Lists this prior's instead of the case's own. */
  priorCaseId?: string;
  /** Called after a row has sent the viewer to its frame. */
  onJump?: () => void;
}

/** A case's measurements and key images. It doesn't scroll by itself. */
export function MeasurementList({
  caseId,
  priorCaseId,
  onJump,
}: MeasurementListProps): ReactNode {
  const { t } = useTranslation();
  const canSave = useCanSaveMeasurements(priorCaseId ?? caseId);
  const {
    data: measurements,
    isLoading,
    error,
    refetch,
  } = useMeasurementSummariesQuery(priorCaseId ?? caseId);
  if (measurements.length === 0) {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (isLoading) return <CardSkeletons count={1} />;
    return <EmptyState icon={Ruler} message={t('viewer.measurements.empty')} />;
  }
  return (
    <Column gap="sm">
      {!canSave && (
        <Text variant="caption" color="secondary">
          {t('viewer.measurements.localOnly')}
        </Text>
      )}
      {measurements.map((measurement) => (
        <MeasurementRow
          key={measurement.id}
          measurement={measurement}
          onPress={() => {
            showFrame(caseId, measurement, measurement.window, priorCaseId);
            onJump?.();
          }}
        />
      ))}
    </Column>
  );
}

function MeasurementRow({
  measurement,
  onPress,
}: {
  measurement: MeasurementSummary;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { kind, label, text, seriesNumber, seriesDescription, imageNumber } =
    measurement;
  const Icon = ACTION_ICONS[kind === 'key_image' ? 'markKeyImage' : kind];
  const kindName = t(
    kind === 'key_image'
      ? 'viewer.measurements.keyImage'
      : `viewer.actions.${kind}`,
  );
  return (
    <ListRow
      title={label || kindName}
      action={
        measurement.isEditable && (
          <View style={styles.buttons}>
            <MeasurementButtons isInList measurement={measurement} />
          </View>
        )
      }
      onPress={onPress}>
      {text !== '' && <Text color="accent">{text}</Text>}
      <Row gap="xs">
        <Icon size={14} color={theme.text.secondary} />
        <Text variant="caption" color="secondary">
          {joinLabels(
            seriesNumber === null
              ? seriesDescription
              : t('viewer.measurements.series', { number: seriesNumber }),
            t('viewer.measurements.image', { number: imageNumber }),
          )}
        </Text>
      </Row>
      {measurement.isUnsaved && (
        <Row>
          <Chip tone="warning" label={t('viewer.measurements.unsaved')} />
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
