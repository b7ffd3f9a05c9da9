import { authRoutes } from '@sagitta/core/auth/routes.ts';
import type { UserProfile } from '@sagitta/core/auth/schemas.ts';
import { useSessionStore } from '../store/sessionStore.ts';
import {
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from './api/hooks.ts';
import { setRouteData } from './api/queryClient.ts';

type Routes = typeof authRoutes;

/** Starts from the session's stored copy, so it has data without a connection. */
export function useProfileQuery(): ApiQuery<Routes['getProfile']> {
  return useApiQuery(
    authRoutes.getProfile,
    {},
    {
      initialData: () => useSessionStore.getState().profile ?? undefined,
      meta: { refetchOn: ['account:updated'] },
    },
  );
}

function cacheProfile(profile: UserProfile): void {
  setRouteData(authRoutes.getProfile, {}, profile);
}

export function useUpdateProfileMutation(): ApiMutation<
  Routes['updateProfile']
> {
  return useApiMutation(authRoutes.updateProfile, { onSuccess: cacheProfile });
}

export function useAcceptDisclaimerMutation(): ApiMutation<
  Routes['acceptDisclaimer']
> {
  return useApiMutation(authRoutes.acceptDisclaimer, {
    onSuccess: cacheProfile,
  });
}

export function useChangePasswordMutation(): ApiMutation<
  Routes['changePassword']
> {
  return useApiMutation(authRoutes.changePassword, {
    invalidates: [authRoutes.listSessions],
  });
}

export function useSessionsQuery(): ApiQuery<Routes['listSessions']> {
  return useApiQuery(
    authRoutes.listSessions,
    {},
    { meta: { refetchOn: ['account:updated'] } },
  );
}

export function useRevokeSessionMutation(): ApiMutation<
  Routes['revokeSession']
> {
  return useApiMutation(authRoutes.revokeSession, {
    invalidates: [authRoutes.listSessions],
  });
}
