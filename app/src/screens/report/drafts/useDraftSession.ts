import { useFocusEffect } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useState } from 'react';
import { useStore } from 'zustand';
import { subscribeToUnlock } from '../../../store/sessionStore.ts';
import type { DraftSession } from './DraftSession.ts';
import { getDraftSession } from './draftSessions.ts';
import { subscribeToForeground } from '../../../services/platform/subscribeToForeground';

/** Opens the case's draft for as long as the caller, which is keyed by case, is mounted. */
export function useDraftSession({ id, assignedAt }: Case): {
  session: DraftSession;
  isActiveView: boolean;
} {
  const [session] = useState(() => getDraftSession(id));
  const viewId = useId();

  useEffect(() => {
    void session.openDraft();
    const refreshIf = (condition: boolean): void => {
      if (condition) void session.refreshDraft();
    };
    const unsubscribers = [
      subscribeToForeground(refreshIf),
      onlineManager.subscribe(refreshIf),
      subscribeToUnlock(() => refreshIf(true)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    // A case that was reassigned and came back has to be opened again.
  }, [session, assignedAt]);

  useFocusEffect(
    useCallback(() => {
      session.store.setState({ activeViewId: viewId });
      return () => void session.saveNow();
    }, [session, viewId]),
  );
  const isActiveView = useStore(
    session.store,
    (state) => state.activeViewId === viewId,
  );
  return { session, isActiveView };
}
