import type { Server as HttpServer, IncomingMessage } from 'node:http';
import { isDeepStrictEqual } from 'node:util';
import proxyAddress from 'proxy-addr';
import { Server } from 'socket.io';
import type { Services } from '../../services.ts';
import { ApiError } from '../http/ApiError.ts';
import type { Caller } from '../http/authenticate.ts';
import { getClientNetwork } from '../http/getClientNetwork.ts';
import {
  authorizeSocket,
  type CallerSocket,
  type RealtimeServer,
} from './authorizeSocket.ts';
import { CaseEventPacer } from './CaseEventPacer.ts';
import { handleCaseRoomRequests } from './caseRooms.ts';
import { deliverEvent } from './deliverEvent.ts';
import { isAllowedOrigin } from './isAllowedOrigin.ts';
import { listenToChannel } from './listenToChannel.ts';
import { REALTIME_CHANNEL, type RealtimeCommand } from './publish.ts';
import { rooms } from './rooms.ts';

const MAX_MESSAGE_BYTES = 4096;
/** How long a connection may stay open without a valid token. */
const HANDSHAKE_TIMEOUT_MS = 20_000;
/** A session also locks through inactivity alone, which publishes nothing. */
const REAUTHORIZATION_INTERVAL_MS = 60_000;

/** Disposing of the result closes the sockets, whose clients reconnect to another process. */
export async function startRealtimeServer(
  services: Services,
  httpServer: HttpServer,
): Promise<AsyncDisposable> {
  const { config, metrics, requestLimiter, transport } = services;
  const isTrustedProxy = proxyAddress.compile(config.TRUSTED_PROXIES);
  const getClient = (request: IncomingMessage): { ip: string } => ({
    ip: proxyAddress(request, isTrustedProxy),
  });
  const io: RealtimeServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    allowRequest(request, respond) {
      if (!transport.isSecureRequest(request))
        return respond('https_required', false);
      if (!isAllowedOrigin(request, config.PUBLIC_URL))
        return respond('forbidden', false);
      requestLimiter
        .countRequest('standard', getClientNetwork(getClient(request)))
        .then(
          () => respond(null, true),
          () => respond('rate_limited', false),
        );
    },
  });
  metrics.addGauge(
    'sockets',
    'Open WebSocket connections',
    () => io.engine.clientsCount,
  );
  const pacer = new CaseEventPacer(io);
  const listener = await listenToChannel(
    config.DATABASE_URL,
    REALTIME_CHANNEL,
    {
      onMessage(message) {
        const command = JSON.parse(message) as RealtimeCommand;
        if (command.type === 'emit') deliverEvent(services, io, pacer, command);
        else io.in(command.roomNames).disconnectSockets(true);
      },
      onConnectionLost: () => io.disconnectSockets(true),
    },
  );

  io.use((socket, next) => {
    requestLimiter
      .admitCaller(
        'standard',
        getClient(socket.request),
        socket.handshake.auth.token,
        () => authorizeSocket(services, socket),
        (caller) => caller.session.sessionId,
      )
      .then(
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
      io.engine.close();
      await listener[Symbol.asyncDispose]();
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
  socket.use((_event, next) => {
    services.requestLimiter.countRequest('standard', session.sessionId).then(
      () => next(),
      ({ context }: ApiError) => {
        socket.emit('socket:rateLimited', context.details);
        closeSocket();
      },
    );
  });
  handleCaseRoomRequests(services, socket);
}
