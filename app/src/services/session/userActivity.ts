import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { IDLE_LOCK_TIMEOUT_MS } from '@sagitta/core/auth/sessionLimits.ts';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { z } from 'zod';
import { updateSession, useSessionStore } from '../../store/sessionStore.ts';
import { isConnectionError } from '../api/ApiError.ts';
import { callApi } from '../api/client.ts';
import { secureStorage } from '../platform/secureStorage';
import { subscribeToUserInput } from '../platform/userInput';
import { createStoredRecord } from './createStoredRecord.ts';

const CHECK_INTERVAL_MS = 1000;
const REPORT_INTERVAL_MS = 15_000;

/** The last input in any window, which also outlasts a restart. */
const activityRecord = createStoredRecord(
  secureStorage,
  'sagitta.activity',
  z.number(),
);

// Times are on the device's wall clock, because timers stop while it sleeps.
let lastInputTime = 0;
let lastReportTime = 0;
let hasUnreportedInput = false;
let hasUnreportedLock = false;

function isUnlocked(): boolean {
  const { token, isLocked } = useSessionStore.getState();
  return token !== null && !isLocked;
}

/** Absolute, so that setting the clock back doesn't postpone the lock. */
function getElapsedMs(time: number): number {
  return Math.abs(Date.now() - time);
}

function isIdleInThisWindow(): boolean {
  return getElapsedMs(lastInputTime) >= IDLE_LOCK_TIMEOUT_MS;
}

export async function isIdleInEveryWindow(): Promise<boolean> {
  if (!isIdleInThisWindow()) return false;
  const sharedInputTime = await activityRecord.readRecord();
  // Without any record of input, only the server can tell.
  if (isIdleInThisWindow())
    lastInputTime = sharedInputTime ?? (lastInputTime || Date.now());
  return isIdleInThisWindow();
}

/** Starts a new idle period, as the server does at a sign-in or an unlock. */
export function resetIdlePeriod(): void {
  lastInputTime = Date.now();
  void activityRecord.writeRecord(lastInputTime);
}

function reportLock(): void {
  hasUnreportedLock = false;
  if (!useSessionStore.getState().isLocked) return;
  callApi(authRoutes.lockSession, {}).catch((error: unknown) => {
    hasUnreportedLock = isConnectionError(error);
  });
}

/** Locks every window at once, and the server's session as soon as it is reachable. */
export function lockSession(): void {
  if (!isUnlocked()) return;
  updateSession({ isLocked: true });
  reportLock();
}

function reportInputIfDue(): void {
  if (
    !hasUnreportedInput ||
    getElapsedMs(lastReportTime) < REPORT_INTERVAL_MS
  ) {
    return;
  }
  hasUnreportedInput = false;
  lastReportTime = Date.now();
  void activityRecord.writeRecord(lastInputTime);
  const body = { idleMs: Math.round(getElapsedMs(lastInputTime)) };
  callApi(authRoutes.reportActivity, { body }).catch(() => {
    hasUnreportedInput = true;
  });
}

async function checkIdleTime(): Promise<void> {
  if (hasUnreportedLock && onlineManager.isOnline()) reportLock();
  if (!isUnlocked()) return;
  if (await isIdleInEveryWindow()) lockSession();
  else reportInputIfDue();
}

/** Postpones the idle lock. Cheap enough for every event of a gesture. Never call it from a timer. */
export function recordUserActivity(): void {
  if (!isUnlocked()) return;
  // Input that wakes a sleeping device arrives before the timer does.
  if (isIdleInThisWindow()) return void checkIdleTime();
  lastInputTime = Date.now();
  hasUnreportedInput = true;
  reportInputIfDue();
}

/** Reports input and locks an idle session, until the returned function is called. */
export function monitorUserActivity(): () => void {
  const timer = setInterval(() => void checkIdleTime(), CHECK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener(
    'change',
    () => void checkIdleTime(),
  );
  const unsubscribeFromInput = subscribeToUserInput(recordUserActivity);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
    unsubscribeFromInput();
  };
}
