import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { confirmDiscard } from '../../components/forms/useUnsavedChangesGuard.ts';
import { showErrorToast } from '../../utils/toasts.ts';
import { discardLocalDraft } from './drafts/draftSessions.ts';
import type { LocalDraft } from './drafts/draftVersions.ts';
import { ReportBody } from './ReportBody.tsx';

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
  const { t } = useTranslation();

  async function discardDraft(): Promise<void> {
    if (await confirmDiscard()) await discardLocalDraft(caseId, draft.editorId);
  }

  return (
    <Card role="region" aria-label={t('report.unsent.title')}>
      {children}
      <ReportBody bodyHtml={draft.bodyHtml} />
      <Button
        isCompact
        variant="secondary"
        label={t('unsavedChanges.discard')}
        onPress={() => void discardDraft().catch(showErrorToast)}
      />
    </Card>
  );
}
