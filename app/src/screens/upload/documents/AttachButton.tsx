import { ATTACHMENT_CONTENT_TYPES } from '@sagitta/core/attachments/schemas.ts';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { Column, Row } from '../../../components/Layout.tsx';
import { ProgressBar } from '../../../components/ProgressBar.tsx';
import { useAttachmentUpload } from '../../../services/attachmentService.ts';
import { pickFiles } from '../../../upload/files/pickFiles';
import { PHOTO_PICKERS } from '../../../upload/files/pickPhoto';

export function AttachButton({ caseId }: { caseId: string }): ReactNode {
  const { t } = useTranslation();
  const { progress, attachFile } = useAttachmentUpload(caseId);
  const isBusy = progress !== null;
  const { camera, library } = PHOTO_PICKERS;
  return (
    <Column gap="sm">
      <Row gap="xs">
        <Column grows>
          <Button
            isCompact
            variant="tinted"
            icon={Paperclip}
            label={t('documents.attach')}
            isBusy={isBusy}
            onPress={() =>
              attachFile(() =>
                pickFiles({
                  mode: 'file',
                  contentTypes: ATTACHMENT_CONTENT_TYPES,
                }),
              )
            }
          />
        </Column>
        {camera && (
          <IconButton
            icon={Camera}
            label={t('documents.takePhoto')}
            disabled={isBusy}
            onPress={() => attachFile(camera)}
          />
        )}
        {library && (
          <IconButton
            icon={Images}
            label={t('documents.choosePhoto')}
            disabled={isBusy}
            onPress={() => attachFile(library)}
          />
        )}
      </Row>
      {isBusy && (
        <ProgressBar
          label={t('documents.attach')}
          fraction={progress}
          height={4}
        />
      )}
    </Column>
  );
}
