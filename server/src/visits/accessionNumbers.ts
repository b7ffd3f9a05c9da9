import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import { sql } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { acquireTransactionLock } from '../infrastructure/database/acquireTransactionLock.ts';
import { createFieldError } from '../infrastructure/http/ApiError.ts';

/** Keeps a number within the 16 characters of AccessionNumber (0008,0050). */
const MAX_PREFIX_LENGTH = 5;

/** The patients of the location's cases that have `accessionNumber` and aren't cancelled. */
async function listOwnerIds(
  { db, tenantId }: MemberContext,
  locationId: string,
  accessionNumber: string,
): Promise<string[]> {
  const cases = await db
    .selectFrom('cases')
    .select('patientId')
    .where((eb) => eb.and({ tenantId, locationId }))
    .where(
      'accessionKey',
      '=',
      sql<string>`fold_search_text(${accessionNumber})`,
    )
    .where('status', '<>', 'cancelled')
    .execute();
  return cases.map((caseRow) => caseRow.patientId);
}

/** Images are matched to an order by this number, so two patients must not share one. */
export async function checkAccessionNumber(
  context: MemberContext,
  { patientId, locationId }: { patientId: string; locationId: string },
  accessionNumber: string,
): Promise<void> {
  await acquireTransactionLock(context, `accession:${locationId}`);
  const ownerIds = await listOwnerIds(context, locationId, accessionNumber);
  if (ownerIds.some((ownerId) => ownerId !== patientId)) {
    throw createFieldError('accessionNumber', 'accession_number_exists');
  }
}

/** The location's prefix, its date as YYMMDD and that day's counter, such as NG270107001. */
export async function generateAccessionNumber(
  context: MemberContext,
  { id: locationId, mrnPrefix, timezone }: Location,
): Promise<string> {
  const { db, tenantId, now } = context;
  const date = getZonedDate(now, timezone);
  const prefix = mrnPrefix.toUpperCase().replace(/[^A-Z0-9]/g, '') || 'A';
  const stem =
    prefix.slice(0, MAX_PREFIX_LENGTH) + date.slice(2).replaceAll('-', '');
  for (;;) {
    const { lastNumber } = await db
      .insertInto('accessionCounters')
      .values({ tenantId, locationId, date, lastNumber: 1 })
      .onConflict((conflict) =>
        conflict
          .columns(['tenantId', 'locationId', 'date'])
          .doUpdateSet({ lastNumber: sql`accession_counters.last_number + 1` }),
      )
      .returning('lastNumber')
      .executeTakeFirstOrThrow();
    const accessionNumber = stem + String(lastNumber).padStart(3, '0');
    const ownerIds = await listOwnerIds(context, locationId, accessionNumber);
    if (ownerIds.length === 0) return accessionNumber;
  }
}
