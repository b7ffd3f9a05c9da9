// A sent message stays here, and encrypted on the device, until the server has
// it or its author deletes it.
import { messageRoutes } from '@sagitta/core/messages/routes.ts';
import type {
  Message,
  MessageContent,
} from '@sagitta/core/messages/schemas.ts';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import createLimit from 'p-limit';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMember } from '../../store/memberContext.ts';
import {
  subscribeToScopeChange,
  subscribeToUnlock,
  useSessionStore,
} from '../../store/sessionStore.ts';
import { isTransientError } from '../api/ApiError.ts';
import { callApi } from '../api/client.ts';
import { invalidateRoutes } from '../api/queryClient.ts';
import { blockPageUnload } from '../platform/blockPageUnload';
import { draftStorage } from '../session/encryptedStorage.ts';

const RETRY_DELAY_MS = 10_000;

interface StoredMessage extends MessageContent {
  id: string;
  caseId: string;
  queuedAt: number;
}

export interface OutgoingMessage extends StoredMessage {
  /** Why the last attempt failed. */
  error?: unknown;
  isSending?: boolean;
  /** The device's storage refused it, so closing the page would lose it. */
  isOnlyInMemory?: boolean;
  /** The server's copy, which is shown until the chat's list has caught up. */
  sentMessage?: Message;
}

/** Oldest first. */
const useOutboxStore = create<{ messages: OutgoingMessage[] }>()(() => ({
  messages: [],
}));

let retryTimer: ReturnType<typeof setTimeout> | undefined;
const enqueueTask = createLimit(1);

function getStorageName(messageId = ''): string {
  return `message.${useSessionStore.getState().tenantId}.${messageId}`;
}

function listUnsentMessages(): OutgoingMessage[] {
  return useOutboxStore
    .getState()
    .messages.filter((message) => !message.sentMessage);
}

function updateMessage(id: string, changes: Partial<OutgoingMessage>): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.id === id ? { ...message, ...changes } : message,
    ),
  }));
}

/** A copy that can't be removed is sent again after a restart, which the server ignores. */
function removeStoredCopy(storageName: string): void {
  draftStorage.removeItem(storageName).catch(() => undefined);
}

/** Returns false if the server can't be reached. */
async function sendMessage({
  id,
  caseId,
  text,
  frame,
}: OutgoingMessage): Promise<boolean> {
  const storageName = getStorageName(id);
  updateMessage(id, { isSending: true });
  try {
    const sentMessage = await callApi(messageRoutes.sendMessage, {
      params: { id: caseId },
      body: { id, text, frame },
    });
    updateMessage(id, { sentMessage, isSending: false, error: undefined });
    removeStoredCopy(storageName);
    invalidateRoutes(messageRoutes.listMessages);
    return true;
  } catch (error) {
    updateMessage(id, { isSending: false, error });
    if (!isTransientError(error)) return true;
    // The later messages wait, so that they arrive in the order written.
    for (const later of listUnsentMessages())
      updateMessage(later.id, { error: later.error ?? error });
    return false;
  }
}

/** Sends one message at a time, except those that the server has refused. */
function flushOutbox(): void {
  void enqueueTask(async () => {
    clearTimeout(retryTimer);
    while (!useSessionStore.getState().isLocked) {
      const message = listUnsentMessages().find(
        ({ error }) => !error || isTransientError(error),
      );
      if (!message) return;
      if (await sendMessage(message)) continue;
      retryTimer = setTimeout(flushOutbox, RETRY_DELAY_MS);
      return;
    }
  });
}

export function enqueueMessage(caseId: string, content: MessageContent): void {
  const id = randomUUID();
  const message = { ...content, id, caseId, queuedAt: Date.now() };
  useOutboxStore.setState(({ messages }) => ({
    messages: [...messages, message],
  }));
  draftStorage
    .writeItem(getStorageName(id), JSON.stringify(message))
    .catch(() => updateMessage(id, { isOnlyInMemory: true }));
  flushOutbox();
}

export function retryMessage(id: string): void {
  updateMessage(id, { error: undefined });
  flushOutbox();
}

export function discardMessage(id: string): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.id !== id),
  }));
  removeStoredCopy(getStorageName(id));
}

async function restoreMessages(signal: AbortSignal): Promise<void> {
  const names = await draftStorage.listNames(getStorageName());
  const texts = await Promise.all(names.map(draftStorage.readItem));
  if (signal.aborted) return;
  const { messages } = useOutboxStore.getState();
  const restored = texts
    .filter((text) => text !== null)
    .map((text) => JSON.parse(text) as StoredMessage)
    .filter(({ id }) => !messages.some((message) => message.id === id))
    .sort((a, b) => a.queuedAt - b.queuedAt);
  useOutboxStore.setState({ messages: [...restored, ...messages] });
  flushOutbox();
}

export function useOutgoingMessages(
  predicate: (message: OutgoingMessage) => unknown,
): OutgoingMessage[] {
  return useOutboxStore(
    useShallow(({ messages }) => messages.filter(predicate)),
  );
}

/** Resumes what a reload, a crash, a sign-out or a tenant switch left unsent. */
export function useMessageOutbox(): void {
  const { tenantId, userId } = useMember();
  useEffect(() => {
    const controller = new AbortController();
    // Unreadable storage keeps its messages for the next start.
    restoreMessages(controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [tenantId, userId]);
  const hasUnstoredMessage =
    useOutgoingMessages(
      (message) => message.isOnlyInMemory && !message.sentMessage,
    ).length > 0;
  useEffect(
    () => (hasUnstoredMessage ? blockPageUnload() : undefined),
    [hasUnstoredMessage],
  );
}

subscribeToScopeChange(() => useOutboxStore.setState({ messages: [] }));
subscribeToUnlock(flushOutbox);
onlineManager.subscribe((isOnline) => isOnline && flushOutbox());
