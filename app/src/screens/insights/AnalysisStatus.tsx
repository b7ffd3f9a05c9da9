import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { AiInsight } from '@sagitta/core/insights/schemas.ts';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Callout } from '../../components/Callout.tsx';
import { Card } from '../../components/Card.tsx';
import { Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import { useRequestAnalysisMutation } from '../../services/insightService.ts';

interface AnalysisStatusProps {
  caseDetail: Case;
  insight: AiInsight | null;
  isConfigured: boolean;
}

/** What was looked at, or why nothing was, with the way to run the analysis again. */
export function AnalysisStatus({
  caseDetail,
  insight,
  isConfigured,
}: AnalysisStatusProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const mutation = useRequestAnalysisMutation();
  const { id, status, studyRevision } = caseDetail;
  const renderAction = (label: string): ReactNode =>
    isConfigured &&
    status !== 'uploading' &&
    status !== 'cancelled' && (
      <Button
        isCompact
        variant="secondary"
        icon={RotateCw}
        label={label}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate({ params: { id } })}
      />
    );

  if (!insight) {
    const reason =
      status === 'uploading'
        ? 'insights.awaitingUpload'
        : 'insights.notAnalyzed';
    return (
      <Card>
        <Text color="secondary">
          {t(isConfigured ? reason : 'errors.analysis_not_configured')}
        </Text>
        {renderAction(t('insights.analyze'))}
      </Card>
    );
  }
  if (insight.status === 'pending') {
    return (
      <Card role="status">
        <Row>
          <ActivityIndicator aria-hidden color={theme.text.ai} />
          <Text color="secondary">{t('insights.pending')}</Text>
        </Row>
      </Card>
    );
  }
  if (insight.status === 'failed') {
    return (
      <Callout tone="warning" message={t('insights.failed')}>
        {renderAction(t('common.retry'))}
      </Callout>
    );
  }

  const { analyzedImageCount, imageCount, findings, model } = insight;
  const caveat =
    findings.length > 0 ? 'insights.sampleOnly' : 'insights.noFindings';
  return (
    <>
      {studyRevision > insight.studyRevision && (
        <Callout tone="warning" message={t('insights.outdated')}>
          {renderAction(t('insights.analyzeAgain'))}
        </Callout>
      )}
      <Card>
        <Row>
          <Sparkles size={18} color={theme.text.ai} />
          <Text variant="bodyStrong">
            {t('insights.coverage', { analyzedImageCount, count: imageCount })}
          </Text>
        </Row>
        <Text variant="caption" color="secondary">
          {t(analyzedImageCount > 0 ? caveat : 'insights.noEligibleImages')}
          {model && `\n${t('insights.model', { model })}`}
        </Text>
      </Card>
    </>
  );
}
