import { formatPatientName } from '@sagitta/core/patients/names.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { DetailList } from '../../components/DetailList.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { LongDetail } from '../../components/LongDetail.tsx';
import { PatientRow } from '../../components/patients/PatientRow.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useGoBack } from '../../navigation/useGoBack.ts';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useVisitQuery } from '../../services/visitService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { VisitInvoices } from '../billing/VisitInvoices.tsx';
import { DeleteRecordDialog } from '../corrections/DeleteRecordDialog.tsx';
import { VisitStudies } from './VisitStudies.tsx';

export function VisitScreen({
  route,
  navigation,
}: ScreenProps<'Visit'>): ReactNode {
  const { t } = useTranslation();
  const { visitId } = route.params;
  const canWrite = usePermission('records:write');
  const visitQuery = useVisitQuery(visitId);
  const visit = getVisibleData(visitQuery);
  const goBack = useGoBack();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Screen
      title={t('timeline.kinds.visit')}
      subtitle={visit && formatDateTime(visit.date, visit.locationTimezone)}
      icon={Stethoscope}
      width="form"
      actions={
        visit &&
        canWrite && (
          <>
            <IconButton
              icon={Pencil}
              label={t('visits.edit')}
              onPress={() => navigation.navigate('VisitForm', { visitId })}
            />
            <IconButton
              icon={Trash}
              label={t('deletion.visit.action')}
              onPress={() => setIsDeleting(true)}
            />
          </>
        )
      }>
      <QueryContent
        query={visitQuery}
        skeleton={<CardSkeletons count={3} minHeight={110} />}>
        {({ patient, doctorName, locationName, reason, notes }) => (
          <>
            <PatientRow
              patient={patient}
              onPress={() =>
                navigation.push('Patient', { patientId: patient.id })
              }
            />
            <Card>
              <DetailList
                details={[
                  { label: t('doctors.doctor'), value: doctorName },
                  { label: t('caseFields.location'), value: locationName },
                ]}
              />
              <LongDetail label={t('visitFields.reason')} value={reason} />
              <LongDetail label={t('visitFields.notes')} value={notes} />
            </Card>
            <VisitStudies visitId={visitId} />
            <VisitInvoices visitId={visitId} />
            {isDeleting && (
              <DeleteRecordDialog
                kind="visit"
                recordId={visitId}
                recordName={joinLabels(formatPatientName(patient), reason)}
                onDeleted={goBack}
                onDismiss={() => setIsDeleting(false)}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
