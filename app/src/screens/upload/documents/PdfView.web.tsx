import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton.tsx';
import { Text } from '../../../components/Text.tsx';
import {
  DocumentSkeleton,
  UndisplayableDocument,
  type DocumentViewProps,
} from './DocumentStates.tsx';
import { PhotoView } from './PhotoView.tsx';
import { renderPdfPage, type PdfPage } from './renderPdfPage.ts';

/** Draws the pages itself, because phone browsers show no PDF inside a page. */
export function PdfView({ bytes, label }: DocumentViewProps): ReactNode {
  const { t } = useTranslation();
  const [requestedNumber, setRequestedNumber] = useState(1);
  const [page, setPage] = useState<PdfPage | null>();

  useEffect(() => {
    let isCurrent = true;
    void renderPdfPage(bytes, requestedNumber)
      .catch(() => null)
      .then((renderedPage) => isCurrent && setPage(renderedPage));
    return () => {
      isCurrent = false;
    };
  }, [bytes, requestedNumber]);

  if (page === null) return <UndisplayableDocument />;
  if (!page) return <DocumentSkeleton />;
  const { png, pageNumber, pageCount } = page;
  const position = t('documents.page', { pageNumber, pageCount });
  return (
    <PhotoView bytes={png} label={`${label}, ${position}`}>
      <IconButton
        icon={ChevronLeft}
        label={t('documents.previousPage')}
        disabled={requestedNumber === 1}
        onPress={() => setRequestedNumber(requestedNumber - 1)}
      />
      <Text variant="caption" color="secondary">
        {position}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('documents.nextPage')}
        disabled={requestedNumber === pageCount}
        onPress={() => setRequestedNumber(requestedNumber + 1)}
      />
    </PhotoView>
  );
}
