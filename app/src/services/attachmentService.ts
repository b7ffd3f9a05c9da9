import { attachmentRoutes } from '@sagitta/core/attachments/routes.ts';
import {
  MAX_ATTACHMENT_BYTES,
  type AttachmentContentType,
} from '@sagitta/core/attachments/schemas.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '../store/memberContext.ts';
import { pickFileIntoMemory } from '../upload/files/pickFileIntoMemory.ts';
import {
  createMemoryFile,
  createSourceFile,
  type Bytes,
  type PickedFile,
} from '../upload/files/SourceFile.ts';
import { prepareBody } from '../upload/transport/prepareBody';
import { sendBody } from '../upload/transport/sendBody.ts';
import { showErrorToast } from '../utils/toasts.ts';
import { fetchBinary } from './api/fetchBinary.ts';
import { createMutationHook, useApiQuery, type ApiQuery } from './api/hooks.ts';
import { buildQueryKey, invalidateRoutes } from './api/queryClient.ts';
import { blockPageUnload } from './platform/blockPageUnload';

const {
  listAttachments,
  addAttachment,
  getAttachmentContent,
  removeAttachment,
} = attachmentRoutes;

/** An attachment, or the document of an Encapsulated PDF instance. */
export interface DocumentReference {
  source: 'attachment' | 'instance';
  id: string;
  name: string;
  contentType: AttachmentContentType;
}

export function useAttachmentsQuery(
  caseId: string,
): ApiQuery<typeof listAttachments> {
  return useApiQuery(
    listAttachments,
    { params: { id: caseId } },
    { meta: { refetchOn: ['case:updated'], caseId } },
  );
}

/** Each fetch is audited, so none happens unprompted. The bytes are dropped when the document is closed. */
export function useDocumentQuery({
  source,
  id,
}: DocumentReference): UseQueryResult<Bytes> {
  const route =
    source === 'attachment'
      ? getAttachmentContent
      : uploadRoutes.getInstancePdf;
  return useQuery({
    queryKey: buildQueryKey(route, { params: { id } }),
    queryFn: ({ signal }) => fetchBinary(route, { params: { id } }, signal),
    staleTime: 'static',
    gcTime: 0,
  });
}

interface AttachmentUpload {
  /** From 0 to 1, or null while nothing is being sent. */
  progress: number | null;
  attachFile: (pickFile: () => Promise<PickedFile[]>) => void;
}

export function useAttachmentUpload(caseId: string): AttachmentUpload {
  const { tenantId } = useMember();
  const [progress, setProgress] = useState<number | null>(null);

  async function sendFile(file: PickedFile): Promise<void> {
    const unblockPageUnload = blockPageUnload();
    setProgress(0);
    try {
      const body = await prepareBody(createSourceFile(file), 'identity');
      await sendBody(addAttachment, { params: { id: caseId } }, body, {
        tenantId,
        fileName: file.name,
        onProgress: setProgress,
      }).finally(body.releaseBody);
    } catch (error) {
      showErrorToast(error, () => void sendFile(file));
    } finally {
      unblockPageUnload();
      setProgress(null);
      invalidateRoutes(listAttachments);
    }
  }

  return {
    progress,
    attachFile: (pickFile) =>
      void pickFileIntoMemory(
        pickFile,
        MAX_ATTACHMENT_BYTES,
        'attachment_too_large',
      ).then(
        (file) => file && sendFile(createMemoryFile(file.name, file.bytes)),
        showErrorToast,
      ),
  };
}

export const useRemoveAttachmentMutation = createMutationHook(
  removeAttachment,
  { invalidates: [listAttachments] },
);
