import type { UserProfile } from '@sagitta/core/auth/schemas.ts';
import { create } from 'zustand';

export interface SessionState {
  token: string | null;
  profile: UserProfile | null;
  /** Each browser window has its own. */
  tenantId: string | null;
  /** The key of encryptedStorage. Null while the session is locked. */
  storageKey: string | null;
  /** The app is hidden, but stays mounted. */
  isLocked: boolean;
  /** The server has ended the session, so only signing in lifts `isLocked`. */
  isExpired: boolean;
  /** False until the stored session has been read. */
  isRestored: boolean;
}

const SIGNED_OUT = {
  token: null,
  profile: null,
  tenantId: null,
  storageKey: null,
  isLocked: false,
  isExpired: false,
};

/** services/session/sessionPersistence.ts stores it and shares it between windows. */
export const useSessionStore = create<SessionState>()(() => ({
  ...SIGNED_OUT,
  isRestored: false,
}));

const keyErasureListeners = new Set<() => unknown>();

/**
 * Calls `saveWork` just before a lock, an expiry or a sign-out erases the storage
 * key. It must start its encrypted writes before its first `await`.
 */
export function subscribeToKeyErasure(saveWork: () => unknown): () => void {
  keyErasureListeners.add(saveWork);
  return () => void keyErasureListeners.delete(saveWork);
}

/** Never rejects, because a failed save must not prevent a lock. */
export function saveOpenWork(): Promise<unknown> {
  return Promise.allSettled(
    [...keyErasureListeners].map(
      (saveWork) => new Promise((resolve) => resolve(saveWork())),
    ),
  );
}

/**
 * Applies a change of the session. A lock erases the storage key, and another
 * user starts without the previous user's key and tenant.
 */
export function updateSession(changes: Partial<SessionState>): void {
  const current = useSessionStore.getState();
  const isOtherUser =
    current.profile &&
    changes.profile &&
    changes.profile.userId !== current.profile.userId;
  const next = { ...current, ...(isOtherUser && SIGNED_OUT), ...changes };
  if (next.isLocked) next.storageKey = null;
  if (current.storageKey && next.storageKey !== current.storageKey) {
    void saveOpenWork();
  }
  useSessionStore.setState(next);
}

export function clearSession(): void {
  updateSession(SIGNED_OUT);
}

export function waitForSession(
  predicate: (session: SessionState) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    if (predicate(useSessionStore.getState())) return resolve();
    const unsubscribe = useSessionStore.subscribe((session) => {
      if (!predicate(session)) return;
      unsubscribe();
      resolve();
    });
  });
}

/** A new session of the same user, after an expiry, continues the previous one's work. */
export function hasUserChanged(
  session: SessionState,
  previous: SessionState,
): boolean {
  const isSameUser =
    session.token !== null &&
    session.profile !== null &&
    session.profile.userId === previous.profile?.userId;
  return session.token !== previous.token && !isSameUser;
}

/** Calls `listener` when the user or the tenant changes. Whatever holds tenant data clears it there. */
export function subscribeToScopeChange(listener: () => void): () => void {
  return useSessionStore.subscribe((session, previous) => {
    if (
      hasUserChanged(session, previous) ||
      session.tenantId !== previous.tenantId
    ) {
      listener();
    }
  });
}

export function subscribeToUnlock(listener: () => void): () => void {
  return useSessionStore.subscribe((session, previous) => {
    if (previous.isLocked && !session.isLocked && session.token) listener();
  });
}
