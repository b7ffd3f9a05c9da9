import type { Case } from '@sagitta/core/cases/schemas.ts';
import { findComparablePrior } from '@sagitta/core/insights/findComparablePrior.ts';
import Columns2 from 'lucide-react-native/icons/columns-2';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.tsx';
import { usePriorCasesQuery } from '../../services/caseService.ts';
import { showPrior } from '../../store/viewerStore.ts';
import { formatStudyName, joinLabels } from '../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../utils/dateFormats.ts';
import { requestTemplate } from '../report/templates/templateRequests.ts';
import { useTemplateChoices } from '../report/templates/useTemplateChoices.ts';

interface SuggestionProps {
  caseDetail: Case;
  onAccept?: () => void;
}

export function TemplateSuggestion({
  caseDetail,
  onAccept,
}: SuggestionProps): ReactNode {
  const { t } = useTranslation();
  const { templateId, label } =
    useTemplateChoices(caseDetail).choices.find(
      ({ isBestMatch }) => isBestMatch,
    ) ?? {};
  if (!templateId) return null;
  return (
    <ListRow
      icon={FileText}
      iconTone="ai"
      title={t('insights.useTemplate')}
      caption={label}
      onPress={() => {
        requestTemplate(caseDetail.id, templateId);
        onAccept?.();
      }}
    />
  );
}

export function PriorSuggestion({
  caseDetail,
  onAccept,
}: SuggestionProps): ReactNode {
  const { t } = useTranslation();
  const prior = findComparablePrior(
    caseDetail,
    usePriorCasesQuery(caseDetail.id).data?.items ?? [],
  );
  if (!prior) return null;
  return (
    <ListRow
      icon={Columns2}
      iconTone="ai"
      title={t('insights.showPrior')}
      caption={joinLabels(
        formatStudyName(prior),
        formatCalendarDate(prior.studyDate),
      )}
      onPress={() => {
        showPrior(caseDetail.id, prior.id);
        onAccept?.();
      }}
    />
  );
}
