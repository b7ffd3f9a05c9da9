import type { UnreadCount } from '@sagitta/core/messages/schemas.ts';
import { sql } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import {
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';
import { publishEvent } from '../infrastructure/realtime/publish.ts';
import { rooms } from '../infrastructure/realtime/rooms.ts';
import { markNotificationsRead } from '../notifications/markNotificationsRead.ts';
import { lockConversation } from './lockConversation.ts';

/** Never moves the position back. Reading the last message also reads its notification. */
export async function markMessagesRead(
  context: MemberContext,
  caseId: string,
  sequence: number,
): Promise<void> {
  const { db, tenantId, userId } = context;
  await lockConversation(context, caseId);
  const latest = requireRow(
    await db
      .selectFrom('messages')
      .select('sequence')
      .where((eb) => eb.and({ tenantId, caseId }))
      .orderBy('sequence', 'desc')
      .limit(1)
      .executeTakeFirst(),
    'message',
  );
  if (sequence > latest.sequence)
    throw createFieldError('sequence', `too_big:${latest.sequence}`);
  await db
    .insertInto('messageReadPositions')
    .values({ tenantId, userId, caseId, sequence })
    .onConflict((conflict) =>
      conflict
        .columns(['tenantId', 'userId', 'caseId'])
        .doUpdateSet({ sequence })
        .where('messageReadPositions.sequence', '<', sequence),
    )
    .execute();
  await publishEvent(
    context,
    [rooms.forUser(tenantId, userId)],
    'messages:read',
    { caseId },
  );
  if (sequence === latest.sequence) {
    await markNotificationsRead(context, {
      caseId,
      kinds: ['message'],
      userId,
    });
  }
}

export async function countUnreadMessages(
  { db, tenantId, userId }: MemberContext,
  caseIds: string[],
): Promise<UnreadCount[]> {
  const { rows } = await sql<UnreadCount>`
    SELECT requested.case_id, (
      SELECT count(*)::int FROM messages m
      WHERE m.tenant_id = ${tenantId} AND m.case_id = requested.case_id
        AND m.sequence > coalesce(p.sequence, 0) AND m.author_id <> ${userId}
    ) AS unread_count
    FROM unnest(${[...new Set(caseIds)]}::uuid[]) AS requested (case_id)
    LEFT JOIN message_read_positions p
      ON p.tenant_id = ${tenantId} AND p.user_id = ${userId} AND p.case_id = requested.case_id`.execute(
    db,
  );
  return rows.filter(({ unreadCount }) => unreadCount > 0);
}
