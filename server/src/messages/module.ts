import { messageRoutes } from '@sagitta/core/messages/routes.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { listMessages } from './messageQueries.ts';
import { countUnreadMessages, markMessagesRead } from './readPositions.ts';
import { sendMessage } from './sendMessage.ts';

export const messageModule: DomainModule = {
  routes: [
    implementTenantRoute(
      messageRoutes.listMessages,
      (context, { params, query }) => listMessages(context, params.id, query),
    ),
    implementTenantRoute(
      messageRoutes.sendMessage,
      (context, { params, body }) => sendMessage(context, params.id, body),
    ),
    implementTenantRoute(
      messageRoutes.markMessagesRead,
      (context, { params, body }) =>
        markMessagesRead(context, params.id, body.sequence),
    ),
    implementTenantRoute(
      messageRoutes.countUnreadMessages,
      async (context, { body }) => ({
        items: await countUnreadMessages(context, body.caseIds),
      }),
    ),
  ],
};
