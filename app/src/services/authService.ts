import { authRoutes } from '@sagitta/core/auth/routes.ts';
import type {
  Challenge,
  ChallengeResponse,
  Credentials,
  Language,
  PasswordReset,
  Registration,
  UnlockedSession,
  UnlockProof,
} from '@sagitta/core/auth/schemas.ts';
import { SESSION_LIFETIME_MS } from '@sagitta/core/auth/sessionLimits.ts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import i18next from 'i18next';
import { usePreferencesStore } from '../store/preferencesStore.ts';
import {
  clearSession,
  saveOpenWork,
  updateSession,
  useSessionStore,
} from '../store/sessionStore.ts';
import { hasErrorCode, isConnectionError } from './api/ApiError.ts';
import { callApi } from './api/client.ts';
import {
  getPhoneDescription,
  removeDeviceCredentials,
  requestDeviceCredentials,
  saveDeviceCredentials,
} from './platform/deviceUnlock';
import { removeSharedSession } from './session/sessionPersistence.ts';
import { resetIdlePeriod } from './session/userActivity.ts';

/** How long a sign-out waits for open work to be saved, and then for the server. */
const SIGN_OUT_STEP_TIMEOUT_MS = 3000;
const KEY_RETRY_INTERVAL_MS = 20_000;

function addLanguage<Body>(body: Body): {
  body: Body & { language: Language };
} {
  const { language } = usePreferencesStore.getState();
  return { body: { ...body, language } };
}

export function startSignIn(credentials: Credentials): Promise<Challenge> {
  return callApi(authRoutes.signIn, addLanguage(credentials));
}

export function startRegistration(values: Registration): Promise<Challenge> {
  return callApi(authRoutes.register, addLanguage(values));
}

export function startPasswordReset(email: string): Promise<Challenge> {
  return callApi(authRoutes.requestPasswordReset, addLanguage({ email }));
}

export function resendCode(challengeId: string): Promise<void> {
  return callApi(authRoutes.resendCode, addLanguage({ challengeId }));
}

export function isCodeRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'incorrect_code', 'code_expired');
}

export function resetPassword(body: PasswordReset): Promise<void> {
  return callApi(authRoutes.resetPassword, { body });
}

export async function completeSignIn(
  response: ChallengeResponse,
): Promise<void> {
  const { unlockSecret, ...session } = await callApi(authRoutes.verifyCode, {
    body: { ...response, phone: getPhoneDescription() },
  });
  resetIdlePeriod();
  updateSession({ ...session, isLocked: false, isExpired: false });
  if (unlockSecret) {
    const { storageKey } = session;
    await saveDeviceCredentials({
      unlockSecret,
      storageKey,
      signInTime: Date.now(),
    });
  }
}

/** Does nothing if the session ends while `unlocking` is pending. */
async function applyUnlock(
  unlocking: Promise<Partial<UnlockedSession>>,
): Promise<void> {
  const { token } = useSessionStore.getState();
  const unlocked = await unlocking;
  const session = useSessionStore.getState();
  if (!token || session.token !== token || session.isExpired) return;
  resetIdlePeriod();
  updateSession({ ...unlocked, isLocked: false });
}

function requestUnlock(body: UnlockProof): Promise<UnlockedSession> {
  return callApi(authRoutes.unlockSession, { body });
}

export function unlockWithPassword(password: string): Promise<void> {
  return applyUnlock(requestUnlock({ password }));
}

/** Without a connection, it unlocks what is stored on the phone, within the session's lifetime. */
export async function unlockWithDevice(): Promise<void> {
  const credentials = await requestDeviceCredentials({
    promptMessage: i18next.t('lock.prompt'),
    cancelLabel: i18next.t('common.cancel'),
  });
  if (!credentials) return;
  const { unlockSecret, storageKey, signInTime } = credentials;
  const hasExpired = Math.abs(Date.now() - signInTime) >= SESSION_LIFETIME_MS;
  await applyUnlock(
    requestUnlock({ unlockSecret }).catch(async (error: unknown) => {
      if (isConnectionError(error) && !hasExpired) {
        return { storageKey };
      }
      if (hasErrorCode(error, 'incorrect_unlock_secret')) {
        await removeDeviceCredentials();
      }
      throw error;
    }),
  );
}

/** Signs out of every window. If the server is unreachable, its session locks and expires unused. */
export async function signOut(): Promise<void> {
  if (useSessionStore.getState().storageKey) {
    await new Promise((resolve) => {
      const timer = setTimeout(resolve, SIGN_OUT_STEP_TIMEOUT_MS);
      void saveOpenWork()
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
  }
  // Otherwise another window could get a 401 first, and store the session again as expired.
  await removeSharedSession();
  await callApi(
    authRoutes.signOut,
    {},
    { timeout: SIGN_OUT_STEP_TIMEOUT_MS },
  ).catch(() => undefined);
  clearSession();
}

/** Fetches the storage key whenever the session is unlocked and this window lacks it. */
export function useStorageKeyQuery(): UseQueryResult<null> {
  const isKeyMissing = useSessionStore(
    ({ token, isLocked, storageKey }) =>
      token !== null && !isLocked && storageKey === null,
  );
  return useQuery({
    queryKey: ['storageKey'],
    // The result stays out of the query cache, which a lock doesn't erase.
    async queryFn({ signal }) {
      const { token } = useSessionStore.getState();
      const unlocked = await callApi(authRoutes.getSession, {}, { signal });
      if (useSessionStore.getState().token === token) updateSession(unlocked);
      return null;
    },
    enabled: isKeyMissing,
    staleTime: 0,
    refetchInterval: KEY_RETRY_INTERVAL_MS,
  });
}
