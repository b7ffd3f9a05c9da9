// Stored records are only a fallback for a call that can't reach the server. They
// are never shown ahead of a call, so each online read is authorized and audited.
import { accessSchema } from '@sagitta/core/tenants/access.ts';
import type { OwnMembership } from '@sagitta/core/tenants/schemas.ts';
import type {
  InfiniteData,
  Query,
  QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import createLimit from 'p-limit';
import { create } from 'zustand';
import { useSessionStore } from '../../store/sessionStore.ts';
import { hasErrorCode, isConnectionError } from '../api/ApiError.ts';
import { queryClient } from '../api/queryClient.ts';
import { enableOfflineStart } from '../platform/enableOfflineStart';
import { cacheStorage } from '../session/encryptedStorage.ts';
import { RecordCache } from './RecordCache.ts';
import {
  getRecordAddress,
  MEMBERSHIPS_KEY,
  type RecordAddress,
} from './recordKeys.ts';

const MAX_STORED_PAGES = 4;

const recordCache = new RecordCache(cacheStorage, MEMBERSHIPS_KEY);
const restoredQueries = new Set<Query>();
const enqueueTask = createLimit(1);

/** Whether a mounted screen shows a stored record. */
export const useShowsStoredRecords = create<boolean>()(() => false);

function updateStoredRecordFlag(): void {
  useShowsStoredRecords.setState(
    [...restoredQueries].some((query) => query.isActive()),
  );
}

/** Runs in call order, unless the session has ended. Without working storage, nothing is cached. */
function enqueueOperation(
  operation: (isSessionOpen: () => boolean) => Promise<unknown>,
): void {
  const { token } = useSessionStore.getState();
  const isSameSession = (): boolean =>
    useSessionStore.getState().token === token;
  const isSessionOpen = (): boolean =>
    isSameSession() && useSessionStore.getState().storageKey !== null;
  enqueueTask(async () => {
    if (isSameSession()) await operation(isSessionOpen);
  }).catch(() => undefined);
}

function serializeData(data: unknown): string {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return JSON.stringify(
    pages
      ? {
          pages: pages.slice(0, MAX_STORED_PAGES),
          pageParams: pageParams?.slice(0, MAX_STORED_PAGES),
        }
      : data,
  );
}

function parseData(text: string): unknown {
  const data = JSON.parse(text) as Partial<InfiniteData<unknown>>;
  // JSON has turned the first page's undefined cursor into null.
  if (data.pageParams) data.pageParams[0] = undefined;
  return data;
}

function describeAccess(membershipsText: string): string {
  const { items } = JSON.parse(membershipsText) as { items: OwnMembership[] };
  return JSON.stringify(
    items.map((item) => [item.tenantId, accessSchema.safeParse(item).data]),
  );
}

function saveQuery({ state: { data } }: Query, { key }: RecordAddress): void {
  enqueueOperation(async (isSessionOpen) => {
    const text = serializeData(data);
    const previousText =
      key === MEMBERSHIPS_KEY && (await recordCache.readRecord(key));
    if (previousText && describeAccess(previousText) !== describeAccess(text))
      await recordCache.removeRecords('');
    await recordCache.writeRecord(key, text, isSessionOpen);
  });
}

function restoreQuery(query: Query, { key }: RecordAddress): void {
  enqueueOperation(async (isSessionOpen) => {
    if (query.state.data !== undefined) return;
    const text = await recordCache.readRecord(key);
    if (text === null || !isSessionOpen() || query.state.data !== undefined)
      return;
    restoredQueries.add(query);
    // It stays failed and stale, so the next occasion refetches it.
    query.setState({ data: parseData(text) });
  });
}

function handleFailure(query: Query, address: RecordAddress): void {
  const { error } = query.state;
  if (isConnectionError(error)) {
    restoreQuery(query, address);
  } else if (hasErrorCode(error, 'forbidden', 'not_a_member')) {
    enqueueOperation(() => recordCache.removeRecords(''));
  } else if (hasErrorCode(error, 'not_found')) {
    for (const prefix of address.dependentPrefixes)
      enqueueOperation(() => recordCache.removeRecords(prefix));
  }
  // The copy in memory would reappear once a later refetch fails to connect.
  if (hasErrorCode(error, 'forbidden', 'not_a_member', 'not_found')) {
    restoredQueries.delete(query);
    query.setState({ data: undefined });
  }
}

function handleQueryEvent(event: QueryCacheNotifyEvent): void {
  const query = event.query as Query;
  const actionType = event.type === 'updated' ? event.action.type : null;
  const address =
    (actionType === 'success' || actionType === 'error') &&
    getRecordAddress(query.queryKey);
  if (address)
    (actionType === 'success' ? saveQuery : handleFailure)(query, address);
  if (actionType === 'success' || event.type === 'removed')
    restoredQueries.delete(query);
  // The other events are sent during rendering.
  if (
    ['updated', 'removed', 'observerAdded', 'observerRemoved'].includes(
      event.type,
    )
  )
    updateStoredRecordFlag();
}

export function startOfflineCache(): void {
  enableOfflineStart();
  queryClient.getQueryCache().subscribe(handleQueryEvent);
}
