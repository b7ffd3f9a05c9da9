import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/Card.tsx';
import { Column } from '../../components/Layout.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import {
  useDashboardQuery,
  useWorklistQuery,
} from '../../services/worklistService.ts';
import { useMember } from '../../store/memberContext.ts';
import { TodayAppointments } from '../appointments/TodayAppointments.tsx';
import { HeaderSearchButton } from '../search/HeaderSearchButton.tsx';
import { OwnInvitations } from '../tenants/OwnInvitations.tsx';
import { SetupChecklist } from '../tenants/SetupChecklist.tsx';
import { CaseRow } from '../worklist/CaseRow.tsx';
import { useUploadAction } from '../worklist/useUploadAction.ts';
import { WorklistEmptyState } from '../worklist/WorklistEmptyState.tsx';
import { CaseTiles } from './CaseTiles.tsx';

const NEXT_CASE_COUNT = 4;

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { tenantName } = useMember();
  const dashboardQuery = useDashboardQuery();
  const nextCasesQuery = useWorklistQuery({}, NEXT_CASE_COUNT);
  const uploadAction = useUploadAction();
  return (
    <Screen
      title={t('sections.Dashboard')}
      subtitle={tenantName}
      actions={<HeaderSearchButton />}
      primaryAction={uploadAction}>
      <OwnInvitations />
      <SetupChecklist />
      <QueryContent query={dashboardQuery} skeleton={<CaseTiles />}>
        {(dashboard) => <CaseTiles dashboard={dashboard} />}
      </QueryContent>
      <Column gap="sm">
        <SectionTitle title={t('dashboard.nextCases')} />
        <QueryContent
          query={nextCasesQuery}
          skeleton={<CardSkeletons count={NEXT_CASE_COUNT} minHeight={96} />}>
          {(cases) =>
            cases.length > 0 ? (
              cases.map((item) => <CaseRow key={item.id} caseSummary={item} />)
            ) : (
              <WorklistEmptyState />
            )
          }
        </QueryContent>
      </Column>
      <TodayAppointments />
    </Screen>
  );
}
