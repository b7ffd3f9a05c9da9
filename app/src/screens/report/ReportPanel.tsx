import type { Case } from '@sagitta/core/cases/schemas.ts';
import { canWriteReport } from '@sagitta/core/reports/access.ts';
import { useState, type ReactNode } from 'react';
import { Column } from '../../components/Layout.tsx';
import { useMember } from '../../store/memberContext.ts';
import { DraftPanel } from './editor/DraftPanel.tsx';
import { ReportOverview } from './ReportOverview.tsx';

interface ReportPanelProps {
  caseDetail: Case;
  /** Opens the assignee's editor, which starts the case, without "Start report". */
  startsReport?: boolean;
}

/** Fills its parent with whatever the user can do with the case's report. It scrolls and pads itself. */
export function ReportPanel(props: ReportPanelProps): ReactNode {
  return (
    // The key keeps one case's text and dialogs from ever reaching another.
    <Column grows key={props.caseDetail.id}>
      <PanelContent {...props} />
    </Column>
  );
}

function PanelContent({
  caseDetail,
  startsReport = false,
}: ReportPanelProps): ReactNode {
  const { userId, canSignReports } = useMember();
  const [isStarted, setIsStarted] = useState(false);
  const isWritable = canSignReports && canWriteReport(caseDetail, userId);
  return isWritable &&
    (startsReport || isStarted || caseDetail.status !== 'assigned') ? (
    <DraftPanel caseDetail={caseDetail} />
  ) : (
    <ReportOverview
      caseDetail={caseDetail}
      isWritable={isWritable}
      onStart={() => setIsStarted(true)}
    />
  );
}
