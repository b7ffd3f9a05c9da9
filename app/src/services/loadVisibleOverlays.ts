import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import {
  getCurrentFrame,
  type ViewerStore,
} from '../viewer/state/viewerState.ts';
import { isTransientError } from './api/ApiError.ts';
import { callApi } from './api/client.ts';

/** Fast scrolling skips the images that it passes. */
const CHECK_DELAY_MS = 100;
const RETRY_DELAY_MS = 5000;

/** Adds the overlay planes of each image on screen to `store`, until the returned function is called. */
export function loadVisibleOverlays(store: ViewerStore): () => void {
  const requestedIds = new Set<string>();
  let isStopped = false;
  let checkTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadOverlays(instanceId: string): Promise<void> {
    requestedIds.add(instanceId);
    try {
      const overlays = await callApi(imagingRoutes.getInstanceOverlays, {
        params: { instanceId },
      });
      store.setState(({ overlaysByInstanceId }) => ({
        overlaysByInstanceId: {
          ...overlaysByInstanceId,
          [instanceId]: overlays,
        },
      }));
    } catch (error) {
      // Meanwhile the viewport says that the overlay isn't shown.
      if (!isTransientError(error)) return;
      setTimeout(() => {
        requestedIds.delete(instanceId);
        scheduleCheck();
      }, RETRY_DELAY_MS);
    }
  }

  function listMissingIds(): string[] {
    const { viewports, viewportCount, overlaysByInstanceId } = store.getState();
    return viewports
      .slice(0, viewportCount)
      .flatMap((viewport) => (viewport ? getCurrentFrame(viewport) : []))
      .filter(({ hasOverlayPlane }) => hasOverlayPlane)
      .map(({ instanceId }) => instanceId)
      .filter((id) => !overlaysByInstanceId[id] && !requestedIds.has(id));
  }

  function scheduleCheck(): void {
    if (isStopped || listMissingIds().length === 0) return;
    checkTimer ??= setTimeout(() => {
      checkTimer = undefined;
      for (const id of new Set(listMissingIds())) void loadOverlays(id);
    }, CHECK_DELAY_MS);
  }

  const unsubscribe = store.subscribe(scheduleCheck);
  scheduleCheck();
  return () => {
    isStopped = true;
    clearTimeout(checkTimer);
    unsubscribe();
  };
}
