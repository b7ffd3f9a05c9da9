import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailPane } from '../../components/screen/DetailPane.tsx';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { usePatientQuery } from '../../services/patientService.ts';
import { PatientMenu } from '../corrections/PatientMenu.tsx';
import { EditPatientButton } from './PatientActions.tsx';
import { PatientOverview } from './PatientOverview.tsx';

interface PatientPaneProps {
  patientId: string;
  onClose: () => void;
}

/** The overview beside the table, on a wide desktop. */
export function PatientPane({
  patientId,
  onClose,
}: PatientPaneProps): ReactNode {
  const { t } = useTranslation();
  const patientQuery = usePatientQuery(patientId);
  const patient = getVisibleData(patientQuery);
  return (
    <DetailPane
      label={t('patients.overview')}
      title={patient && formatPatientTitle(patient)}
      icon={User}
      width={580}
      actions={
        patient && (
          <>
            <EditPatientButton patientId={patientId} />
            <PatientMenu
              key={patientId}
              patient={patient}
              onDeleted={onClose}
            />
          </>
        )
      }
      onClose={onClose}>
      <PatientOverview patientId={patientId} patientQuery={patientQuery} />
    </DetailPane>
  );
}
