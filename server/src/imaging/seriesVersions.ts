import { sql, type SelectQueryBuilder } from 'kysely';
import type {
  DatabaseIdentity,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import type { Database } from '../infrastructure/database/Database.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';

/** Reading it under the caller's row policies is the access check for all of a series' pixels. */
export interface SeriesVersion {
  tenantId: string;
  id: string;
  caseId: string;
  instanceRevision: number;
  packRevision: number;
  mayShowIdentifiers: boolean;
}

export function selectSeriesVersions({
  db,
  tenantId,
}: TenantContext): SelectQueryBuilder<DB, 'series', SeriesVersion> {
  return db
    .selectFrom('series')
    .select([
      'tenantId',
      'id',
      'caseId',
      'instanceRevision',
      'packRevision',
      'mayShowIdentifiers',
    ])
    .where('tenantId', '=', tenantId);
}

export async function getSeriesVersion(
  context: TenantContext,
  seriesId: string,
): Promise<SeriesVersion> {
  const query = selectSeriesVersions(context).where('id', '=', seriesId);
  return requireRow(await query.executeTakeFirst(), 'series');
}

/** The access check before each frame, in one round trip. Call it outside a transaction. */
export async function querySeriesVersion(
  database: Database,
  identity: DatabaseIdentity,
  seriesId: string,
): Promise<SeriesVersion> {
  const series = await database.queryRow(
    identity,
    sql<SeriesVersion>`SELECT * FROM get_series_version(${sql.lit(seriesId)})`,
  );
  return requireRow(series, 'series');
}
