import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import PdfRendererView from 'react-native-pdf-renderer';
import { Column } from '../../../components/Layout.tsx';
import { Text } from '../../../components/Text.tsx';
import {
  DocumentSkeleton,
  UndisplayableDocument,
  useMaxDocumentHeight,
  type DocumentViewProps,
} from './DocumentStates.tsx';
import { useDocumentUri } from './useDocumentUri.ts';

/** PDFKit on iOS and PdfRenderer on Android, whose WebView shows no PDF. */
export function PdfView({ bytes, label }: DocumentViewProps): ReactNode {
  const { t } = useTranslation();
  const uri = useDocumentUri(bytes);
  const height = useMaxDocumentHeight();
  const [hasFailed, setHasFailed] = useState(false);
  const [position, setPosition] = useState<{
    pageNumber: number;
    pageCount: number;
  }>();
  if (uri === null || hasFailed) return <UndisplayableDocument />;
  if (!uri) return <DocumentSkeleton />;
  return (
    <Column gap="xs" aria-label={label} style={{ height }}>
      <PdfRendererView
        source={uri}
        onPageChange={(pageIndex, pageCount) =>
          setPosition({ pageNumber: pageIndex + 1, pageCount })
        }
        onError={() => setHasFailed(true)}
      />
      <Text variant="caption" color="secondary" align="center">
        {position && t('documents.page', position)}
      </Text>
    </Column>
  );
}
