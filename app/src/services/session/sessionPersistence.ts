import { userProfileSchema } from '@sagitta/core/auth/schemas.ts';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import {
  clearSession,
  hasUserChanged,
  updateSession,
  useSessionStore,
  type SessionState,
} from '../../store/sessionStore.ts';
import { removeDeviceCredentials } from '../platform/deviceUnlock';
import { resetLocation } from '../platform/location';
import {
  secureStorage,
  subscribeToOtherWindows,
  windowStorage,
} from '../platform/secureStorage';
import { createStoredRecord } from './createStoredRecord.ts';
import { clearCacheStorage } from './encryptedStorage.ts';
import { isIdleInEveryWindow } from './userActivity.ts';

const nullableTextSchema = z.string().nullable().default(null);

/** Common to all windows of a browser, which follow its changes. */
const sharedSchema = z.object({
  token: z.string(),
  profile: userProfileSchema.nullable().catch(null),
  isLocked: z.boolean().default(false),
  isExpired: z.boolean().default(false),
  /** The tenant that a new window starts in. */
  tenantId: nullableTextSchema,
});

const windowSchema = z.object({
  /** The user whose pages this window has shown. */
  userId: z.string(),
  tenantId: nullableTextSchema,
  storageKey: nullableTextSchema,
});

const sharedRecord = createStoredRecord(
  secureStorage,
  'sagitta.session',
  sharedSchema,
);
const windowRecord = createStoredRecord(
  windowStorage,
  'sagitta.window',
  windowSchema,
);

let windowUserId: string | null = null;
let isApplyingStoredSession = false;

function selectShared(
  session: SessionState,
): z.infer<typeof sharedSchema> | null {
  const { token, profile, isLocked, isExpired, tenantId } = session;
  return token ? { token, profile, isLocked, isExpired, tenantId } : null;
}

function saveSharedRecord(session: SessionState, previous: SessionState): void {
  const shared = selectShared(session);
  if (isApplyingStoredSession || shallow(shared, selectShared(previous)))
    return;
  const isNewToken = session.token !== previous.token;
  // A window that has yet to see a newer session must not overwrite it.
  void sharedRecord.update((stored) =>
    isNewToken || stored?.token === session.token ? shared : stored,
  );
}

/** Also leaves the open page when it belongs to another user or tenant. */
function saveWindowRecord(session: SessionState, previous: SessionState): void {
  const { profile, tenantId, storageKey } = session;
  const isSameUser = windowUserId === profile?.userId;
  const hasLeftTenant = previous.tenantId && previous.tenantId !== tenantId;
  if (windowUserId && (!isSameUser || hasLeftTenant)) resetLocation();
  if (!isSameUser) windowUserId = null;
  if (profile && storageKey) windowUserId = profile.userId;
  void windowRecord.write(
    windowUserId ? { userId: windowUserId, tenantId, storageKey } : null,
  );
}

function eraseEndedSession(
  session: SessionState,
  previous: SessionState,
): void {
  const wasLive = previous.token !== null && !previous.isExpired;
  if (wasLive && (session.isExpired || hasUserChanged(session, previous))) {
    void removeDeviceCredentials();
    void clearCacheStorage();
  }
}

function applyStoredSession(changes: Partial<SessionState> | null): void {
  isApplyingStoredSession = true;
  try {
    if (changes) updateSession(changes);
    else clearSession();
  } finally {
    isApplyingStoredSession = false;
  }
}

async function followOtherWindow(): Promise<void> {
  const shared = await sharedRecord.read();
  if (!shared) return applyStoredSession(null);
  const { tenantId: _otherTenantId, ...changes } = shared;
  applyStoredSession(changes);
}

/** Reads the stored session. From then on, changes are stored and follow between windows. */
export async function restoreSession(): Promise<void> {
  const [shared, stored, isIdle] = await Promise.all([
    sharedRecord.read(),
    windowRecord.read(),
    isIdleInEveryWindow(),
  ]);
  const own = stored?.userId === shared?.profile?.userId ? stored : null;
  windowUserId = stored?.userId ?? null;

  useSessionStore.subscribe(saveSharedRecord);
  useSessionStore.subscribe(saveWindowRecord);
  useSessionStore.subscribe(eraseEndedSession);
  subscribeToOtherWindows('sagitta.session', () => void followOtherWindow());
  applyStoredSession(
    shared && {
      ...shared,
      isLocked: shared.isLocked || isIdle,
      tenantId: own?.tenantId ?? shared.tenantId,
      storageKey: own?.storageKey ?? null,
    },
  );
  useSessionStore.setState({ isRestored: true });
}
