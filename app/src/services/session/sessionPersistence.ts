import { userProfileSchema } from '@sagitta/core/auth/schemas.ts';
import { z } from 'zod';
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
import { restoreServerUrl } from '../platform/serverUrl';
import { createStoredRecord } from './createStoredRecord.ts';
import { clearCacheStorage } from './encryptedStorage.ts';
import { isIdleInEveryWindow, lockSession } from './userActivity.ts';

const SHARED_RECORD_KEY = 'sagitta.session';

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
  SHARED_RECORD_KEY,
  sharedSchema,
);
const windowRecord = createStoredRecord(
  windowStorage,
  'sagitta.window',
  windowSchema,
);

let windowUserId: string | null = null;
let isApplyingStoredSession = false;

const SHARED_FIELDS = sharedSchema.keyof().options;

/** Writes only what changed, so that a window that is behind can't undo a lock or a newer sign-in. */
function saveSharedRecord(session: SessionState, previous: SessionState): void {
  const changedFields = SHARED_FIELDS.filter(
    (key) => session[key] !== previous[key],
  );
  if (isApplyingStoredSession || changedFields.length === 0) return;
  if (changedFields.includes('token')) {
    void sharedRecord.writeRecord(
      session.token ? sharedSchema.parse(session) : null,
    );
    return;
  }
  const changes = Object.fromEntries(
    changedFields.map((key) => [key, session[key]]),
  );
  void sharedRecord.updateRecord((stored) =>
    stored?.token === session.token ? { ...stored, ...changes } : stored,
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
  void windowRecord.writeRecord(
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
  const shared = await sharedRecord.readRecord();
  if (!shared) return applyStoredSession(null);
  const { tenantId: _otherTenantId, ...changes } = shared;
  applyStoredSession(changes);
}

/** Signs out the other windows, and leaves this one's state as it is. */
export async function removeSharedSession(): Promise<void> {
  await sharedRecord.writeRecord(null);
}

/** Reads the stored session. From then on, changes are stored and follow between windows. */
export async function restoreSession(): Promise<void> {
  await restoreServerUrl();
  const [shared, stored, isIdle] = await Promise.all([
    sharedRecord.readRecord(),
    windowRecord.readRecord(),
    isIdleInEveryWindow(),
  ]);
  const own = stored?.userId === shared?.profile?.userId ? stored : null;
  windowUserId = stored?.userId ?? null;

  useSessionStore.subscribe(saveSharedRecord);
  useSessionStore.subscribe(saveWindowRecord);
  useSessionStore.subscribe(eraseEndedSession);
  subscribeToOtherWindows(SHARED_RECORD_KEY, () => void followOtherWindow());
  applyStoredSession(
    shared && {
      ...shared,
      tenantId: own?.tenantId ?? shared.tenantId,
      storageKey: own?.storageKey ?? null,
    },
  );
  if (isIdle) lockSession();
  useSessionStore.setState({ isRestored: true });
}
