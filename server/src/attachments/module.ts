import { attachmentRoutes } from '@sagitta/core/attachments/routes.ts';
import {
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import { sendStream } from '../infrastructure/http/sendStream.ts';
import type { DomainModule } from '../services.ts';
import {
  discardBody,
  readUploadRequest,
} from '../uploads/readUploadRequest.ts';
import { addAttachment } from './addAttachment.ts';
import {
  listAttachments,
  openAttachment,
  removeAttachment,
} from './attachments.ts';

export const attachmentModule: DomainModule = {
  routes: [
    implementTenantRoute(
      attachmentRoutes.listAttachments,
      (context, { params }) => listAttachments(context, params.id),
    ),
    implementRoute(
      attachmentRoutes.addAttachment,
      ({ services, member, params, request }) =>
        addAttachment(
          services,
          member,
          params.id,
          readUploadRequest(request),
        ).finally(() => discardBody(request)),
    ),
    implementRoute(
      attachmentRoutes.getAttachmentContent,
      async ({ services, member, params, response }) => {
        const attachment = await services.database.runInTenantTransaction(
          member,
          (context) => openAttachment(context, params.id),
        );
        response
          .attachment()
          .type(attachment.contentType)
          .set('Content-Length', `${attachment.byteCount}`);
        await sendStream(
          response,
          services.encryptedStore.streamObject(member.tenantId, attachment),
        );
      },
    ),
    implementTenantRoute(
      attachmentRoutes.removeAttachment,
      (context, { params }) => removeAttachment(context, params.id),
    ),
  ],
};
