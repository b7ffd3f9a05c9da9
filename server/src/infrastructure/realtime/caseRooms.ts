import { idSchema } from '@sagitta/core/api/fields.ts';
import PQueue from 'p-queue';
import { recordHiddenRecordAccess } from '../../audit/refusals.ts';
import type { Services } from '../../services.ts';
import type { Member } from '../database/contexts.ts';
import { authorizeSocket, type CallerSocket } from './authorizeSocket.ts';
import { parseCaseRoom, rooms } from './rooms.ts';

const MAX_CASE_ROOMS = 100;
const MAX_QUEUED_REQUESTS = 2 * MAX_CASE_ROOMS;

/** Rejects if the socket's session has ended or is locked. */
export async function canReadCase(
  services: Services,
  socket: CallerSocket,
  caseId: string,
): Promise<boolean> {
  const { member } = await authorizeSocket(services, socket);
  if (!member) return false;
  const row = await services.database.runInTenantTransaction(
    member,
    ({ db, tenantId }) =>
      db
        .selectFrom('cases')
        .select('id')
        .where((eb) => eb.and({ tenantId, id: caseId }))
        .executeTakeFirst(),
  );
  return row !== undefined;
}

async function joinCaseRoom(
  services: Services,
  socket: CallerSocket,
  member: Member,
  caseId: string,
): Promise<boolean> {
  if ([...socket.rooms].filter(parseCaseRoom).length >= MAX_CASE_ROOMS)
    return false;
  if (!(await canReadCase(services, socket, caseId))) {
    const operation = { route: 'socket join', permission: 'cases:read' };
    await recordHiddenRecordAccess(services.database, member, operation, [
      caseId,
    ]);
    return false;
  }
  await socket.join(rooms.forCase(member.tenantId, caseId));
  return true;
}

/** Handles `join` and `leave` in the order that they were sent. A failure closes the socket, whose client then joins anew. */
export function handleCaseRoomRequests(
  services: Services,
  socket: CallerSocket,
): void {
  const { member } = socket.data;
  const queue = new PQueue({ concurrency: 1 });

  function enqueueRequest(handleRequest: () => Promise<void>): void {
    if (queue.size + queue.pending >= MAX_QUEUED_REQUESTS)
      socket.disconnect(true);
    queue
      .add(async () => {
        if (socket.connected) await handleRequest();
      })
      .catch(() => socket.disconnect(true));
  }

  socket.on('join', (caseId, acknowledge) =>
    enqueueRequest(async () => {
      const { data: id } = idSchema.safeParse(caseId);
      const isJoined =
        member && id ? await joinCaseRoom(services, socket, member, id) : false;
      if (typeof acknowledge === 'function') acknowledge(isJoined);
    }),
  );
  socket.on('leave', (caseId) =>
    enqueueRequest(async () => {
      const { data: id } = idSchema.safeParse(caseId);
      if (member && id) await socket.leave(rooms.forCase(member.tenantId, id));
    }),
  );
}
