import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { useApiQuery, type ApiQuery } from './api/hooks.ts';

export function useProfileQuery(): ApiQuery<typeof authRoutes.getProfile> {
  return useApiQuery(
    authRoutes.getProfile,
    {},
    { meta: { refetchOn: ['account:updated'] } },
  );
}
