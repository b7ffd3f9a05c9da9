import type { AiInsight } from '@sagitta/core/insights/schemas.ts';
import { convertToPlainText } from '@sagitta/core/reports/document/blocks.ts';
import { parseReportHtml } from '@sagitta/core/reports/document/parseReportHtml.ts';
import i18next from 'i18next';
import { showInfoToast } from '../../utils/toasts.ts';
import { findDraftSession } from '../report/drafts/draftSessions.ts';
import { insertReportText } from '../report/editor/reportInsertion.ts';

/** Cases whose draft waits for the editor to open. A second press must not insert it twice. */
const waitingCaseIds = new Set<string>();

/** Adds the draft to the end of the findings, labelled as AI-suggested. */
export function insertAiDraft({ caseId, draftText }: AiInsight): void {
  if (waitingCaseIds.has(caseId)) return;
  const bodyHtml = findDraftSession(caseId)?.getContent().bodyHtml ?? '';
  if (convertToPlainText(parseReportHtml(bodyHtml)).includes(draftText)) {
    return showInfoToast(i18next.t('insights.alreadyInserted'));
  }
  waitingCaseIds.add(caseId);
  void insertReportText(caseId, {
    text: draftText,
    point: null,
    isAiSuggested: true,
  }).finally(() => waitingCaseIds.delete(caseId));
}
