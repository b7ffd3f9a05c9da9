import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen.tsx';
import { ErrorState } from '../../components/states/ErrorState.tsx';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useDashboardQuery } from '../../services/dashboardService.ts';
import { useMember, usePermission } from '../../store/memberContext.ts';
import { TodayAppointments } from '../appointments/TodayAppointments.tsx';
import { ReviewNotice } from '../reception/review/ReviewNotice.tsx';
import { HeaderSearchButton } from '../search/HeaderSearchButton.tsx';
import { OwnInvitations } from '../tenants/OwnInvitations.tsx';
import { SetupChecklist } from '../tenants/SetupChecklist.tsx';
import { CoverageWarning } from '../worklist/readers/CoverageWarning.tsx';
import { useUploadAction } from '../worklist/useUploadAction.ts';
import { ClosedCaseTiles, OpenCaseTiles } from './CaseTiles.tsx';
import { NextCases } from './NextCases.tsx';
import { StatisticsSection } from './statistics/StatisticsSection.tsx';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { tenantName } = useMember();
  const dashboardQuery = useDashboardQuery();
  const dashboard = getVisibleData(dashboardQuery);
  const navigation = useNavigation();
  const canManage = usePermission('cases:manage');
  const uploadAction = useUploadAction();
  return (
    <Screen
      title={t('sections.Dashboard')}
      subtitle={tenantName}
      width="wide"
      actions={<HeaderSearchButton />}
      primaryAction={uploadAction}>
      <ReviewNotice />
      <OwnInvitations />
      <SetupChecklist />
      {canManage && (
        <CoverageWarning onPress={() => navigation.navigate('Readers')} />
      )}
      {dashboardQuery.error && !dashboard ? (
        <ErrorState
          error={dashboardQuery.error}
          onRetry={dashboardQuery.refetch}
        />
      ) : (
        <>
          <OpenCaseTiles dashboard={dashboard} />
          <NextCases />
          <TodayAppointments />
          <ClosedCaseTiles dashboard={dashboard} />
          <StatisticsSection />
        </>
      )}
    </Screen>
  );
}
