import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { startApiQuery } from '../../services/api/hooks.ts';
import { getRequestedUrl } from '../../services/platform/location';
import { useSessionStore } from '../../store/sessionStore.ts';
import { preloadFirstFrame } from '../../store/viewerStore.ts';
import { isWorkspaceWidth } from '../../utils/useLayout.ts';

const CASE_URL_PATTERN = /\/cases\/([\da-f-]{36})(\/viewer)?$/;

/** Call it before opening the case's screen, which shows images only as a workspace. */
export function preloadCase(caseId: string): void {
  if (!isWorkspaceWidth()) return;
  const params = { id: caseId };
  preloadFirstFrame(caseId);
  startApiQuery(caseRoutes.getCase, { params });
  startApiQuery(imagingRoutes.getManifest, { params, query: {} });
}

/** For a start on a case's URL: the frame downloads while the app opens the account. */
export async function preloadRequestedCase(): Promise<void> {
  const [, caseId, viewerPath] =
    CASE_URL_PATTERN.exec((await getRequestedUrl()) ?? '') ?? [];
  const { tenantId, isLocked } = useSessionStore.getState();
  if (!caseId || !tenantId || isLocked) return;
  if (viewerPath || isWorkspaceWidth()) preloadFirstFrame(caseId);
}
