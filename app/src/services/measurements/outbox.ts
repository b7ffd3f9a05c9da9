// A change is shown at once, and stays here, and encrypted on the device, until
// the server has it.
import { measurementRoutes } from '@sagitta/core/measurements/routes.ts';
import type { Measurement } from '@sagitta/core/measurements/schemas.ts';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import {
  subscribeToScopeChange,
  useSessionStore,
} from '../../store/sessionStore.ts';
import { createResourceToggle } from '../../utils/createResourceToggle.ts';
import { hasErrorCode, isTransientError } from '../api/ApiError.ts';
import { callApi } from '../api/client.ts';
import { buildQueryKey, queryClient } from '../api/queryClient.ts';
import { blockPageUnload } from '../platform/blockPageUnload';
import { draftStorage } from '../session/encryptedStorage.ts';

const RETRY_DELAY_MS = 5000;

export interface PendingChange {
  measurement: Measurement;
  /** A `local` measurement is never sent, because its user may not save. */
  action: 'save' | 'delete' | 'local';
  /** Why the last attempt failed. */
  error?: unknown;
}

/** The latest change of each measurement, by its id. */
export const useOutboxStore = create<Record<string, PendingChange>>()(
  () => ({}),
);

const sendingIds = new Set<string>();
let retryTimer: ReturnType<typeof setTimeout> | undefined;
const setUnloadBlocked = createResourceToggle(blockPageUnload);
let isRestored = false;

function getStorageName(measurementId = ''): string {
  return `measurement.${useSessionStore.getState().tenantId}.${measurementId}`;
}

/** With full or failing storage, a change is still sent from memory, and a failed send is shown. */
function ignoreStorageError(): void {}

export function applyChange(
  measurements: Measurement[],
  { measurement, action }: PendingChange,
): Measurement[] {
  if (action === 'delete')
    return measurements.filter(({ id }) => id !== measurement.id);
  return measurements.some(({ id }) => id === measurement.id)
    ? measurements.map((item) =>
        item.id === measurement.id ? measurement : item,
      )
    : [...measurements, measurement];
}

export function discardChange(measurementId: string): void {
  const { [measurementId]: _discarded, ...otherChanges } =
    useOutboxStore.getState();
  useOutboxStore.setState(otherChanges, true);
  draftStorage
    .removeItem(getStorageName(measurementId))
    .catch(ignoreStorageError);
}

function confirmChange(change: PendingChange): void {
  const { id, caseId } = change.measurement;
  const queryKey = buildQueryKey(measurementRoutes.listMeasurements, {
    params: { id: caseId },
  });
  // A list in flight may predate the change.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<{ items: Measurement[] }>(queryKey, (list) => ({
    items: applyChange(list?.items ?? [], change),
  }));
  discardChange(id);
  void queryClient.invalidateQueries({ queryKey });
}

function recordFailure(change: PendingChange, error: unknown): void {
  const { id } = change.measurement;
  if (
    change.action === 'delete' &&
    hasErrorCode(error, 'not_found', 'forbidden')
  )
    return discardChange(id);
  useOutboxStore.setState({ [id]: { ...change, error } });
  if (isTransientError(error))
    retryTimer ??= setTimeout(retryChanges, RETRY_DELAY_MS);
}

/** One request per measurement at a time, so that its changes reach the server in order. */
async function sendChange(id: string): Promise<void> {
  const change = useOutboxStore.getState()[id];
  if (!change || change.action === 'local' || sendingIds.has(id)) return;
  const params = { id, caseId: change.measurement.caseId };
  sendingIds.add(id);
  const [outcome] = await Promise.allSettled([
    change.action === 'save'
      ? callApi(measurementRoutes.saveMeasurement, {
          params,
          body: change.measurement,
        })
      : callApi(measurementRoutes.deleteMeasurement, { params }),
  ]);
  sendingIds.delete(id);
  if (useOutboxStore.getState()[id] !== change) await sendChange(id);
  else if (outcome.status === 'fulfilled') confirmChange(change);
  else recordFailure(change, outcome.reason);
}

export function retryChanges(): void {
  clearTimeout(retryTimer);
  retryTimer = undefined;
  for (const id of Object.keys(useOutboxStore.getState())) void sendChange(id);
}

export function enqueueChange(change: PendingChange): void {
  const { id } = change.measurement;
  useOutboxStore.setState({ [id]: change });
  if (change.action === 'local') return;
  draftStorage
    .writeItem(getStorageName(id), JSON.stringify(change))
    .catch(ignoreStorageError);
  void sendChange(id);
}

/** Resumes what a reload, a crash or a sign-out left unsent. */
async function restoreChanges(): Promise<void> {
  for (const name of await draftStorage.listNames(getStorageName())) {
    const text = await draftStorage.readItem(name);
    if (!text) continue;
    const change = JSON.parse(text) as PendingChange;
    const { id } = change.measurement;
    if (name === getStorageName(id) && !useOutboxStore.getState()[id])
      enqueueChange(change);
  }
}

subscribeToScopeChange(() => {
  isRestored = false;
  useOutboxStore.setState({}, true);
  retryChanges();
});

useSessionStore.subscribe(({ tenantId, storageKey }) => {
  if (isRestored || !tenantId || !storageKey) return;
  isRestored = true;
  restoreChanges().catch(() => (isRestored = false));
});

onlineManager.subscribe((isOnline) => isOnline && retryChanges());

useOutboxStore.subscribe((changes) => {
  setUnloadBlocked(Object.values(changes).some(({ error }) => error));
});
