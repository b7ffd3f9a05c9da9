import { useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { DetailList } from '../../components/DetailList.tsx';
import { Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import {
  formatCalendarDate,
  formatDateTime,
  formatDuration,
} from '../../utils/dateFormats.ts';
import { dialPhoneNumber } from '../../utils/dialPhoneNumber.ts';
import { useFormattedPhone } from '../secondaryChunk.ts';
import { formatAgeAndSex } from './formatAgeAndSex.ts';

interface CaseCardProps {
  caseDetail: Case;
}

export function HistoryCard({ caseDetail }: CaseCardProps): ReactNode {
  const { t } = useTranslation();
  const { history } = caseDetail;
  return (
    <Card
      title={t('caseFields.history')}
      action={<Text variant="label">{formatAgeAndSex(caseDetail)}</Text>}>
      <Text selectable color={history ? 'primary' : 'secondary'}>
        {history || t('case.noHistory')}
      </Text>
    </Card>
  );
}

export function PatientCard({
  caseDetail: { patient, isPatientReadable },
}: CaseCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('caseFields.patient')}>
      <DetailList
        details={[
          { label: t('case.patientName'), value: formatPatientName(patient) },
          { label: t('case.mrn'), value: patient.mrn },
          {
            label: t('case.birthDate'),
            value: formatCalendarDate(patient.birthDate),
          },
          { label: t('case.sex'), value: t(`sex.${patient.sex}`) },
        ]}
      />
      {isPatientReadable && (
        <Row>
          <Button
            isCompact
            variant="secondary"
            label={t('case.openPatient')}
            onPress={() =>
              navigation.navigate('Patient', { patientId: patient.id })
            }
          />
        </Row>
      )}
    </Card>
  );
}

export function StudyCard({ caseDetail }: CaseCardProps): ReactNode {
  const { t } = useTranslation();
  const formattedPhone = useFormattedPhone(caseDetail.referrerPhone);
  const { uploadedAt, finalizedAt, referrerPhone, locationTimezone } =
    caseDetail;
  return (
    <Card title={t('caseFields.study')}>
      <DetailList
        details={[
          {
            label: t('caseFields.modality'),
            value: t(`modality.${caseDetail.modality}`),
          },
          { label: t('caseFields.bodyPart'), value: caseDetail.bodyPart },
          { label: t('caseFields.location'), value: caseDetail.locationName },
          {
            label: t('caseFields.accessionNumber'),
            value: caseDetail.accessionNumber,
          },
          {
            label: t('caseFields.referrerName'),
            value: caseDetail.referrerName,
          },
          {
            label: t('caseFields.referrerPhone'),
            value: formattedPhone,
          },
          {
            label: t('caseFields.sinceUpload'),
            value: uploadedAt && formatDateTime(uploadedAt, locationTimezone),
          },
          {
            label: t('reception.source'),
            value: caseDetail.transferStatus && t('reception.sentByScanner'),
          },
          {
            label: t('case.turnaround'),
            value:
              uploadedAt &&
              finalizedAt &&
              formatDuration(
                (Date.parse(finalizedAt) - Date.parse(uploadedAt)) / MINUTE_MS,
              ),
          },
        ]}
      />
      {referrerPhone !== null && (
        <Row>
          <Button
            isCompact
            variant="secondary"
            icon={Phone}
            label={t('case.callReferrer')}
            onPress={() => dialPhoneNumber(referrerPhone)}
          />
        </Row>
      )}
    </Card>
  );
}
