import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type {
  Message,
  MessageFrame,
  NewMessage,
} from '@sagitta/core/messages/schemas.ts';
import { sql } from 'kysely';
import { getDisplayName } from '../auth/getDisplayName.ts';
import { requireReadableCase } from '../cases/caseQueries.ts';
import { listCaseRooms } from '../cases/caseUpdates.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { ApiError, createFieldError } from '../infrastructure/http/ApiError.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { lockConversation } from './lockConversation.ts';
import { convertMessageRow } from './messageQueries.ts';
import { notifyParticipants } from './notifyParticipants.ts';

async function validateFrame(
  { db, tenantId }: MemberContext,
  caseId: string,
  { instanceId, frameNumber }: MessageFrame,
): Promise<void> {
  await db
    .selectFrom('instances')
    .select('id')
    .where((eb) => eb.and({ tenantId, caseId, id: instanceId }))
    .where('seriesId', 'is not', null)
    .where('frameCount', '>=', frameNumber)
    .executeTakeFirstOrThrow(() => createFieldError('frame', 'invalid'));
}

/** Idempotent for one `id` and content. */
export async function sendMessage(
  context: MemberContext,
  caseId: string,
  { id = randomUUID(), text, frame }: NewMessage,
): Promise<Message> {
  const { db, tenantId, userId: authorId, member, now } = context;
  const caseRow = await requireReadableCase(context, caseId);
  await lockConversation(context, caseId);
  const storedRow = await db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and({ tenantId, id, caseId, authorId, text }))
    .executeTakeFirst();
  const repeated = storedRow && convertMessageRow(storedRow);
  if (repeated && isDeepStrictEqual(repeated.frame, frame)) return repeated;

  if (frame) await validateFrame(context, caseId, frame);
  const row = await db
    .insertInto('messages')
    .values({
      tenantId,
      id,
      caseId,
      sequence: sql`(SELECT coalesce(max(sequence), 0) + 1 FROM messages
        WHERE tenant_id = ${tenantId} AND case_id = ${caseId})`,
      authorId,
      authorName: await getDisplayName(context),
      authorRole: member.role,
      text,
      instanceId: frame?.instanceId,
      frameNumber: frame?.frameNumber,
      voiWindow: frame?.window && JSON.stringify(frame.window),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.columns(['tenantId', 'id']).doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ApiError('id_conflict', 'id belongs to another message'),
    );
  await publishEvent(context, listCaseRooms(tenantId, caseRow), 'message:new', {
    caseId,
    messageId: id,
  });
  await notifyParticipants(context, caseRow);
  return convertMessageRow(row);
}
