import type {
  ReportVersion,
  SignedReport as Report,
} from '@sagitta/core/reports/schemas.ts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { Card } from '../../components/Card.tsx';
import { Chip } from '../../components/Chip.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { formatPatientIdentity } from '../../components/patients/patientLabels.ts';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme, type Tone } from '../../constants/theme.ts';
import { spacing } from '../../constants/tokens.ts';
import { useSignedReportQuery } from '../../services/reportService.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatDateTime } from '../../utils/dateFormats.ts';
import { CriticalResultRecord } from '../criticalResults/CriticalResultRecord.tsx';
import { ReportBody } from './ReportBody.tsx';
import { ReportPdfButton } from './ReportPdfButton.tsx';
import { ReportSkeleton } from './ReportSkeleton.tsx';

const STATUS_TONES = {
  preliminary: 'warning',
  final: 'success',
  addended: 'success',
} as const;

/** A case's signed report, read-only. It neither scrolls nor pads itself. */
export function SignedReport({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryContent
      query={useSignedReportQuery(caseId)}
      skeleton={<ReportSkeleton />}>
      {({ report }) =>
        report ? (
          <SignedReportContent key={caseId} report={report} />
        ) : (
          <Text color="secondary">{t('report.notSigned')}</Text>
        )
      }
    </QueryContent>
  );
}

export function SignedReportContent({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const {
    locationTimezone: timeZone,
    isEnteredInError,
    earlierVersions,
  } = report;
  return (
    <Column gap="md">
      {isEnteredInError && (
        <Callout
          tone="error"
          title={t('report.enteredInError')}
          message={t('report.enteredInErrorNotice')}
        />
      )}
      <VersionCard
        version={report}
        tone={isEnteredInError ? 'neutral' : STATUS_TONES[report.status]}
        timeZone={timeZone}
        action={<ReportPdfButton report={report} />}>
        {report.status === 'preliminary' && (
          <Text variant="caption" color="warning">
            {t('report.preliminaryNotice')}
          </Text>
        )}
        {report.addenda.map((addendum) => (
          <Callout
            key={addendum.id}
            tone={addendum.isEnteredInError ? 'error' : 'info'}
            title={joinLabels(
              t('report.addendum.title'),
              formatDateTime(addendum.createdAt, timeZone),
            )}>
            <Text selectable variant="note">
              {addendum.text}
            </Text>
            <Text variant="caption" color="neutral">
              {t('report.signedBy', { name: addendum.signerName })}
            </Text>
          </Callout>
        ))}
      </VersionCard>
      {report.criticalResults.map((result) => (
        <CriticalResultRecord
          key={result.id}
          result={result}
          timeZone={timeZone}
        />
      ))}
      {earlierVersions.length > 0 && (
        <Button
          isCompact
          variant="text"
          label={t(showsEarlier ? 'report.hideEarlier' : 'report.showEarlier')}
          onPress={() => setShowsEarlier(!showsEarlier)}
        />
      )}
      {showsEarlier &&
        earlierVersions.map((version) => (
          <VersionCard
            key={version.version}
            version={version}
            tone="neutral"
            timeZone={timeZone}
          />
        ))}
    </Column>
  );
}

interface VersionCardProps {
  version: ReportVersion | Report;
  tone: Tone;
  timeZone: string;
  /** Shown beside the status. */
  action?: ReactNode;
  /** Shown above the text. */
  children?: ReactNode;
}

function VersionCard({
  version,
  tone,
  timeZone,
  action,
  children,
}: VersionCardProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const label = t(`report.status.${version.status}`);
  return (
    <Card role="region" aria-label={label}>
      <Row wraps justify="space-between">
        <Column gap="xs" align="flex-start" style={styles.status}>
          <Chip tone={tone} label={label} />
          <Text variant="caption" color="secondary">
            {t('report.version', { version: version.version })}
          </Text>
        </Column>
        {action}
      </Row>
      {children}
      <ReportBody bodyHtml={version.bodyHtml} />
      <Row gap="md" style={[styles.signature, { borderColor: theme.border }]}>
        <IconTile icon={ShieldCheck} tone={tone} size={40} />
        <Column grows>
          <Text variant="bodyStrong">
            {t('report.signedBy', { name: version.signerName })}
          </Text>
          <Text variant="caption" color="secondary">
            {formatDateTime(version.signedAt, timeZone)}
          </Text>
        </Column>
      </Row>
      <Text variant="caption" color="secondary">
        {t('report.signedFor', {
          patient: formatPatientIdentity(version.patient),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1 },
  signature: { paddingTop: spacing.md, borderTopWidth: 1 },
});
