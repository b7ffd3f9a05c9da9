import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout.tsx';
import { useUnsentDrafts } from './drafts/useUnsentDrafts.ts';
import { UnsentDraftCard } from './UnsentDraftCard.tsx';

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
  return useUnsentDrafts(caseId, signedHtml).map((draft) => (
    <UnsentDraftCard key={draft.editorId} caseId={caseId} draft={draft}>
      <Callout
        tone="warning"
        title={t('report.unsent.title')}
        message={t('report.unsent.message')}
      />
    </UnsentDraftCard>
  ));
}
