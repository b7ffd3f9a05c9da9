import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ruler from 'lucide-react-native/icons/ruler';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import type { Translations } from '../../../localization/catalogues.ts';
import { usePriorCasesQuery } from '../../../services/caseService.ts';
import { useInsightQuery } from '../../../services/insightService.ts';
import { useMeasurementSummaries } from '../../../services/measurementService.ts';
import { useUnreadMessageCount } from '../../../services/messageService.ts';
import { usePermission } from '../../../store/memberContext.ts';
import { ChatPanel } from '../../chat/ChatPanel.tsx';
import { InsightPanel } from '../../insights/InsightPanel.tsx';
import { PanelScrollView } from '../../report/PanelScrollView.tsx';
import { ReportPanel } from '../../report/ReportPanel.tsx';
import { CaseDocuments } from '../../upload/documents/CaseDocuments.tsx';
import { StudyNotices } from '../../upload/notices/StudyNotices.tsx';
import { MeasurementList } from '../../viewer/MeasurementList.tsx';
import { CaseReasons } from '../../worklist/CaseReasons.tsx';
import { HistoryCard, PatientCard, StudyCard } from '../CaseCards.tsx';
import { PriorList } from '../PriorList.tsx';

export type PanelName = keyof Translations['case']['panels'];

interface Panel {
  name: PanelName;
  icon: LucideIcon;
  /** Shown on the tab. */
  count?: number;
  content: ReactNode;
}

export function usePanels(
  caseDetail: Case,
  openPanel: (name: PanelName) => void,
): Panel[] {
  const unreadCount = useUnreadMessageCount(caseDetail.id);
  const measurements = useMeasurementSummaries(caseDetail.id);
  const priors = usePriorCasesQuery(caseDetail.id).data?.items;
  const canReadInsights = usePermission('insights:read');
  const insight = useInsightQuery(caseDetail.id).data?.insight;
  const [startsReport, setStartsReport] = useState(false);
  const panels: Panel[] = [
    {
      name: 'report',
      icon: FileText,
      content: (
        <ReportPanel caseDetail={caseDetail} startsReport={startsReport} />
      ),
    },
    {
      name: 'insights',
      icon: Sparkles,
      count: insight?.findings.length,
      content: (
        <PanelScrollView>
          <InsightPanel
            caseDetail={caseDetail}
            onShowReport={() => {
              setStartsReport(true);
              openPanel('report');
            }}
          />
        </PanelScrollView>
      ),
    },
    {
      name: 'details',
      icon: ClipboardList,
      content: (
        <PanelScrollView>
          <StudyNotices caseDetail={caseDetail} />
          <CaseReasons caseDetail={caseDetail} />
          <HistoryCard caseDetail={caseDetail} />
          <CaseDocuments caseDetail={caseDetail} />
          <PatientCard caseDetail={caseDetail} />
          <StudyCard caseDetail={caseDetail} />
        </PanelScrollView>
      ),
    },
    {
      name: 'measurements',
      icon: Ruler,
      count: measurements.length,
      content: (
        <PanelScrollView>
          <MeasurementList caseId={caseDetail.id} />
        </PanelScrollView>
      ),
    },
    {
      name: 'chat',
      icon: MessageCircle,
      count: unreadCount,
      content: <ChatPanel caseId={caseDetail.id} />,
    },
    {
      name: 'priors',
      icon: Layers,
      count: priors?.length,
      content: (
        <PanelScrollView>
          <PriorList caseDetail={caseDetail} />
        </PanelScrollView>
      ),
    },
  ];
  return panels.filter(({ name }) => name !== 'insights' || canReadInsights);
}
