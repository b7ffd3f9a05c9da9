import { randomUUID } from 'node:crypto';
import type { Page } from '@sagitta/core/api/pagination.ts';
import { MAX_TEMPLATE_COUNT } from '@sagitta/core/reports/limits.ts';
import type {
  ReportTemplate,
  TemplateFields,
} from '@sagitta/core/reports/schemas.ts';
import { sql } from 'kysely';
import { recordAuditEvent } from '../../audit/recordAuditEvent.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { createSinglePage } from '../../infrastructure/database/pagination.ts';
import { ApiError, requireRow } from '../../infrastructure/http/ApiError.ts';
import { getNextRevision } from '../../infrastructure/http/getNextRevision.ts';

export async function listTemplates({
  db,
  tenantId,
}: TenantContext): Promise<Page<ReportTemplate>> {
  const items = await db
    .selectFrom('reportTemplates')
    .selectAll()
    .where((eb) => eb.and({ tenantId, isDeleted: false }))
    .orderBy(sql`name COLLATE "und-x-icu"`)
    .execute();
  return createSinglePage(items);
}

export async function getTemplate(
  { db, tenantId }: TenantContext,
  id: string,
): Promise<ReportTemplate> {
  const row = await db
    .selectFrom('reportTemplates')
    .selectAll()
    .where((eb) => eb.and({ tenantId, id, isDeleted: false }))
    .executeTakeFirst();
  return requireRow(row, 'template');
}

/** A retry with the same `id` stores the retry's values. */
export async function createTemplate(
  context: TenantContext,
  { id = randomUUID(), ...fields }: TemplateFields & { id?: string },
): Promise<ReportTemplate> {
  const { db, tenantId } = context;
  const { templateCount } = await db
    .selectFrom('reportTemplates')
    .select(db.fn.countAll<number>().as('templateCount'))
    .where((eb) => eb.and({ tenantId, isDeleted: false }))
    .where('id', '<>', id)
    .executeTakeFirstOrThrow();
  if (templateCount >= MAX_TEMPLATE_COUNT) {
    throw new ApiError(
      'too_many_templates',
      `template count exceeds ${MAX_TEMPLATE_COUNT}`,
      {
        details: { limit: MAX_TEMPLATE_COUNT },
      },
    );
  }
  const columns = { ...fields, sections: JSON.stringify(fields.sections) };
  await recordAuditEvent(context, 'template_saved', {
    entityId: id,
    details: { name: fields.name },
  });
  return db
    .insertInto('reportTemplates')
    .values({ ...columns, tenantId, id })
    .onConflict((conflict) =>
      conflict
        .columns(['tenantId', 'id'])
        .doUpdateSet(columns)
        .where('reportTemplates.revision', '=', 1)
        .where('reportTemplates.isDeleted', '=', false),
    )
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new ApiError('id_conflict', 'id belongs to another template'),
    );
}

export async function updateTemplate(
  context: TenantContext,
  { id, revision, ...fields }: ReportTemplate,
): Promise<ReportTemplate> {
  const { db, tenantId } = context;
  const row = await db
    .selectFrom('reportTemplates')
    .select('revision')
    .where((eb) => eb.and({ tenantId, id, isDeleted: false }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  const nextRevision = getNextRevision(requireRow(row, 'template'), revision);
  await recordAuditEvent(context, 'template_saved', {
    entityId: id,
    details: { name: fields.name },
  });
  return db
    .updateTable('reportTemplates')
    .set({
      ...fields,
      sections: JSON.stringify(fields.sections),
      revision: nextRevision,
    })
    .where((eb) => eb.and({ tenantId, id }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteTemplate(
  context: TenantContext,
  id: string,
): Promise<void> {
  const row = await context.db
    .updateTable('reportTemplates')
    .set({ isDeleted: true })
    .where((eb) => eb.and({ tenantId: context.tenantId, id }))
    .returning('name')
    .executeTakeFirst();
  await recordAuditEvent(context, 'template_deleted', {
    entityId: id,
    details: requireRow(row, 'template'),
  });
}
