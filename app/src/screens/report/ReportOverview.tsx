import type { Case } from '@sagitta/core/cases/schemas.ts';
import { isCaseClaimable } from '@sagitta/core/cases/status.ts';
import i18next from 'i18next';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useClaimCaseMutation } from '../../services/caseService.ts';
import { useIsOffline } from '../../services/offline/useIsOffline.ts';
import { useSignedReportQuery } from '../../services/reportService.ts';
import { useMember } from '../../store/memberContext.ts';
import { canSignCase } from '@sagitta/core/reports/access.ts';
import { ActionBar } from './ActionBar.tsx';
import { PanelScrollView } from './PanelScrollView.tsx';
import { ReportSkeleton } from './ReportSkeleton.tsx';
import { SignedReportContent } from './SignedReport.tsx';
import { AddendumPanel } from './signing/AddendumPanel.tsx';
import { UnsentDrafts } from './UnsentDrafts.tsx';

interface ReportOverviewProps {
  caseDetail: Case;
  isWritable: boolean;
  onStart: () => void;
}

function describeUnsignedCase(
  { status, assigneeName }: Case,
  isWritable: boolean,
): string {
  if (isWritable) return i18next.t('report.assignedToYou');
  if (status === 'uploading') return i18next.t('report.awaitingImages');
  if (status === 'cancelled') return i18next.t('report.cancelled');
  return assigneeName
    ? i18next.t('report.withAssignee', { name: assigneeName })
    : i18next.t('report.unclaimed');
}

/** The report outside the editor: what is signed, or why nothing is, and the next step. */
export function ReportOverview({
  caseDetail,
  isWritable,
  onStart,
}: ReportOverviewProps): ReactNode {
  const { t } = useTranslation();
  const isSigner = canSignCase(caseDetail, useMember());
  const reportQuery = useSignedReportQuery(caseDetail.id);
  const claimMutation = useClaimCaseMutation();
  const isOffline = useIsOffline();
  const report = getVisibleData(reportQuery)?.report;
  const canClaim = isSigner && isCaseClaimable(caseDetail);

  const content = (
    <QueryContent query={reportQuery} skeleton={<ReportSkeleton />}>
      {() => (
        <>
          <UnsentDrafts caseId={caseDetail.id} signedHtml={report?.bodyHtml} />
          {report ? (
            <SignedReportContent report={report} />
          ) : (
            <EmptyState
              icon={FileText}
              message={describeUnsignedCase(caseDetail, isWritable)}
            />
          )}
        </>
      )}
    </QueryContent>
  );
  if (isSigner && report && report.status !== 'preliminary') {
    return (
      <AddendumPanel caseDetail={caseDetail} signedAddenda={report.addenda}>
        {content}
      </AddendumPanel>
    );
  }
  return (
    <>
      <PanelScrollView>{content}</PanelScrollView>
      {(isWritable || canClaim) && (
        <ActionBar hasDivider>
          <Button
            icon={FilePenLine}
            label={t(canClaim ? 'report.claimAndStart' : 'report.start')}
            disabled={isOffline}
            isBusy={claimMutation.isPending}
            onPress={() => {
              onStart();
              if (canClaim)
                claimMutation.mutate({ params: { id: caseDetail.id } });
            }}
          />
        </ActionBar>
      )}
    </>
  );
}
