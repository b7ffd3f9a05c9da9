import i18next from 'i18next';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { spacing } from '../../../constants/tokens.ts';
import {
  useMeasurementSummaries,
  type MeasurementSummary,
} from '../../../services/measurementService.ts';
import type { RichTextHandle } from '../richText/types.ts';
import { insertAtCursor } from './editorCommands.ts';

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

interface MeasurementStripProps {
  caseId: string;
  editor: RichTextHandle | null;
}

/** One button per measurement or key image, newest first. */
export function MeasurementStrip({
  caseId,
  editor,
}: MeasurementStripProps): ReactNode {
  const { t } = useTranslation();
  const measurements = useMeasurementSummaries(caseId);
  if (measurements.length === 0) return null;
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
            icon={Ruler}
            label={result || reference}
            aria-label={t('report.editor.insertMeasurement', { text })}
            onPress={() => editor && insertAtCursor(editor, text)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingTop: spacing.xs },
});
