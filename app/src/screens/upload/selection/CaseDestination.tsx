import type { Case } from '@sagitta/core/cases/schemas.ts';
import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout.tsx';
import { Section } from '../../../components/Section.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import { useStudyMatchesQuery } from '../../../services/uploadService.ts';
import { listDestinations } from '../../../upload/selection/destinations.ts';
import { DestinationCard, DestinationNotes } from './DestinationCard.tsx';
import type { DestinationProps } from './StudyForm.tsx';

interface CaseDestinationProps extends DestinationProps {
  caseDetail: Case;
}

/** The case from which the upload was started, unless another case already holds the study. */
export function CaseDestination({
  ref,
  study,
  onReadyChange,
  caseDetail,
}: CaseDestinationProps): ReactNode {
  const { t } = useTranslation();
  const matchesQuery = useStudyMatchesQuery(study, caseDetail.locationId);
  const matches = matchesQuery.data;
  const [destination] = matches
    ? listDestinations(study, {
        patients: matches.patients,
        existingCase: caseDetail.studyInstanceUid
          ? caseDetail
          : matches.existingCase,
        openOrders: [caseDetail],
      })
    : [];
  const isReady = destination !== undefined;

  useEffect(() => onReadyChange(isReady), [isReady, onReadyChange]);
  useImperativeHandle(ref, () => ({
    resolveCase: () => Promise.resolve(destination?.caseSummary),
  }));

  return (
    <Section title={t('upload.destination')}>
      <QueryContent
        query={matchesQuery}
        skeleton={<CardSkeletons count={1} minHeight={110} />}>
        {() =>
          destination && (
            <>
              <DestinationCard isSelected destination={destination} />
              {destination.key === caseDetail.id ? (
                <DestinationNotes destination={destination} />
              ) : (
                <Callout
                  tone="warning"
                  title={t('upload.otherCaseTitle')}
                  message={t('upload.otherCaseMessage')}
                />
              )}
            </>
          )
        }
      </QueryContent>
    </Section>
  );
}
