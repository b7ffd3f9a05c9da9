import type { AiInsight } from '@sagitta/core/insights/schemas.ts';
import { insertReportText } from '../report/editor/reportInsertion.ts';

/** Cases whose draft waits for the editor to open. A second press must not insert it twice. */
const waitingCaseIds = new Set<string>();

/** Adds the draft to the end of the findings, labelled as AI-suggested. */
export function insertAiDraft({ caseId, draftText }: AiInsight): void {
  if (waitingCaseIds.has(caseId)) return;
  waitingCaseIds.add(caseId);
  void insertReportText(caseId, {
    text: draftText,
    point: null,
    isAiSuggested: true,
  }).finally(() => waitingCaseIds.delete(caseId));
}
