import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { Text } from '../../../components/Text.tsx';
import { spacing } from '../../../constants/tokens.ts';
import {
  useDocumentQuery,
  type DocumentReference,
} from '../../../services/attachmentService.ts';
import { saveFile } from '../../../services/platform/saveFile';
import { showErrorToast } from '../../../utils/toasts.ts';
import { DocumentSkeleton } from './DocumentStates.tsx';
import { PdfView } from './PdfView';
import { PhotoView } from './PhotoView.tsx';

/** The extension follows the content, so that a saved file never opens as what its name claimed. */
function buildFileName({ name, contentType }: DocumentReference): string {
  return `${name.replace(/\.(pdf|jpe?g|png|webp)$/i, '')}.${contentType.split('/')[1]}`;
}

export function OpenDocument({
  reference,
  onClose,
}: {
  reference: DocumentReference;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useDocumentQuery(reference);
  const { name, contentType } = reference;
  const Content = contentType === 'application/pdf' ? PdfView : PhotoView;

  function saveDocument(): void {
    if (!query.data) return;
    saveFile({
      bytes: query.data,
      name: buildFileName(reference),
      contentType,
    }).catch(showErrorToast);
  }

  return (
    <Card role="region" aria-label={name} style={styles.card}>
      <Row gap="xs">
        <IconButton
          isPlain
          icon={ChevronLeft}
          label={t('documents.close')}
          onPress={onClose}
        />
        <Column grows>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
        </Column>
        <IconButton
          isPlain
          icon={Download}
          label={t('documents.save')}
          disabled={!query.data}
          onPress={saveDocument}
        />
      </Row>
      <QueryContent query={query} skeleton={<DocumentSkeleton />}>
        {(bytes) => <Content bytes={bytes} label={name} />}
      </QueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
});
