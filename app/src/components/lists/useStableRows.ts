import { useCallback, useEffect, useRef, useState } from 'react';
import { hasDisplacedRow, mergeRowsInPlace } from './rowOrder.ts';

/** How long the order is held after the last touch or mouse movement. */
const HOLD_DURATION_MS = 2500;
/** A press this soon after rows have moved was aimed at their previous positions. */
const PRESS_BLOCK_DURATION_MS = 500;

export interface StableRows<Item> {
  rows: Item[] | undefined;
  hasPendingOrder: boolean;
  blocksPresses: boolean;
  reportRowMovement: () => void;
  holdOrder: () => void;
  releaseOrder: () => void;
}

/**
 * Keeps live rows from moving under a pointer; see StableRowsArea. A change of
 * `listKey` is the user's own change of list, which applies at once.
 */
export function useStableRows<Item extends { id: string }>(
  latestRows: Item[] | undefined,
  listKey = '',
): StableRows<Item> {
  const [isHeld, setIsHeld] = useState(false);
  const [shown, setShown] = useState({
    rows: latestRows,
    latestRows,
    listKey,
    isHeld,
  });
  const [recentMovementCount, setRecentMovementCount] = useState(0);
  const releaseTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const isSameList = shown.listKey === listKey;
  if (
    !isSameList ||
    shown.latestRows !== latestRows ||
    shown.isHeld !== isHeld
  ) {
    const rows =
      isSameList && isHeld && shown.rows && latestRows
        ? mergeRowsInPlace(shown.rows, latestRows)
        : latestRows;
    setShown({ rows, latestRows, listKey, isHeld });
    if (isSameList && hasDisplacedRow(shown.rows, rows))
      setRecentMovementCount(recentMovementCount + 1);
  }

  useEffect(() => {
    if (recentMovementCount === 0) return;
    const timer = setTimeout(
      () => setRecentMovementCount(0),
      PRESS_BLOCK_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [recentMovementCount]);
  useEffect(() => () => clearTimeout(releaseTimerRef.current), []);

  const reportRowMovement = useCallback(
    () => setRecentMovementCount((count) => count + 1),
    [],
  );
  const releaseOrder = (): void => setIsHeld(false);
  return {
    rows: shown.rows,
    hasPendingOrder: hasDisplacedRow(shown.rows, latestRows),
    blocksPresses: recentMovementCount > 0,
    reportRowMovement,
    releaseOrder,
    holdOrder: () => {
      setIsHeld(true);
      clearTimeout(releaseTimerRef.current);
      releaseTimerRef.current = setTimeout(releaseOrder, HOLD_DURATION_MS);
    },
  };
}
