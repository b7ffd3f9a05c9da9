import type { Measurement } from '@sagitta/core/measurements/schemas.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.tsx';
import { useMeasurementActions } from '../../../services/measurementService.ts';
import { requestConfirmation } from '../../../store/confirmationStore.ts';
import { LabelDialog } from './LabelDialog.tsx';

interface MeasurementButtonsProps {
  measurement: Measurement;
  /** In a list the measurement isn't on screen, so deleting it asks first. */
  isInList?: boolean;
}

export function MeasurementButtons({
  measurement,
  isInList,
}: MeasurementButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { deleteMeasurement } = useMeasurementActions();
  const [isEditing, setIsEditing] = useState(false);
  const deleteLabel = t(
    measurement.kind === 'key_image'
      ? 'viewer.measurements.removeKeyImage'
      : 'viewer.actions.deleteSelection',
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed =
      !isInList ||
      (await requestConfirmation({
        title: `${deleteLabel}?`,
        message: t('viewer.measurements.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) deleteMeasurement(measurement);
  }

  return (
    <>
      <IconButton
        isPlain={isInList}
        icon={Pencil}
        label={t('viewer.measurements.editLabel')}
        onPress={() => setIsEditing(true)}
      />
      <IconButton
        isPlain={isInList}
        icon={Trash}
        label={deleteLabel}
        onPress={() => void confirmDeletion()}
      />
      {isEditing && (
        <LabelDialog
          measurement={measurement}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
