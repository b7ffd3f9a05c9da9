import { searchRoutes } from '@sagitta/core/search/routes.ts';
import { keepPreviousData } from '@tanstack/react-query';
import { useApiQuery, type ApiQuery } from './api/hooks.ts';

/** Idle for an empty query. Keeps the last results while the next ones load. */
export function useSearchQuery(
  query: string,
): ApiQuery<typeof searchRoutes.searchRecords> {
  return useApiQuery(
    searchRoutes.searchRecords,
    { body: { query } },
    { enabled: query !== '', placeholderData: keepPreviousData, gcTime: 0 },
  );
}
