import type { Doctor } from '@sagitta/core/doctors/schemas.ts';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import {
  useDoctorUsageQuery,
  useRemoveDoctorMutation,
  useUpdateDoctorMutation,
} from '../../services/doctorService.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';
import { showSuccessToast } from '../../utils/toasts.ts';

interface RemoveDoctorButtonProps {
  doctor: Doctor;
  onRemoved: () => void;
}

/** Archives a doctor with history, and deletes any other. */
export function RemoveDoctorButton({
  doctor: { id, name },
  onRemoved,
}: RemoveDoctorButtonProps): ReactNode {
  const { t } = useTranslation();
  const usage = useDoctorUsageQuery(id).data;
  const mutation = useRemoveDoctorMutation();
  if (!usage) return null;
  const action = usage.hasHistory ? 'archive' : 'delete';
  const count = usage.upcomingAppointmentCount;

  async function confirmRemoval(): Promise<void> {
    const upcomingNote =
      count > 0 ? t('doctors.upcomingAppointments', { count }) : '';
    const isConfirmed = await requestConfirmation({
      title: t(`doctors.${action}Title`, { name }),
      message: `${t(`doctors.${action}Message`)} ${upcomingNote}`,
      confirmLabel: t(`doctors.${action}`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mutation.mutate(
      { params: { id } },
      {
        onSuccess({ isArchived }) {
          showSuccessToast(
            t(isArchived ? 'doctors.archivedToast' : 'doctors.deletedToast'),
          );
          onRemoved();
        },
      },
    );
  }

  return (
    <Button
      isCompact
      variant="secondary"
      icon={usage.hasHistory ? Archive : Trash}
      label={t(`doctors.${action}`)}
      isBusy={mutation.isPending}
      onPress={() => void confirmRemoval()}
    />
  );
}

export function RestoreDoctorNotice({
  doctor: { id, revision },
}: {
  doctor: Doctor;
}): ReactNode {
  const { t } = useTranslation();
  const mutation = useUpdateDoctorMutation();
  return (
    <Callout
      tone="info"
      message={t('doctors.archivedNotice')}
      actions={[
        {
          label: t('doctors.restore'),
          isBusy: mutation.isPending,
          onPress: () =>
            mutation.mutate({
              params: { id },
              body: { isArchived: false, revision },
            }),
        },
      ]}
    />
  );
}
