import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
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

/** The trailer's key is never compressed or encrypted (ISO 32000-1 7.5.5, 7.5.8.2). */
function isPdfEncrypted(bytes: Uint8Array): boolean {
  return /\/Encrypt[\s<]/.test(new TextDecoder('latin1').decode(bytes));
}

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
  // The library doesn't catch PdfRenderer's SecurityException for a password, which ends the process.
  const isUnsupported = useMemo(
    () => Platform.OS === 'android' && isPdfEncrypted(bytes),
    [bytes],
  );
  if (uri === null || hasFailed || isUnsupported)
    return <UndisplayableDocument />;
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
