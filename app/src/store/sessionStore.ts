import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStorage } from '../services/platform/secureStorage';

interface SessionState {
  token: string | null;
  tenantId: string | null;
  isLocked: boolean;
  /** False until the stored session has been read. */
  isRestored: boolean;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      token: null,
      tenantId: null,
      isLocked: false,
      isRestored: false,
    }),
    {
      name: 'sagitta.session',
      storage: createJSONStorage(() => secureStorage),
      partialize: ({ token, tenantId }) => ({ token, tenantId }),
      skipHydration: true,
    },
  ),
);

void Promise.resolve(useSessionStore.persist.rehydrate()).finally(() =>
  useSessionStore.setState({ isRestored: true }),
);

/** Calls `listener` when the session or the tenant changes. Whatever holds tenant data clears it there. */
export function subscribeToScopeChange(listener: () => void): () => void {
  return useSessionStore.subscribe((session, previous) => {
    if (
      session.token !== previous.token ||
      session.tenantId !== previous.tenantId
    ) {
      listener();
    }
  });
}
