import FileClock from 'lucide-react-native/icons/file-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton.tsx';
import { Row } from '../../../components/Layout.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import { contentWidths, spacing } from '../../../constants/tokens.ts';
import { useIsNarrow } from '../../../utils/useLayout.ts';
import { SignedReport } from '../SignedReport.tsx';
import { TemplateButton } from '../templates/TemplateButton.tsx';
import type { DraftProps } from './DraftProps.ts';
import { SaveFailureNotice, SaveStatusChip } from './SaveStatus.tsx';

export function DraftHeader({ caseDetail, session }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [showsPreliminary, setShowsPreliminary] = useState(false);
  return (
    <ScrollView style={styles.header} contentContainerStyle={styles.content}>
      <Row wraps={isNarrow} justify="space-between">
        <TemplateButton caseDetail={caseDetail} session={session} />
        <Row gap="xs" style={styles.status}>
          {caseDetail.status === 'preliminary' && (
            <IconButton
              icon={FileClock}
              label={t('report.showPreliminary')}
              onPress={() => setShowsPreliminary(true)}
            />
          )}
          <SaveStatusChip session={session} />
        </Row>
      </Row>
      {caseDetail.status === 'preliminary' && (
        <Text variant="caption" color="warning" style={styles.note}>
          {t('report.revisingPreliminary')}
        </Text>
      )}
      <SaveFailureNotice session={session} />
      {showsPreliminary && (
        <Sheet
          title={t('report.title')}
          maxWidth={contentWidths.form}
          onDismiss={() => setShowsPreliminary(false)}>
          <SignedReport caseId={caseDetail.id} />
        </Sheet>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 0, maxHeight: '50%' },
  status: { maxWidth: '100%' },
  note: { paddingHorizontal: spacing.sm },
  content: { gap: spacing.xs, paddingBottom: spacing.xs },
});
