import { isVoiWindow } from '@sagitta/core/imaging/lookupTable.ts';
import i18next from 'i18next';
import { updateMessageDraft } from '../../services/messages/messageDrafts.ts';
import { getViewerStore } from '../../store/viewerStore.ts';
import { showInfoToast } from '../../utils/toasts.ts';
import {
  getActiveViewport,
  getCurrentFrame,
} from '../../viewer/state/viewerState.ts';

/** Points the draft at the active viewport's frame. Not at a prior's, which the centre may not be allowed to see. */
export function attachCurrentFrame(caseId: string): boolean {
  const viewport = getActiveViewport(getViewerStore(caseId).getState());
  if (viewport?.stack.caseId !== caseId) {
    showInfoToast(i18next.t('chat.selectImageFirst'));
    return false;
  }
  const { instanceId, frameNumber } = getCurrentFrame(viewport);
  const { voi } = viewport;
  const window = voi && isVoiWindow(voi) ? voi : null;
  updateMessageDraft(caseId, { frame: { instanceId, frameNumber, window } });
  return true;
}
