import { authRoutes } from '@sagitta/core/auth/routes.ts';
import type { UserProfile } from '@sagitta/core/auth/schemas.ts';
import { useSessionStore } from '../store/sessionStore.ts';
import { createMutationHook, useApiQuery, type ApiQuery } from './api/hooks.ts';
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

export const useUpdateProfileMutation = createMutationHook(
  authRoutes.updateProfile,
  { onSuccess: cacheProfile },
);

export const useAcceptDisclaimerMutation = createMutationHook(
  authRoutes.acceptDisclaimer,
  {
    onSuccess: cacheProfile,
  },
);

export const useChangePasswordMutation = createMutationHook(
  authRoutes.changePassword,
  {
    invalidates: [authRoutes.listSessions],
  },
);

export function useSessionsQuery(): ApiQuery<Routes['listSessions']> {
  return useApiQuery(
    authRoutes.listSessions,
    {},
    { meta: { refetchOn: ['account:updated'] } },
  );
}

export const useRevokeSessionMutation = createMutationHook(
  authRoutes.revokeSession,
  {
    invalidates: [authRoutes.listSessions],
  },
);
