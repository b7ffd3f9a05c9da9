import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type { Message } from '@sagitta/core/messages/schemas.ts';
import type { Selectable } from 'kysely';
import { requireReadableCase } from '../cases/caseQueries.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { fetchPage } from '../infrastructure/database/pagination.ts';
import type { Messages } from '../infrastructure/database/schema.generated.ts';

export function convertMessageRow({
  instanceId,
  frameNumber,
  voiWindow,
  ...row
}: Selectable<Messages>): Message {
  return {
    ...row,
    frame:
      instanceId && frameNumber
        ? { instanceId, frameNumber, window: voiWindow }
        : null,
  };
}

export async function listMessages(
  context: TenantContext,
  caseId: string,
  request: PageRequest,
): Promise<Page<Message>> {
  const { db, tenantId } = context;
  await requireReadableCase(context, caseId);
  const page = await fetchPage(
    db
      .selectFrom('messages')
      .selectAll()
      .where((eb) => eb.and({ tenantId, caseId })),
    { columns: ['sequence'], direction: 'desc' },
    request,
  );
  return { ...page, items: page.items.map(convertMessageRow) };
}
