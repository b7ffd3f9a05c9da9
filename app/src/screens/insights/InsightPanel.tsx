import type { Case } from '@sagitta/core/cases/schemas.ts';
import { canWriteReport } from '@sagitta/core/reports/access.ts';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { Column } from '../../components/Layout.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import { useInsightQuery } from '../../services/insightService.ts';
import { useMember } from '../../store/memberContext.ts';
import { showFinding } from '../../store/viewerStore.ts';
import { AnalysisStatus } from './AnalysisStatus.tsx';
import { FindingRow } from './FindingRow.tsx';
import { insertAiDraft } from './insertAiDraft.ts';
import { PriorSuggestion, TemplateSuggestion } from './Suggestions.tsx';

interface InsightPanelProps {
  caseDetail: Case;
  /** Called after the viewer has been given something to show. */
  onShowImages?: () => void;
  /** Has to open the case's editor. */
  onShowReport: () => void;
}

/** For members with `insights:read`. It neither scrolls nor pads itself. */
export function InsightPanel({
  caseDetail,
  onShowImages,
  onShowReport,
}: InsightPanelProps): ReactNode {
  const { t } = useTranslation();
  const { userId, canSignReports } = useMember();
  const isWritable = canSignReports && canWriteReport(caseDetail, userId);
  return (
    <Column gap="sm" role="region" aria-label={t('insights.title')}>
      <Callout tone="ai" title={t('disclaimer.aiText')}>
        <Text variant="caption">{t('disclaimer.text')}</Text>
      </Callout>
      <QueryContent
        query={useInsightQuery(caseDetail.id)}
        skeleton={<CardSkeletons count={2} />}>
        {({ insight, isConfigured }) => (
          <>
            <AnalysisStatus
              caseDetail={caseDetail}
              insight={insight}
              isConfigured={isConfigured}
            />
            {insight?.findings.map((finding, index) => (
              <FindingRow
                key={index}
                number={index + 1}
                finding={finding}
                series={caseDetail.series.find(
                  ({ seriesUid }) => seriesUid === finding.seriesUid,
                )}
                onPress={() => {
                  showFinding(caseDetail.id, finding);
                  onShowImages?.();
                }}
              />
            ))}
            {isWritable && insight && insight.draftText !== '' && (
              <Button
                isCompact
                variant="tinted"
                icon={Sparkles}
                label={t('insights.insertDraft')}
                onPress={() => {
                  insertAiDraft(insight);
                  onShowReport();
                }}
              />
            )}
          </>
        )}
      </QueryContent>
      {isWritable && (
        <TemplateSuggestion caseDetail={caseDetail} onAccept={onShowReport} />
      )}
      <PriorSuggestion caseDetail={caseDetail} onAccept={onShowImages} />
    </Column>
  );
}
