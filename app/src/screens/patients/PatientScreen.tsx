import { formatPatientTitle } from '@sagitta/core/patients/names.ts';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPatientCaption } from '../../components/patients/patientLabels.ts';
import { Screen } from '../../components/screen/Screen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useGoBack } from '../../navigation/useGoBack.ts';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { usePatientQuery } from '../../services/patientService.ts';
import { PatientMenu } from '../corrections/PatientMenu.tsx';
import { EditPatientButton } from './PatientActions.tsx';
import { PatientOverview } from './PatientOverview.tsx';

export function PatientScreen({ route }: ScreenProps<'Patient'>): ReactNode {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const patientQuery = usePatientQuery(patientId);
  const patient = getVisibleData(patientQuery);
  const goBack = useGoBack();
  return (
    <Screen
      title={patient ? formatPatientTitle(patient) : t('patients.overview')}
      subtitle={patient && formatPatientCaption(patient)}
      icon={User}
      scrolls={false}
      actions={
        patient && (
          <>
            <EditPatientButton patientId={patientId} />
            <PatientMenu key={patientId} patient={patient} onDeleted={goBack} />
          </>
        )
      }>
      <PatientOverview
        key={patientId}
        patientId={patientId}
        patientQuery={patientQuery}
      />
    </Screen>
  );
}
