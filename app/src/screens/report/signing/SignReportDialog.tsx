import { parseReportHtml } from '@sagitta/core/reports/document/parseReportHtml.ts';
import {
  SIGNATURE_STATUSES,
  type SignatureStatus,
} from '@sagitta/core/reports/schemas.ts';
import { findSigningWarnings } from '@sagitta/core/reports/signingWarnings.ts';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout.tsx';
import { Checkbox } from '../../../components/Checkbox.tsx';
import { FilterTabs } from '../../../components/FilterTabs.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import { hasErrorCode } from '../../../services/api/ApiError.ts';
import { useCriticalResults } from '../../../services/criticalResultService.ts';
import { useUnopenedSeries } from '../../../services/imagingService.ts';
import { cacheSignature } from '../../../services/reportService.ts';
import {
  showErrorToast,
  showInfoToast,
  showSuccessToast,
} from '../../../utils/toasts.ts';
import { formatSeriesName } from '../../../viewer/state/study.ts';
import { LateImagesNotice } from '../../upload/notices/LateImagesNotice.tsx';
import { useNextCase } from '../../worklist/useNextCase.ts';
import {
  closeDraftSession,
  findDraftSession,
} from '../drafts/draftSessions.ts';
import type { DraftProps } from '../editor/DraftProps.ts';
import { useTemplateChoices } from '../templates/useTemplateChoices.ts';
import { useComparablePriorName } from '../useComparablePriorName.ts';
import { SignatureDialog } from './SignatureDialog.tsx';

const MAX_LISTED_ITEMS = 6;

interface SignReportDialogProps extends DraftProps {
  /** The text that was on screen when the dialog opened. No other text is signed. */
  bodyHtml: string;
  onDismiss: () => void;
}

export function SignReportDialog({
  caseDetail,
  session,
  bodyHtml,
  onDismiss,
}: SignReportDialogProps): ReactNode {
  const { t } = useTranslation();
  const { openNextCase } = useNextCase();
  const [status, setStatus] = useState<SignatureStatus>('final');
  const [hasChangedFindings, setHasChangedFindings] = useState(false);
  const canChangeFindings =
    status === 'final' || caseDetail.status === 'preliminary';
  const [signatureIds] = useState(() => ({
    final: randomUUID(),
    preliminary: randomUUID(),
  }));

  async function signReport(
    reauthToken: string,
    opensNextCase: boolean,
  ): Promise<void> {
    try {
      const report = await session.signReport(bodyHtml, {
        id: signatureIds[status],
        status,
        hasChangedFindings: canChangeFindings && hasChangedFindings,
        studyRevision: caseDetail.studyRevision,
        reauthToken,
      });
      // The user or the tenant has changed meanwhile.
      if (findDraftSession(caseDetail.id) !== session) return;
      if (report) {
        cacheSignature(caseDetail, report);
        if (status === 'final' && session.state.isSynced)
          closeDraftSession(caseDetail.id);
        showSuccessToast(t('report.signing.signed'));
        if (opensNextCase) openNextCase();
      } else {
        showInfoToast(t('report.signing.textChanged'));
      }
    } catch (error) {
      if (!hasErrorCode(error, 'draft_conflict')) throw error;
      showErrorToast(error);
    }
    onDismiss();
  }

  return (
    <SignatureDialog
      title={t('report.signing.title')}
      caseDetail={caseDetail}
      confirmLabel={t(`report.signing.confirm.${status}`)}
      secondaryLabel={t('worklist.signAndNext')}
      onSign={signReport}
      onDismiss={onDismiss}>
      <Column>
        <FilterTabs
          wraps
          label={t('report.signing.signAs')}
          options={SIGNATURE_STATUSES.map((value) => ({
            value,
            label: t(`report.signing.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
        <Text variant="caption" color="secondary">
          {t(`report.signing.effects.${status}`)}
        </Text>
      </Column>
      {canChangeFindings && (
        <Checkbox
          label={t('criticalResults.kinds.findings_changed')}
          caption={t('criticalResults.changedCaption')}
          value={hasChangedFindings}
          onChange={setHasChangedFindings}
        />
      )}
      <LateImagesNotice caseDetail={caseDetail} />
      <SigningWarnings
        caseDetail={caseDetail}
        session={session}
        bodyHtml={bodyHtml}
      />
    </SignatureDialog>
  );
}

function formatItems(items: string[]): string {
  const ellipsis = items.length > MAX_LISTED_ITEMS ? ['…'] : [];
  return [...items.slice(0, MAX_LISTED_ITEMS), ...ellipsis].join(', ');
}

function SigningWarnings({
  caseDetail,
  session,
  bodyHtml,
}: Omit<SignReportDialogProps, 'onDismiss'>): ReactNode {
  const { t } = useTranslation();
  const template = useTemplateChoices(caseDetail).choices.find(
    ({ templateId }) => templateId === session.state.templateId,
  );
  const warnings = findSigningWarnings(parseReportHtml(bodyHtml), caseDetail, {
    templateBlocks: template?.renderBlocks(),
    hasCriticalResult: useCriticalResults(caseDetail.id).length > 0,
    comparablePriorName: useComparablePriorName(caseDetail),
    unopenedSeriesNames: useUnopenedSeries(caseDetail).map(
      (series) => series.description || formatSeriesName(series),
    ),
  });
  if (warnings.length === 0) return null;
  return (
    <Callout tone="warning" title={t('report.warnings.title')}>
      {warnings.map(({ kind, items }) => (
        <Row key={kind} align="flex-start">
          <Text variant="caption" color="warning">
            •
          </Text>
          <Column grows>
            <Text variant="caption">
              {t(`report.warnings.${kind}`, { items: formatItems(items) })}
            </Text>
          </Column>
        </Row>
      ))}
    </Callout>
  );
}
