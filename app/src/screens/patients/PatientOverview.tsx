import type { Patient } from '@sagitta/core/patients/schemas.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { useScreenGutter } from '../../components/screen/useScreenGutter.ts';
import { SectionTitle } from '../../components/Section.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { spacing } from '../../constants/tokens.ts';
import type { QueryState } from '../../services/api/getVisibleData.ts';
import { useTimelineQuery } from '../../services/patientService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { DemographicsCard } from './DemographicsCard.tsx';
import { PatientActions } from './PatientActions.tsx';
import { PatientLocationsCard } from './PatientLocationsCard.tsx';
import { TimelineRow } from './TimelineRow.tsx';

interface PatientOverviewProps {
  patientId: string;
  patientQuery: QueryState<Patient>;
}

/** Demographics above the timeline, in one scrolling list. */
export function PatientOverview({
  patientId,
  patientQuery,
}: PatientOverviewProps): ReactNode {
  const { t } = useTranslation();
  const gutter = useScreenGutter();
  const canWrite = usePermission('records:write');
  const timelineQuery = useTimelineQuery(patientId);
  return (
    <QueryContent
      query={patientQuery}
      skeleton={
        <Column gap="xl" style={{ paddingHorizontal: gutter }}>
          <CardSkeletons count={1} minHeight={180} />
          <CardSkeletons count={4} />
        </Column>
      }>
      {(patient) => (
        <PagedList
          label={t('timeline.title')}
          query={timelineQuery}
          renderRow={(entry) => <TimelineRow entry={entry} />}
          header={
            <Column gap="lg" style={styles.header}>
              <DemographicsCard patient={patient} />
              {canWrite && <PatientActions patientId={patientId} />}
              {canWrite && <PatientLocationsCard patient={patient} />}
              <SectionTitle title={t('timeline.title')} />
            </Column>
          }
          emptyState={
            <EmptyState icon={CalendarClock} message={t('timeline.empty')} />
          }
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
