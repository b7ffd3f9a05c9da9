import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { Manifest } from '@sagitta/core/imaging/manifest.ts';
import { createStore } from 'zustand';

interface PrefetchedCase {
  caseDetail: Case;
  manifest: Manifest;
}

/**
 * The reader's next case. It stays out of the query cache, so that opening it
 * always sends the requests that authorize and audit the view.
 */
export const prefetchStore = createStore<PrefetchedCase | null>(() => null);

export function findPrefetchedCase(caseId: string): PrefetchedCase | null {
  const prefetched = prefetchStore.getState();
  return prefetched?.caseDetail.id === caseId ? prefetched : null;
}
