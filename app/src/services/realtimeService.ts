import type {
  ClientEvents,
  ServerEventName,
  ServerEventPayloads,
  ServerEvents,
} from '@sagitta/core/api/realtimeEvents.ts';
import {
  REFETCH_DELAY_MS,
  RefetchLimiter,
} from '@sagitta/core/api/refetchLimits.ts';
import { focusManager, onlineManager, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { io, type Socket } from 'socket.io-client';
import { useSessionStore } from '../store/sessionStore.ts';
import { queryClient } from './api/queryClient.ts';
import { recheckConnectivity } from './connectivityService.ts';
import { getServerUrl } from './platform/serverUrl';

const RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

type AppSocket = Socket<ServerEvents, ClientEvents>;

/** The connected socket, if it has a tenant. */
let tenantSocket: AppSocket | undefined;
/** The number of mounted screens of each case. */
const caseScreenCounts = new Map<string, number>();

const outdatedQueries = new Set<Query>();
const refetchLimiters = new WeakMap<Query, RefetchLimiter>();
let refetchTimer: ReturnType<typeof setTimeout> | undefined;

type EventListener = (eventName: ServerEventName, payload: unknown) => void;
const eventListeners = new Set<EventListener>();

/** Returns a function that ends the subscription. */
export function subscribeToServerEvent<Name extends ServerEventName>(
  eventName: Name,
  handleEvent: (payload: ServerEventPayloads[Name]) => void,
): () => void {
  const listener: EventListener = (receivedName, payload) => {
    if (receivedName !== eventName) return;
    handleEvent(payload as ServerEventPayloads[Name]);
  };
  eventListeners.add(listener);
  return () => void eventListeners.delete(listener);
}

/** Returns false if an outdated query has to wait. */
function admitRefetch(query: Query): boolean {
  const { state, meta } = query;
  // A response in flight may predate the event.
  if (state.fetchStatus !== 'idle') return false;
  if (
    meta?.caseId ||
    !meta?.refetchOn?.includes('case:updated') ||
    !query.isActive()
  ) {
    return true;
  }
  const limiter = refetchLimiters.get(query) ?? new RefetchLimiter();
  refetchLimiters.set(query, limiter);
  return limiter.takeToken(performance.now());
}

/** The connection that follows an unlock refetches everything. */
function isBlockedByLock({ meta }: Query): boolean {
  return useSessionStore.getState().isLocked && !meta?.allowsLockedSession;
}

function scheduleRefetch(predicate: (query: Query) => boolean): void {
  for (const query of queryClient.getQueryCache().findAll({ predicate })) {
    if (!isBlockedByLock(query)) outdatedQueries.add(query);
  }
  if (outdatedQueries.size === 0) return;
  refetchTimer ??= setTimeout(() => {
    refetchTimer = undefined;
    const queries = new Set(outdatedQueries);
    outdatedQueries.clear();
    scheduleRefetch(
      (query) =>
        queries.has(query) && !admitRefetch(query) && queries.delete(query),
    );
    void queryClient.invalidateQueries({
      predicate: (query) => queries.has(query) && !isBlockedByLock(query),
    });
  }, REFETCH_DELAY_MS);
}

function handleServerEvent(
  eventName: ServerEventName,
  { caseId }: { caseId?: string },
): void {
  scheduleRefetch(
    ({ meta }) =>
      Boolean(meta?.refetchOn?.includes(eventName)) &&
      (!meta?.caseId || meta.caseId === caseId),
  );
}

function joinCaseRoom(caseId: string): void {
  tenantSocket?.emit('join', caseId, (isJoined) => {
    // Fetches what was written before the room was joined, or reveals the refusal.
    handleServerEvent(isJoined ? 'message:new' : 'case:updated', { caseId });
  });
}

/** Returns a function that closes the connection. */
function openConnection(token: string, tenantId: string | null): () => void {
  const socket: AppSocket = io(getServerUrl(), {
    transports: ['websocket'],
    auth: { token, tenantId },
    forceNew: true,
    reconnectionDelay: RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let refusalCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleConnectionEnd(): void {
    tenantSocket = undefined;
    recheckConnectivity();
    if (socket.active) return;
    // The server closed or refused the socket, which Socket.IO doesn't retry.
    // The refetch reveals an ended session or a changed membership.
    handleServerEvent('account:updated', {});
    reconnectTimer = setTimeout(
      () => socket.connect(),
      Math.min(
        RECONNECT_DELAY_MS * 2 ** refusalCount++,
        MAX_RECONNECT_DELAY_MS,
      ),
    );
  }

  /** Skips the rest of the backoff when the network or the user returns. */
  function reconnectNow(isAvailable: boolean): void {
    if (!isAvailable || socket.connected) return;
    clearTimeout(reconnectTimer);
    socket.disconnect().connect();
  }

  const unsubscribeOnline = onlineManager.subscribe(reconnectNow);
  const unsubscribeFocus = focusManager.subscribe(reconnectNow);
  socket.onAny(handleServerEvent);
  socket.onAny((eventName: ServerEventName, payload: unknown) => {
    for (const listener of eventListeners) listener(eventName, payload);
  });
  socket.on('case:left', (payload) =>
    handleServerEvent('case:updated', payload),
  );
  socket.on('connect', () => {
    refusalCount = 0;
    tenantSocket = tenantId ? socket : undefined;
    for (const caseId of caseScreenCounts.keys()) joinCaseRoom(caseId);
    recheckConnectivity();
    scheduleRefetch(({ meta }) => meta?.refetchOn !== undefined);
  });
  socket.on('disconnect', handleConnectionEnd);
  socket.on('connect_error', handleConnectionEnd);
  return () => {
    unsubscribeOnline();
    unsubscribeFocus();
    clearTimeout(reconnectTimer);
    tenantSocket = undefined;
    socket.off().close();
  };
}

/**
 * Refetches the queries whose `meta.refetchOn` names an event. A locked session
 * connects without its tenant, for alerts only.
 */
export function useRealtimeUpdates(): void {
  const { token, tenantId, isLocked, isExpired } = useSessionStore();
  useEffect(
    () =>
      token && !isExpired
        ? openConnection(token, isLocked ? null : tenantId)
        : undefined,
    [token, tenantId, isLocked, isExpired],
  );
}

/** Stays in the case's room, across reconnects, while the caller is mounted. */
export function useCaseRoom(caseId: string | undefined): void {
  useEffect(() => {
    if (!caseId) return;
    const screenCount = caseScreenCounts.get(caseId) ?? 0;
    caseScreenCounts.set(caseId, screenCount + 1);
    if (screenCount === 0) joinCaseRoom(caseId);
    return () => {
      const remainingCount = (caseScreenCounts.get(caseId) ?? 0) - 1;
      if (remainingCount > 0) {
        caseScreenCounts.set(caseId, remainingCount);
      } else {
        caseScreenCounts.delete(caseId);
        tenantSocket?.emit('leave', caseId);
      }
    };
  }, [caseId]);
}
