import { messageRoutes } from '@sagitta/core/messages/routes.ts';
import {
  MAX_UNREAD_BATCH_SIZE,
  type Message,
} from '@sagitta/core/messages/schemas.ts';
import { useQuery } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import { useEffect } from 'react';
import { callApi } from './api/client.ts';
import { usePagedQuery, type PagedQuery } from './api/hooks.ts';
import { buildQueryKey, queryClient } from './api/queryClient.ts';
import { useIsOnline } from './connectivityService.ts';

const { listMessages, countUnreadMessages, markMessagesRead } = messageRoutes;

const BATCH_DELAY_MS = 100;

/** The rows that appear within BATCH_DELAY_MS share one request. */
const unreadCountLoader = new DataLoader<string, number>(
  async (caseIds) => {
    const { items } = await callApi(countUnreadMessages, {
      body: { caseIds: [...caseIds] },
    });
    const counts = new Map(
      items.map((item) => [item.caseId, item.unreadCount]),
    );
    return caseIds.map((caseId) => counts.get(caseId) ?? 0);
  },
  {
    cache: false,
    maxBatchSize: MAX_UNREAD_BATCH_SIZE,
    batchScheduleFn: (loadBatch) => setTimeout(loadBatch, BATCH_DELAY_MS),
  },
);

/** Newest first. A refetch starts again from the newest page, so the list is always contiguous. */
export function useMessagesQuery(caseId: string): PagedQuery<Message> {
  return usePagedQuery(
    listMessages,
    { params: { id: caseId }, query: {} },
    { meta: { refetchOn: ['message:new'], caseId } },
  );
}

export function useUnreadMessageCount(caseId: string): number {
  const { data = 0 } = useQuery({
    queryKey: buildQueryKey(countUnreadMessages, { caseId }),
    queryFn: () => unreadCountLoader.load(caseId),
    placeholderData: 0,
    gcTime: 10_000,
    meta: { refetchOn: ['message:new', 'messages:read'], caseId },
  });
  return data;
}

/** `seenSequence` is that of the newest message on screen, and undefined while the user can't see it. */
export function useMarkMessagesRead(
  caseId: string,
  seenSequence: number | undefined,
): void {
  const unreadCount = useUnreadMessageCount(caseId);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (seenSequence === undefined || unreadCount === 0 || !isOnline) return;
    const queryKey = buildQueryKey(countUnreadMessages, { caseId });
    callApi(markMessagesRead, {
      params: { id: caseId },
      body: { sequence: seenSequence },
    })
      .then(() => queryClient.invalidateQueries({ queryKey }))
      // The messages stay unread until they are next seen.
      .catch(() => undefined);
  }, [caseId, seenSequence, unreadCount, isOnline]);
}
