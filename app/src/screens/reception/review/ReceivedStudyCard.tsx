import type { StudyReview } from '@sagitta/core/reception/schemas.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.tsx';
import { PriorityChip } from '../../../components/cases/CaseChips.tsx';
import { Chip } from '../../../components/Chip.tsx';
import { DetailList } from '../../../components/DetailList.tsx';
import { Row } from '../../../components/Layout.tsx';
import { LongDetail } from '../../../components/LongDetail.tsx';
import { Section } from '../../../components/Section.tsx';
import { Text } from '../../../components/Text.tsx';
import { formatStudyName, joinLabels } from '../../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../../utils/dateFormats.ts';
import { formatFileDemographics } from '../../upload/patientCheck/demographicLabels.ts';
import { formatFilePatientName } from './reviewLabels.ts';
import { WaitingTimeChip } from './WaitingTimeChip.tsx';

/** What the study's headers state. */
export function ReceivedStudyCard({
  review,
}: {
  review: StudyReview;
}): ReactNode {
  const { t } = useTranslation();
  const { filePatient, studyDate, history } = review;
  const demographics = formatFileDemographics(filePatient);
  return (
    <Section title={t('upload.mismatch.inFiles')}>
      <Card>
        <Text selectable variant="title">
          {formatFilePatientName(filePatient)}
        </Text>
        <Row wraps gap="xs">
          <PriorityChip priority={review.priority} />
          <WaitingTimeChip createdAt={review.createdAt} />
          <Chip
            tone={review.isReceiving ? 'info' : 'neutral'}
            label={joinLabels(
              t('reception.fileCount', { count: review.instanceCount }),
              review.isReceiving && t('studyReview.receiving'),
            )}
          />
        </Row>
        <DetailList
          details={[
            {
              label: t('patientFields.birthDate'),
              value: demographics.birthDate,
            },
            { label: t('patientFields.sex'), value: demographics.sex },
            {
              label: t('patientFields.externalId'),
              value: joinLabels(demographics.externalId, review.issuer),
            },
            {
              label: t('caseFields.accessionNumber'),
              value: review.accessionNumber || t('upload.mismatch.notStated'),
            },
            { label: t('caseFields.study'), value: formatStudyName(review) },
            {
              label: t('studyReview.studyDate'),
              value: studyDate && formatCalendarDate(studyDate),
            },
            { label: t('caseFields.location'), value: review.locationName },
            { label: t('caseFields.referrerName'), value: review.referrerName },
          ]}
        />
        <LongDetail label={t('caseFields.history')} value={history} />
      </Card>
    </Section>
  );
}
