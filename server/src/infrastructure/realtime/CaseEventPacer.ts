import type { RealtimeServer } from './authorizeSocket.ts';
import type { EmitCommand } from './publish.ts';
import { parseCaseRoom } from './rooms.ts';

const MAX_UNPACED_SOCKET_COUNT = 5;
const PACING_INTERVAL_MS = 70;
const MAX_PACING_DELAY_MS = 5000;

/**
 * Each recipient of `case:updated` refetches its worklist. Told at once, a
 * hundred readers would queue behind each other and delay every other request.
 * So a large audience is told one socket at a time, each of all its pending
 * events, which bounds the rate of refetches whatever the rate of events.
 */
export class CaseEventPacer {
  readonly #io: RealtimeServer;
  readonly #commandsBySocketId = new Map<string, EmitCommand[]>();
  #timer: NodeJS.Timeout | undefined;

  constructor(io: RealtimeServer) {
    this.#io = io;
  }

  /** Reaches the sockets of `memberRoomNames`. Those that have the case open don't wait. */
  emitEvent(memberRoomNames: string[], command: EmitCommand): void {
    const recipientIds = this.#listSocketIds(memberRoomNames);
    const unpacedIds =
      recipientIds.size <= MAX_UNPACED_SOCKET_COUNT
        ? recipientIds
        : this.#listSocketIds(command.roomNames.filter(parseCaseRoom));
    for (const socketId of recipientIds) {
      const commands = this.#commandsBySocketId.get(socketId) ?? [];
      commands.push(command);
      this.#commandsBySocketId.set(socketId, commands);
      if (unpacedIds.has(socketId)) this.#flushSocket(socketId);
    }
    if (!this.#timer) this.#flushNextSocket();
  }

  #listSocketIds(roomNames: string[]): Set<string> {
    const { rooms } = this.#io.sockets.adapter;
    return new Set(roomNames.flatMap((name) => [...(rooms.get(name) ?? [])]));
  }

  #flushSocket(socketId: string): void {
    const socket = this.#io.sockets.sockets.get(socketId);
    for (const command of this.#commandsBySocketId.get(socketId) ?? []) {
      socket?.emit(command.eventName, command.payload);
    }
    this.#commandsBySocketId.delete(socketId);
  }

  #flushNextSocket(): void {
    this.#timer = undefined;
    const [socketId] = this.#commandsBySocketId.keys();
    if (!socketId) return;
    this.#flushSocket(socketId);
    const intervalMs = Math.min(
      PACING_INTERVAL_MS,
      MAX_PACING_DELAY_MS / this.#io.sockets.sockets.size,
    );
    this.#timer = setTimeout(() => this.#flushNextSocket(), intervalMs).unref();
  }
}
