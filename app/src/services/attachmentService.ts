import { attachmentRoutes } from '@sagitta/core/attachments/routes.ts';
import {
  MAX_ATTACHMENT_BYTES,
  type AttachmentContentType,
} from '@sagitta/core/attachments/schemas.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember } from '../store/memberContext.ts';
import { retainPickedFiles } from '../upload/files/retainPickedFiles.ts';
import {
  createMemoryFile,
  createSourceFile,
  type Bytes,
  type PickedFile,
} from '../upload/files/SourceFile.ts';
import { prepareBody } from '../upload/transport/prepareBody';
import { sendBody } from '../upload/transport/sendBody.ts';
import { showErrorToast } from '../utils/toasts.ts';
import { ApiError } from './api/ApiError.ts';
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

/** Read at once, so that a retry needs neither the picker's grant nor another photo. */
async function readIntoMemory(
  pickFile: () => Promise<PickedFile[]>,
): Promise<PickedFile | undefined> {
  const releaseFile = retainPickedFiles();
  try {
    const [file] = await pickFile();
    if (!file) return undefined;
    if (file.byteCount > MAX_ATTACHMENT_BYTES)
      throw new ApiError('attachment_too_large');
    return createMemoryFile(file.name, await file.readRange(0, file.byteCount));
  } finally {
    releaseFile();
  }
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
      void readIntoMemory(pickFile).then(
        (file) => file && sendFile(file),
        showErrorToast,
      ),
  };
}

export const useRemoveAttachmentMutation = createMutationHook(
  removeAttachment,
  { invalidates: [listAttachments] },
);
