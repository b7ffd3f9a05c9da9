import {
  getListMarker,
  type ReportBlock,
  type TextRun,
} from '@sagitta/core/reports/document/blocks.ts';
import { formatRunText } from '@sagitta/core/reports/document/formatRunText.ts';
import { parseReportHtml } from '@sagitta/core/reports/document/parseReportHtml.ts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, type TextStyle } from 'react-native';
import { Callout } from '../../components/Callout.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { spacing } from '../../constants/tokens.ts';

/** Draws a report from its parsed blocks, so that no HTML reaches a page or a WebView. */
export const ReportBody = memo(function ReportBody({
  bodyHtml,
}: {
  bodyHtml: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      {parseReportHtml(bodyHtml).map((block, index) =>
        block.runs.some(({ marks }) => marks.includes('aiSuggested')) ? (
          <Callout key={index} tone="ai" title={t('report.aiSuggested')}>
            <Block block={block} isFirst />
          </Callout>
        ) : (
          <Block key={index} block={block} isFirst={index === 0} />
        ),
      )}
    </Column>
  );
});

function getRunStyle({ marks }: TextRun): TextStyle {
  return {
    ...(marks.includes('bold') && { fontWeight: '700' }),
    ...(marks.includes('italic') && { fontStyle: 'italic' }),
    ...(marks.includes('underline') && { textDecorationLine: 'underline' }),
    ...(marks.includes('strike') && { textDecorationLine: 'line-through' }),
  };
}

function Block({
  block,
  isFirst,
}: {
  block: ReportBlock;
  isFirst: boolean;
}): ReactNode {
  const content = block.runs.map((run, index) =>
    run.marks.length === 0 ? (
      run.text
    ) : (
      <NativeText key={index} style={getRunStyle(run)}>
        {formatRunText(run)}
      </NativeText>
    ),
  );
  if (block.kind === 'heading') {
    return (
      <Text
        selectable
        role="heading"
        aria-level={2}
        variant="note"
        color="accent"
        style={[styles.heading, !isFirst && styles.laterHeading]}>
        {content}
      </Text>
    );
  }
  const paragraph = (
    <Text selectable variant="note">
      {content.length > 0 ? content : ' '}
    </Text>
  );
  if (block.kind === 'paragraph') return paragraph;
  return (
    <Row gap="xs" align="flex-start">
      <Text variant="note" align="right" style={styles.listMarker}>
        {getListMarker(block)}
      </Text>
      {paragraph}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { fontWeight: '600' },
  laterHeading: { marginTop: spacing.md },
  listMarker: { flexShrink: 0, minWidth: 20 },
});
