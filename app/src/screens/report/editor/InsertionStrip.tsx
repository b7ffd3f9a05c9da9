import type { Case } from '@sagitta/core/cases/schemas.ts';
import i18next from 'i18next';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Ruler from 'lucide-react-native/icons/ruler';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { spacing } from '../../../constants/tokens.ts';
import {
  useMeasurementSummaries,
  type MeasurementSummary,
} from '../../../services/measurementService.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';
import type { RichTextHandle } from '../richText/types.ts';
import { useComparablePriorName } from '../useComparablePriorName.ts';
import { insertAtCursor, insertComparison } from './editorCommands.ts';

function formatResult({ label, text }: MeasurementSummary): string {
  return `${label} ${text}`.trim();
}

function formatImageReference({
  seriesNumber,
  seriesDescription,
  imageNumber,
}: MeasurementSummary): string {
  return i18next.t('report.editor.imageReference', {
    series: seriesNumber ?? seriesDescription,
    image: imageNumber,
  });
}

interface InsertionStripProps {
  caseDetail: Case;
  editor: RichTextHandle | null;
}

/** One button per measurement or key image, newest first, and one for the comparable prior. */
export function InsertionStrip({
  caseDetail,
  editor,
}: InsertionStripProps): ReactNode {
  const { t } = useTranslation();
  const measurements = useMeasurementSummaries(caseDetail.id);
  const priorName = useComparablePriorName(caseDetail);
  if (measurements.length === 0 && !priorName) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {[...measurements].reverse().map((measurement) => {
        const result = formatResult(measurement);
        const reference = formatImageReference(measurement);
        const text = `${result} (${reference})`.trim();
        return (
          <Button
            key={measurement.id}
            isCompact
            variant="tinted"
            icon={measurement.kind === 'key_image' ? Star : Ruler}
            label={result || reference}
            aria-label={t('report.editor.insertMeasurement', { text })}
            onPress={() => editor && insertAtCursor(editor, text)}
          />
        );
      })}
      {priorName && (
        <Button
          isCompact
          variant="tinted"
          icon={Columns2}
          label={t('report.editor.insertComparison', { study: priorName })}
          onPress={() => {
            if (!editor) return;
            insertComparison(editor, `${priorName}.`);
            showSuccessToast(t('report.editor.comparisonInserted'));
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingTop: spacing.xs },
});
