import {
  hasErrorCode,
  isTransientError,
} from '../../../services/api/ApiError.ts';
import type { DraftApi } from '../../../services/reportService.ts';
import {
  includesEdit,
  isSuperseded,
  type LocalDraft,
} from './draftVersions.ts';

/**
 * Resolves once the server has the text. The request keeps the record's
 * `editorId`, so it can't conflict with that editor if it is open in another tab.
 */
export async function sendLocalDraft(
  api: Pick<DraftApi, 'getDraft' | 'saveDraft'>,
  localDraft: LocalDraft,
): Promise<void> {
  const { bodyHtml, templateId, editorId, editSequence } = localDraft;
  const update = { bodyHtml, templateId, editorId, editSequence };
  try {
    await api.saveDraft({ ...update, draftRevision: localDraft.draftRevision });
  } catch (error) {
    if (isTransientError(error)) throw error;
    const serverDraft = await api.getDraft();
    if (isSuperseded(localDraft, serverDraft)) return;
    const followsOwnSave =
      hasErrorCode(error, 'draft_conflict') &&
      includesEdit(localDraft.history, serverDraft);
    if (!followsOwnSave) throw error;
    await api.saveDraft({
      ...update,
      draftRevision: serverDraft.draftRevision,
    });
  }
}
