import { useNavigation } from '@react-navigation/native';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { isCaseSigned } from '@sagitta/core/cases/status.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.tsx';
import { ColumnPair } from '../../components/ColumnPair.tsx';
import { Section } from '../../components/Section.tsx';
import { usePriorCasesQuery } from '../../services/caseService.ts';
import { useMeasurementSummaries } from '../../services/measurementService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { showSeries } from '../../store/viewerStore.ts';
import { ChatCard } from '../chat/ChatCard.tsx';
import { CaseCriticalResults } from '../criticalResults/CaseCriticalResults.tsx';
import { FlagResultButton } from '../criticalResults/FlagResultButton.tsx';
import { InsightPanel } from '../insights/InsightPanel.tsx';
import { SignedReport } from '../report/SignedReport.tsx';
import { CaseDocuments } from '../upload/documents/CaseDocuments.tsx';
import { StudyNotices } from '../upload/notices/StudyNotices.tsx';
import { MeasurementList } from '../viewer/MeasurementList.tsx';
import { SeriesTiles } from '../viewer/SeriesTiles.tsx';
import { CaseReasons } from '../worklist/CaseReasons.tsx';
import { HistoryCard, PatientCard, StudyCard } from './CaseCards.tsx';
import { CaseStateChips } from './CaseStateChips.tsx';
import { PriorList } from './PriorList.tsx';

/** The case as one scrolling page, where there is no room for the workspace. */
export function CaseOverview({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: caseId, status, hasImages } = caseDetail;
  const priorsQuery = usePriorCasesQuery(caseId);
  const hasMeasurements = useMeasurementSummaries(caseId).length > 0;
  const canReadInsights = usePermission('insights:read');
  const openViewer = (): void => navigation.navigate('Viewer', { caseId });

  return (
    <>
      <CaseStateChips caseDetail={caseDetail} />
      <CaseCriticalResults caseDetail={caseDetail} />
      <StudyNotices caseDetail={caseDetail} />
      <CaseReasons caseDetail={caseDetail} />
      <ColumnPair>
        <>
          <HistoryCard caseDetail={caseDetail} />
          {hasImages && (
            <Card title={t('case.series')}>
              <SeriesTiles
                caseDetail={caseDetail}
                onSelect={(seriesId) => {
                  showSeries(caseId, seriesId);
                  openViewer();
                }}
              />
            </Card>
          )}
          {hasImages && <FlagResultButton caseDetail={caseDetail} />}
          {isCaseSigned(status) && (
            <Section title={t('case.panels.report')}>
              <SignedReport caseId={caseId} />
            </Section>
          )}
          {hasImages && canReadInsights && (
            <Section title={t('insights.title')}>
              <InsightPanel
                caseDetail={caseDetail}
                onShowImages={openViewer}
                onShowReport={() => navigation.navigate('Report', { caseId })}
              />
            </Section>
          )}
          {hasMeasurements && (
            <Section title={t('case.panels.measurements')}>
              <MeasurementList caseId={caseId} onJump={openViewer} />
            </Section>
          )}
          {(priorsQuery.isError || Boolean(priorsQuery.data?.items.length)) && (
            <Section title={t('case.panels.priors')}>
              <PriorList caseDetail={caseDetail} onCompare={openViewer} />
            </Section>
          )}
        </>
        <>
          <ChatCard caseId={caseId} />
          <PatientCard caseDetail={caseDetail} />
          <StudyCard caseDetail={caseDetail} />
          <CaseDocuments caseDetail={caseDetail} />
        </>
      </ColumnPair>
    </>
  );
}
