import type { ClientEvents } from '@sagitta/core/api/realtimeEvents.ts';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Services } from '../../services.ts';
import { ApiError } from '../http/ApiError.ts';
import { authenticateCaller, type Caller } from '../http/authenticate.ts';

type Events = DefaultEventsMap;
export type RealtimeServer = Server<ClientEvents, Events, Events, Caller>;
export type CallerSocket = Socket<ClientEvents, Events, Events, Caller>;

/** Checks the handshake's token and tenant against the database as it is now. */
export async function authorizeSocket(
  services: Services,
  socket: CallerSocket,
): Promise<Caller> {
  const { token, tenantId } = socket.handshake.auth as Record<string, unknown>;
  const caller = await authenticateCaller(services, token, tenantId);
  // Without a tenant, a locked session still hears its account's alerts.
  if (tenantId && caller.session.isLocked) {
    throw new ApiError('session_locked', 'session is locked');
  }
  if (tenantId && !caller.member) {
    throw new ApiError('not_a_member', 'caller is not a member of tenantId');
  }
  return caller;
}
