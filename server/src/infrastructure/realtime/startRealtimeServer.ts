import type { Server as HttpServer } from 'node:http';
import { idSchema } from '@sagitta/core/api/fields.ts';
import type { ClientEvents } from '@sagitta/core/api/realtimeEvents.ts';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { recordHiddenRecordAccess } from '../../audit/refusals.ts';
import type { Services } from '../../services.ts';
import { ApiError } from '../http/ApiError.ts';
import { authenticateCaller, type Caller } from '../http/authenticate.ts';
import { listenToChannel } from './listenToChannel.ts';
import { REALTIME_CHANNEL, type RealtimeCommand } from './publish.ts';
import { rooms } from './rooms.ts';

type Events = DefaultEventsMap;
type CallerSocket = Socket<ClientEvents, Events, Events, Caller>;

const SHUTDOWN_TIMEOUT_MS = 5000;

/** Disposing of the result closes `httpServer` too. */
export async function startRealtimeServer(
  services: Services,
  httpServer: HttpServer,
): Promise<AsyncDisposable> {
  const io = new Server<ClientEvents, Events, Events, Caller>(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
  });
  const listener = await listenToChannel(
    services.config.DATABASE_URL,
    REALTIME_CHANNEL,
    {
      onMessage(message) {
        const command = JSON.parse(message) as RealtimeCommand;
        const recipients = io.in(command.roomNames);
        if (command.type === 'disconnect') recipients.disconnectSockets(true);
        else recipients.emit(command.eventName, command.payload);
      },
      onConnectionLost: () => io.disconnectSockets(true),
    },
  );

  io.use((socket, next) => {
    authorizeSocket(services, socket).then(
      (caller) => {
        socket.data = caller;
        if (listener.isConnected()) next();
        else next(new Error('service_unavailable'));
      },
      (error: unknown) => {
        const isRefusal = error instanceof ApiError;
        next(new Error(isRefusal ? error.code : 'service_unavailable'));
      },
    );
  });
  io.on('connection', (socket) => handleConnection(services, socket));

  return {
    async [Symbol.asyncDispose]() {
      await listener[Symbol.asyncDispose]();
      const timer = setTimeout(
        () => httpServer.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await io.close();
      clearTimeout(timer);
    },
  };
}

async function authorizeSocket(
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

function listRoomNames({ session, member }: Caller): string[] {
  const roomNames = [
    rooms.forSession(session.sessionId),
    rooms.forAccount(session.userId),
  ];
  if (!member) return roomNames;
  const { tenantId, userId, role, locationIds } = member;
  return roomNames.concat(
    rooms.forTenant(tenantId),
    rooms.forUser(tenantId, userId),
    role === 'admin'
      ? rooms.forAdmins(tenantId)
      : locationIds.map((id) => rooms.forLocation(tenantId, id)),
  );
}

function handleConnection(services: Services, socket: CallerSocket): void {
  const { session, member } = socket.data;
  void socket.join(listRoomNames(socket.data));
  // Access that ended during the handshake found no socket in these rooms to close.
  authorizeSocket(services, socket).catch(() => socket.disconnect(true));
  const expiryTimer = setTimeout(
    () => socket.disconnect(true),
    Date.parse(session.expiresAt) - services.clock.now().getTime(),
  );
  socket.on('disconnect', () => clearTimeout(expiryTimer));

  socket.on('join', async (caseId, acknowledge) => {
    const isJoined = await joinCaseRoom(services, socket, caseId).catch(
      () => false,
    );
    if (typeof acknowledge === 'function') acknowledge(isJoined);
  });
  socket.on('leave', (caseId) => {
    const { data: id } = idSchema.safeParse(caseId);
    if (member && id) void socket.leave(rooms.forCase(member.tenantId, id));
  });
}

async function joinCaseRoom(
  services: Services,
  socket: CallerSocket,
  caseId: unknown,
): Promise<boolean> {
  const { member } = await authorizeSocket(services, socket);
  if (!member) return false;
  const visibleCase = await services.database.runInTenantTransaction(
    member,
    ({ db, tenantId }) =>
      db
        .selectFrom('cases')
        .select('id')
        .where('tenantId', '=', tenantId)
        .where('id', '=', idSchema.parse(caseId))
        .executeTakeFirst(),
  );
  if (!visibleCase) {
    const operation = { route: 'socket join', permission: 'cases:read' };
    await recordHiddenRecordAccess(services.database, member, operation, [
      caseId,
    ]);
    return false;
  }
  await socket.join(rooms.forCase(member.tenantId, visibleCase.id));
  return true;
}
