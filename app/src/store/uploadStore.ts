import { focusManager, onlineManager } from '@tanstack/react-query';
import i18next from 'i18next';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { blockPageUnload } from '../services/platform/blockPageUnload';
import { retainPickedFiles } from '../upload/files/retainPickedFiles.ts';
import { keepDeviceAwake } from '../services/platform/keepDeviceAwake.ts';
import type { UploadSnapshot, UploadTarget } from '../upload/queue/types.ts';
import { UploadQueue } from '../upload/queue/UploadQueue.ts';
import type { SelectedStudy } from '../upload/selection/groupStudies.ts';
import { createCaseTransport } from '../upload/transport/createCaseTransport.ts';
import { formatStudyName } from '../utils/caseLabels.ts';
import { createResourceToggle } from '../utils/createResourceToggle.ts';
import { showInfoToast, showSuccessToast } from '../utils/toasts.ts';
import {
  hasUserChanged,
  subscribeToUnlock,
  useSessionStore,
} from './sessionStore.ts';

/** Changes within this time share one render. */
const PUBLISH_DELAY_MS = 150;

const useUploadStore = create<{ uploads: UploadSnapshot[] }>()(() => ({
  uploads: [],
}));

let publishTimer: ReturnType<typeof setTimeout> | undefined;

/** It lives outside React, so it runs on through navigation, the idle lock and a tenant switch. */
export const uploadQueue = new UploadQueue(createCaseTransport, () => {
  publishTimer ??= setTimeout(publishUploads, PUBLISH_DELAY_MS);
});

function publishUploads(): void {
  clearTimeout(publishTimer);
  publishTimer = undefined;
  useUploadStore.setState({ uploads: uploadQueue.listSnapshots() });
}

export function isUploadRunning({ phase }: UploadSnapshot): boolean {
  return ['sending', 'reconnecting', 'awaitsStorage'].includes(phase);
}

export function isUploadUnfinished({ phase }: UploadSnapshot): boolean {
  return phase !== 'complete' && phase !== 'discarded';
}

export function startUpload(target: UploadTarget, study: SelectedStudy): void {
  uploadQueue.addStudy(target, study);
  publishUploads();
}

export function listUnfinishedUploads(): UploadSnapshot[] {
  return useUploadStore.getState().uploads.filter(isUploadUnfinished);
}

/** The uploads of the current tenant, oldest first. */
export function useUploads(): UploadSnapshot[] {
  const tenantId = useSessionStore((session) => session.tenantId);
  return useUploadStore(
    useShallow(({ uploads }) =>
      uploads.filter((upload) => upload.tenantId === tenantId),
    ),
  );
}

export function useHasUnfinishedUpload(caseId: string): boolean {
  return useUploadStore(({ uploads }) =>
    uploads.some(
      (upload) =>
        upload.caseSummary.id === caseId && isUploadUnfinished(upload),
    ),
  );
}

/** Holds a resource for as long as any upload satisfies `predicate`. */
function holdResourceWhile(
  predicate: (upload: UploadSnapshot) => boolean,
  acquireResource: () => () => void,
): void {
  const setHeld = createResourceToggle(acquireResource);
  useUploadStore.subscribe(({ uploads }) => setHeld(uploads.some(predicate)));
}

holdResourceWhile(isUploadUnfinished, blockPageUnload);
holdResourceWhile(isUploadUnfinished, retainPickedFiles);
holdResourceWhile(isUploadRunning, keepDeviceAwake);

useUploadStore.subscribe(({ uploads }, previous) => {
  const { tenantId, isLocked } = useSessionStore.getState();
  if (isLocked) return;
  const runningIds = previous.uploads
    .filter(isUploadRunning)
    .map(({ caseSummary }) => caseSummary.id);
  for (const upload of uploads) {
    const { caseSummary, phase } = upload;
    if (
      upload.tenantId !== tenantId ||
      isUploadRunning(upload) ||
      !runningIds.includes(caseSummary.id)
    )
      continue;
    const study = formatStudyName(caseSummary);
    if (phase === 'complete')
      showSuccessToast(i18next.t('upload.completeToast', { study }));
    else if (isUploadUnfinished(upload))
      showInfoToast(i18next.t('upload.attentionToast', { study }));
  }
});

useSessionStore.subscribe((session, previous) => {
  if (hasUserChanged(session, previous)) {
    uploadQueue.removeAllUploads();
    publishUploads();
  }
});

subscribeToUnlock(() => uploadQueue.skipBackoffs());
for (const manager of [onlineManager, focusManager]) {
  manager.subscribe(
    (isAvailable: boolean) => isAvailable && uploadQueue.skipBackoffs(),
  );
}
