import type { ReactNode } from 'react';
import { discardLocalDraft } from './drafts/draftSessions.ts';
import type { LocalDraft } from './drafts/draftVersions.ts';
import { ReportBody } from './ReportBody.tsx';
import { UnsentWorkCard } from './UnsentWorkCard.tsx';

interface UnsentDraftCardProps {
  caseId: string;
  draft: LocalDraft;
  /** Shown above the text. */
  children: ReactNode;
}

export function UnsentDraftCard({
  caseId,
  draft,
  children,
}: UnsentDraftCardProps): ReactNode {
  return (
    <UnsentWorkCard onDiscard={() => discardLocalDraft(caseId, draft.editorId)}>
      {children}
      <ReportBody bodyHtml={draft.bodyHtml} />
    </UnsentWorkCard>
  );
}
