import type { Page } from '@sagitta/core/api/pagination.ts';
import { MAX_MACRO_COUNT } from '@sagitta/core/reports/limits.ts';
import type { Macro } from '@sagitta/core/reports/schemas.ts';
import pg from 'pg';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import {
  ApiError,
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';

export async function listMacros({
  db,
  tenantId,
  userId,
}: MemberContext): Promise<Page<Macro>> {
  const items = await db
    .selectFrom('macros')
    .select(['id', 'shortcut', 'text'])
    .where((eb) => eb.and({ tenantId, userId }))
    .orderBy('shortcut')
    .execute();
  return createSinglePage(items);
}

export async function saveMacro(
  context: MemberContext,
  macro: Macro,
): Promise<Macro> {
  const { db, tenantId, userId } = context;
  const { items } = await listMacros(context);
  if (items.filter(({ id }) => id !== macro.id).length >= MAX_MACRO_COUNT) {
    throw new ApiError(
      'too_many_macros',
      `macro count exceeds ${MAX_MACRO_COUNT}`,
      {
        details: { limit: MAX_MACRO_COUNT },
      },
    );
  }
  try {
    await db
      .insertInto('macros')
      .values({ ...macro, tenantId, userId })
      .onConflict((conflict) =>
        conflict.columns(['tenantId', 'userId', 'id']).doUpdateSet(macro),
      )
      .execute();
  } catch (error) {
    throw error instanceof pg.DatabaseError &&
      error.constraint === 'macros_shortcut_key'
      ? createFieldError('shortcut', 'shortcut_taken')
      : error;
  }
  return macro;
}

export async function deleteMacro(
  { db, tenantId, userId }: MemberContext,
  id: string,
): Promise<void> {
  const row = await db
    .deleteFrom('macros')
    .where((eb) => eb.and({ tenantId, userId, id }))
    .returning('id')
    .executeTakeFirst();
  requireRow(row, 'macro');
}
