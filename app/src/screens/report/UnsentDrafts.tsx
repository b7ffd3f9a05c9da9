import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { Card } from '../../components/Card.tsx';
import { confirmDiscard } from '../../components/forms/useUnsavedChangesGuard.ts';
import { useUnsentDrafts } from './drafts/useUnsentDrafts.ts';
import { ReportBody } from './ReportBody.tsx';

interface UnsentDraftsProps {
  caseId: string;
  signedHtml?: string;
}

/** Shows text that a reassignment, a cancellation or a signature elsewhere left unsent. */
export function UnsentDrafts({
  caseId,
  signedHtml,
}: UnsentDraftsProps): ReactNode {
  const { t } = useTranslation();
  const { drafts, discardDraft } = useUnsentDrafts(caseId, signedHtml);
  return drafts.map((draft) => (
    <Card
      key={draft.editorId}
      role="region"
      aria-label={t('report.unsent.title')}>
      <Callout
        tone="warning"
        title={t('report.unsent.title')}
        message={t('report.unsent.message')}
      />
      <ReportBody bodyHtml={draft.bodyHtml} />
      <Button
        isCompact
        variant="secondary"
        label={t('unsavedChanges.discard')}
        onPress={() =>
          void confirmDiscard().then(
            (isConfirmed) => isConfirmed && discardDraft(draft),
          )
        }
      />
    </Card>
  ));
}
