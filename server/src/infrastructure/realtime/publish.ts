import type {
  ServerEventName,
  ServerEventPayloads,
} from '@sagitta/core/api/realtimeEvents.ts';
import { sql } from 'kysely';
import type { QueryBuilder } from '../database/createPool.ts';
import { rooms } from './rooms.ts';

export const REALTIME_CHANNEL = 'sagitta_realtime';
/** Of one command, because a notification holds at most 8,000 bytes. */
const MAX_ROOM_COUNT = 64;

export interface EmitCommand {
  type: 'emit';
  roomNames: string[];
  eventName: ServerEventName;
  payload: unknown;
}

export type RealtimeCommand =
  EmitCommand | { type: 'disconnect'; roomNames: string[] };

/** Emits the event on every server process once the transaction commits. */
export function publishEvent<Name extends ServerEventName>(
  { db }: { db: QueryBuilder },
  roomNames: string[],
  eventName: Name,
  payload: ServerEventPayloads[Name],
): Promise<void> {
  return publishCommands(db, [{ type: 'emit', roomNames, eventName, payload }]);
}

/** Does what `publishEvent` does for each of `events`, in one statement. */
export function publishEvents<Name extends ServerEventName>(
  { db }: { db: QueryBuilder },
  eventName: Name,
  events: { roomNames: string[]; payload: ServerEventPayloads[Name] }[],
): Promise<void> {
  return publishCommands(
    db,
    events.map((event) => ({ type: 'emit', eventName, ...event })),
  );
}

/** Emits the event to the tenant's admins and the members of `locationIds`. */
export function publishLocationEvent<Name extends ServerEventName>(
  context: { db: QueryBuilder; tenantId: string },
  locationIds: string[],
  eventName: Name,
  payload: ServerEventPayloads[Name],
): Promise<void> {
  const { tenantId } = context;
  const roomNames = [
    rooms.forAdmins(tenantId),
    ...locationIds.map((locationId) => rooms.forLocation(tenantId, locationId)),
  ];
  const events = [];
  while (roomNames.length > 0) {
    events.push({ roomNames: roomNames.splice(0, MAX_ROOM_COUNT), payload });
  }
  return publishEvents(context, eventName, events);
}

/** Closes sockets after an access change. Their clients reconnect and are authorized anew. */
export function disconnectSockets(
  { db }: { db: QueryBuilder },
  roomNames: string[],
): Promise<void> {
  return publishCommands(db, [{ type: 'disconnect', roomNames }]);
}

async function publishCommands(
  db: QueryBuilder,
  commands: RealtimeCommand[],
): Promise<void> {
  const messages = commands
    // Socket.IO reads an empty room list as "every socket".
    .filter(({ roomNames }) => roomNames.length > 0)
    .map((command) => JSON.stringify(command));
  if (messages.length === 0) return;
  await sql`SELECT pg_notify(${REALTIME_CHANNEL}, unnest(${messages}::text[]))`.execute(
    db,
  );
}
