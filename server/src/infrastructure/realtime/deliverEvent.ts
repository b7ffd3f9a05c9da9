import type { Services } from '../../services.ts';
import type { RealtimeServer } from './authorizeSocket.ts';
import type { CaseEventPacer } from './CaseEventPacer.ts';
import { canReadCase } from './caseRooms.ts';
import type { EmitCommand } from './publish.ts';
import { parseCaseRoom } from './rooms.ts';

/**
 * Emits an event once to each socket in its rooms. Access to a case can end
 * through a change of another case, so a socket that is reached only through a
 * case room is checked first, and leaves the room if it may no longer read it.
 */
export function deliverEvent(
  services: Services,
  io: RealtimeServer,
  pacer: CaseEventPacer,
  command: EmitCommand,
): void {
  const { roomNames, eventName, payload } = command;
  const memberRoomNames = roomNames.filter((name) => !parseCaseRoom(name));
  if (eventName === 'case:updated') pacer.emitEvent(memberRoomNames, command);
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
