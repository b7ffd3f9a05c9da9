import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { useInsightQuery } from '../../services/insightService.ts';
import { insertAiDraft } from './insertAiDraft.ts';

/** For the editor's action bar. Hidden unless the analysis suggested something. */
export function AiDraftButton({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const insight = useInsightQuery(caseId).data?.insight;
  if (!insight?.draftText) return null;
  return (
    <IconButton
      icon={Sparkles}
      color="ai"
      label={t('insights.insertDraft')}
      onPress={() => insertAiDraft(insight)}
    />
  );
}
