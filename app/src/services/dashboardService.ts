import { useIsFocused } from '@react-navigation/native';
import { dashboardRoutes } from '@sagitta/core/dashboard/routes.ts';
import type { StatisticsFilter } from '@sagitta/core/dashboard/schemas.ts';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { keepPreviousData } from '@tanstack/react-query';
import { useLanguage } from '../store/preferencesStore.ts';
import { useApiQuery, type ApiQuery } from './api/hooks.ts';
import { useFileDownload, type FileDownload } from './api/useFileDownload.ts';

export function useDashboardQuery(): ApiQuery<
  typeof dashboardRoutes.getDashboard
> {
  return useApiQuery(
    dashboardRoutes.getDashboard,
    {},
    {
      // The dashboard stays mounted beneath every other screen.
      subscribed: useIsFocused(),
      // Cases become overdue and leave the 7 days without any event.
      refetchInterval: MINUTE_MS,
      meta: { refetchOn: ['case:updated'] },
    },
  );
}

/** Polled, because it is too costly to follow every case event. */
export function useStatisticsQuery(
  query: StatisticsFilter,
): ApiQuery<typeof dashboardRoutes.getStatistics> {
  return useApiQuery(
    dashboardRoutes.getStatistics,
    { query },
    {
      subscribed: useIsFocused(),
      refetchInterval: MINUTE_MS,
      placeholderData: keepPreviousData,
    },
  );
}

export function useStatisticsCsvDownload(
  filter: StatisticsFilter,
): FileDownload {
  const language = useLanguage();
  return useFileDownload(
    dashboardRoutes.exportStatistics,
    { query: { ...filter, language } },
    'statistics.csv',
  );
}
