import type { Services } from '../../services.ts';
import type { RealtimeServer } from './authorizeSocket.ts';
import { canReadCase } from './caseRooms.ts';
import type { EmitCommand } from './publish.ts';
import { parseCaseRoom } from './rooms.ts';

const UNPACED_SOCKET_COUNT = 2;
const PACING_INTERVAL_MS = 35;
const MAX_PACING_DELAY_MS = 1500;

/**
 * Each recipient refetches its worklist. Told at once, a hundred readers would
 * queue behind each other, and delay every other request. Those who have the
 * case open are told first.
 */
function emitPaced(
  io: RealtimeServer,
  memberRoomNames: string[],
  { roomNames, eventName, payload }: EmitCommand,
): void {
  const { adapter, sockets } = io.sockets;
  const listSocketIds = (names: string[]): Set<string> =>
    new Set(names.flatMap((name) => [...(adapter.rooms.get(name) ?? [])]));
  const recipientIds = listSocketIds(memberRoomNames);
  const pacedIds = [
    ...recipientIds.difference(listSocketIds(roomNames.filter(parseCaseRoom))),
  ].slice(UNPACED_SOCKET_COUNT);
  const emitEvent = (socketId: string): unknown =>
    sockets.get(socketId)?.emit(eventName, payload);

  recipientIds.difference(new Set(pacedIds)).forEach(emitEvent);
  const intervalMs = Math.min(
    PACING_INTERVAL_MS,
    MAX_PACING_DELAY_MS / pacedIds.length,
  );
  for (const [index, socketId] of pacedIds.entries()) {
    setTimeout(emitEvent, (index + 1) * intervalMs, socketId).unref();
  }
}

/**
 * Emits an event once to each socket in its rooms. Access to a case can end
 * through a change of another case, so a socket that is reached only through a
 * case room is checked first, and leaves the room if it may no longer read it.
 */
export function deliverEvent(
  services: Services,
  io: RealtimeServer,
  command: EmitCommand,
): void {
  const { roomNames, eventName, payload } = command;
  const memberRoomNames = roomNames.filter((name) => !parseCaseRoom(name));
  if (eventName === 'case:updated') emitPaced(io, memberRoomNames, command);
  else if (memberRoomNames.length > 0)
    io.in(memberRoomNames).emit(eventName, payload);

  for (const roomName of roomNames) {
    const caseId = parseCaseRoom(roomName);
    if (!caseId) continue;
    for (const socketId of io.sockets.adapter.rooms.get(roomName) ?? []) {
      const socket = io.sockets.sockets.get(socketId);
      if (!socket || memberRoomNames.some((name) => socket.rooms.has(name)))
        continue;
      canReadCase(services, socket, caseId)
        .then(async (isReadable) => {
          if (isReadable) return void socket.emit(eventName, payload);
          await socket.leave(roomName);
          socket.emit('case:left', { caseId });
        })
        .catch(() => socket.disconnect(true));
    }
  }
}
