import type { Server as HttpServer } from 'node:http';
import { isDeepStrictEqual } from 'node:util';
import { Server } from 'socket.io';
import type { Services } from '../../services.ts';
import { ApiError } from '../http/ApiError.ts';
import type { Caller } from '../http/authenticate.ts';
import {
  authorizeSocket,
  type CallerSocket,
  type RealtimeServer,
} from './authorizeSocket.ts';
import { deliverEvent, handleCaseRoomRequests } from './caseRooms.ts';
import { listenToChannel } from './listenToChannel.ts';
import { REALTIME_CHANNEL, type RealtimeCommand } from './publish.ts';
import { rooms } from './rooms.ts';

const SHUTDOWN_TIMEOUT_MS = 5000;
/** A session also locks through inactivity alone, which publishes nothing. */
const REAUTHORIZATION_INTERVAL_MS = 60_000;

/** Disposing of the result closes `httpServer` too. */
export async function startRealtimeServer(
  services: Services,
  httpServer: HttpServer,
): Promise<AsyncDisposable> {
  const io: RealtimeServer = new Server(httpServer, {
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
        if (command.type === 'emit') deliverEvent(services, io, command);
        else io.in(command.roomNames).disconnectSockets(true);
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
  const closeSocket = (): unknown => socket.disconnect(true);
  function reauthorizeSocket(): void {
    authorizeSocket(services, socket).then((caller) => {
      if (!isDeepStrictEqual(caller.member, member)) closeSocket();
    }, closeSocket);
  }

  void socket.join(listRoomNames(socket.data));
  // Access that changed during the handshake found no socket in these rooms to close.
  reauthorizeSocket();
  const reauthorizationTimer = setInterval(
    reauthorizeSocket,
    REAUTHORIZATION_INTERVAL_MS,
  );
  const expiryTimer = setTimeout(
    closeSocket,
    Date.parse(session.expiresAt) - services.clock.now().getTime(),
  );
  socket.on('disconnect', () => {
    clearTimeout(expiryTimer);
    clearInterval(reauthorizationTimer);
  });
  handleCaseRoomRequests(services, socket);
}
