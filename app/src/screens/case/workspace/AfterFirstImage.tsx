import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useCaseQuery } from '../../../services/caseService.ts';
import { getViewerStore } from '../../../store/viewerStore.ts';

/** A slow or failed image must not keep the reader from the report. */
const TIMEOUT_MS = 500;

interface AfterFirstImageProps {
  caseId: string;
  skeleton?: ReactNode;
  children: ReactNode;
}

/**
 * Mounts `children` once the first image is drawn, so that neither their rendering
 * nor their requests delay it, and once a prefetched case has been fetched anew.
 */
export function AfterFirstImage({
  caseId,
  skeleton,
  children,
}: AfterFirstImageProps): ReactNode {
  const isSettled = useStore(
    getViewerStore(caseId),
    (state) => state.isFirstFrameSettled,
  );
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(() => setHasTimedOut(true), TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isSettled]);
  const isFetched = useCaseQuery(caseId, { enabled: false }).data !== undefined;
  const isReady = useDeferredValue(
    isFetched && (isSettled || hasTimedOut),
    null,
  );
  if (isReady === null) return null;
  return isReady ? children : skeleton;
}
