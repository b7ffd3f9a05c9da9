import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { OptionSheet } from '../../components/OptionSheet.tsx';
import { formatPatientLabel } from '../../components/patients/patientLabels.ts';
import { useIsOffline } from '../../services/offline/useIsOffline.ts';
import { usePermission } from '../../store/memberContext.ts';
import { DeleteRecordDialog } from './DeleteRecordDialog.tsx';
import { MergePatientsSheet } from './MergePatientsSheet.tsx';

interface PatientMenuProps {
  patient: PatientSummary;
  onDeleted: () => void;
}

export function PatientMenu({
  patient,
  onDeleted,
}: PatientMenuProps): ReactNode {
  const { t } = useTranslation();
  const canWrite = usePermission('records:write');
  const canMerge = usePermission('patients:merge');
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'menu' | 'merge' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  if (!canWrite) return null;
  const mergeOption = {
    value: 'merge',
    label: t('merge.title'),
    icon: Merge,
  } as const;
  const deleteOption = {
    value: 'delete',
    label: t('deletion.patient.action'),
    icon: Trash,
    tone: 'error',
  } as const;
  return (
    <>
      <IconButton
        icon={canMerge ? Ellipsis : Trash}
        label={canMerge ? t('merge.patientActions') : deleteOption.label}
        disabled={isOffline}
        onPress={() => setOpenSheet(canMerge ? 'menu' : 'delete')}
      />
      {openSheet === 'menu' && (
        <OptionSheet
          title={t('merge.patientActions')}
          options={[mergeOption, deleteOption]}
          onSelect={(value) => setOpenSheet(value)}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'merge' && (
        <MergePatientsSheet patient={patient} onDismiss={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <DeleteRecordDialog
          kind="patient"
          recordId={patient.id}
          recordName={formatPatientLabel(patient)}
          onDeleted={onDeleted}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
