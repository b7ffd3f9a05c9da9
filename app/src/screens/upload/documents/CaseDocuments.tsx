import type { Attachment } from '@sagitta/core/attachments/schemas.ts';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { CaseDocument } from '@sagitta/core/uploads/schemas.ts';
import FileCode from 'lucide-react-native/icons/file-code';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { Column } from '../../../components/Layout.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { QueryContent } from '../../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../../components/states/Skeleton.tsx';
import { Text } from '../../../components/Text.tsx';
import {
  useAttachmentsQuery,
  useRemoveAttachmentMutation,
  type DocumentReference,
} from '../../../services/attachmentService.ts';
import { useCaseFilesQuery } from '../../../services/uploadService.ts';
import { requestConfirmation } from '../../../store/confirmationStore.ts';
import { useCasePermission } from '../../../store/memberContext.ts';
import { joinLabels } from '../../../utils/caseLabels.ts';
import { formatDateTime } from '../../../utils/dateFormats.ts';
import { formatByteCount } from '../../../utils/formatByteCount.ts';
import { AttachButton } from './AttachButton.tsx';
import { OpenDocument } from './OpenDocument.tsx';

/** A case's attachments and non-image DICOM objects. A document opens in place of the list. */
export function CaseDocuments({ caseDetail }: { caseDetail: Case }): ReactNode {
  // The key closes an open document when the panel moves on to another case.
  return <DocumentsCard key={caseDetail.id} caseDetail={caseDetail} />;
}

function DocumentsCard({ caseDetail }: { caseDetail: Case }): ReactNode {
  const { t } = useTranslation();
  const canEdit =
    useCasePermission('cases:write', caseDetail) &&
    caseDetail.status !== 'cancelled';
  const attachmentsQuery = useAttachmentsQuery(caseDetail.id);
  const filesQuery = useCaseFilesQuery(caseDetail.id);
  const removeMutation = useRemoveAttachmentMutation();
  const [openDocument, setOpenDocument] = useState<DocumentReference>();

  const isRemoved =
    openDocument?.source === 'attachment' &&
    !attachmentsQuery.data?.items.some(({ id }) => id === openDocument.id);
  if (openDocument && !isRemoved) {
    return (
      <OpenDocument
        reference={openDocument}
        onClose={() => setOpenDocument(undefined)}
      />
    );
  }

  async function removeAttachment(id: string, name: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('documents.removeTitle'),
      message: t('documents.removeMessage', { name }),
      confirmLabel: t('documents.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeMutation.mutate({ params: { id } });
  }

  function renderAttachment({
    id,
    fileName,
    contentType,
    byteCount,
    createdAt,
  }: Attachment): ReactNode {
    const isPdf = contentType === 'application/pdf';
    const name =
      fileName || t(isPdf ? 'imaging.documentKinds.pdf' : 'documents.photo');
    return (
      <ListRow
        key={id}
        icon={isPdf ? FileText : FileImage}
        title={name}
        caption={joinLabels(
          formatDateTime(createdAt, caseDetail.locationTimezone),
          formatByteCount(byteCount),
        )}
        onPress={() =>
          setOpenDocument({ source: 'attachment', id, name, contentType })
        }
        trailing={canEdit ? false : undefined}
        action={
          canEdit && (
            <IconButton
              isPlain
              icon={Trash}
              label={t('documents.remove', { name })}
              onPress={() => void removeAttachment(id, name)}
            />
          )
        }
      />
    );
  }

  function renderInstance({
    instanceId: id,
    kind,
    title,
    byteCount,
  }: CaseDocument): ReactNode {
    const isPdf = kind === 'pdf';
    const kindName = t(`imaging.documentKinds.${kind}`);
    const name = title || kindName;
    return (
      <ListRow
        key={id}
        icon={isPdf ? FileText : FileCode}
        iconTone={isPdf ? 'accent' : 'neutral'}
        title={name}
        caption={joinLabels(
          title && kindName,
          t(isPdf ? 'documents.fromStudy' : 'documents.storedOnly'),
          formatByteCount(byteCount),
        )}
        onPress={
          isPdf
            ? () =>
                setOpenDocument({
                  source: 'instance',
                  id,
                  name,
                  contentType: 'application/pdf',
                })
            : undefined
        }
      />
    );
  }

  const skeleton = <CardSkeletons count={1} />;
  return (
    <Card title={t('documents.title')}>
      <QueryContent query={attachmentsQuery} skeleton={skeleton}>
        {({ items }) => (
          <QueryContent query={filesQuery} skeleton={skeleton}>
            {({ documents }) => (
              <Column gap="sm">
                {items.map(renderAttachment)}
                {documents.map(renderInstance)}
                {items.length + documents.length === 0 && (
                  <Text color="secondary">
                    {t(canEdit ? 'documents.emptyHint' : 'documents.empty')}
                  </Text>
                )}
              </Column>
            )}
          </QueryContent>
        )}
      </QueryContent>
      {canEdit && <AttachButton caseId={caseDetail.id} />}
    </Card>
  );
}
