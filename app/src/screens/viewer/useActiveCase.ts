import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { viewerWindow } from '../../services/platform/viewerWindow';
import type { ActiveCase } from '../../services/platform/ViewerWindow.types.ts';
import { useMember } from '../../store/memberContext.ts';
import { activeCaseIdStore } from '../../store/viewerStore.ts';

const focusedCases = new Set<ActiveCase>();

/** Deferred, so that going between two screens of one case doesn't blank the second window. */
function scheduleAnnouncement(): void {
  queueMicrotask(() => {
    const activeCase = [...focusedCases].pop() ?? null;
    viewerWindow.announceCase(activeCase);
    activeCaseIdStore.setState(activeCase?.caseId ?? null);
  });
}

/** Makes this the case of the second window, and the one that prefetching skips, while the calling screen is focused. */
export function useActiveCase(caseId: string): void {
  const { tenantId } = useMember();
  useFocusEffect(
    useCallback(() => {
      const activeCase = { tenantId, caseId };
      focusedCases.add(activeCase);
      scheduleAnnouncement();
      return () => {
        focusedCases.delete(activeCase);
        scheduleAnnouncement();
      };
    }, [tenantId, caseId]),
  );
}
