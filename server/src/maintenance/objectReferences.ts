import { sql } from 'kysely';
import type { QueryBuilder } from '../infrastructure/database/createPool.ts';
import type { StoredObject } from '../infrastructure/storage/EncryptedStore.ts';

/**
 * Every table that refers to stored objects, by the kind of file. Each has the
 * columns tenant_id, object_key and byte_count, and its migration calls
 * `index_object_directory`. An object to which none of them refers is deleted.
 */
const OBJECT_TABLES = {
  original: { name: 'instances', parentColumn: 'case_id', hasChecksum: true },
  withheld: {
    name: 'withheld_files',
    parentColumn: 'case_id',
    hasChecksum: true,
  },
  review: {
    name: 'review_files',
    parentColumn: 'file_group_id',
    hasChecksum: true,
  },
  attachment: {
    name: 'attachments',
    parentColumn: 'case_id',
    hasChecksum: true,
  },
  pack: { name: 'frame_packs', parentColumn: 'series_id', hasChecksum: false },
};

export type ObjectKind = keyof typeof OBJECT_TABLES;

export interface ObjectReference extends StoredObject {
  kind: ObjectKind;
  tenantId: string;
  parentColumn: string;
  parentId: string;
  sha256: string | null;
}

/** The expression that `index_object_directory` indexes. */
const objectDirectory = sql`split_part(object_key, '/', 1) COLLATE "C"`;

class UnlistedObjectColumnError extends Error {}

/** Also protects the tables of a newer version's migrations from this version's clean-up. */
export async function requireListedObjectColumns(
  ownerDb: QueryBuilder,
): Promise<void> {
  const listedNames = Object.values(OBJECT_TABLES).map(
    ({ name }) => `${name}.object_key`,
  );
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid,
      concat(relname, '.', attname) AS name
    WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p')
      AND attname ~ 'object_key|blob' AND name <> ALL (${listedNames})
  `.execute(ownerDb);
  if (rows.length === 0) return;
  throw new UnlistedObjectColumnError(
    `OBJECT_TABLES lacks ${rows.map(({ name }) => name).join(', ')}`,
  );
}

/** One statement, so that its snapshot includes a row that is moving between the tables. */
export async function listObjectReferences(
  ownerDb: QueryBuilder,
  directory: string,
): Promise<ObjectReference[]> {
  const selections = Object.entries(OBJECT_TABLES).map(
    ([kind, { name, parentColumn, hasChecksum }]) => sql`
      SELECT ${sql.lit(kind)} AS kind, tenant_id, object_key, byte_count,
        ${sql.lit(parentColumn)} AS parent_column, ${sql.ref(parentColumn)} AS parent_id,
        ${hasChecksum ? sql`sha256` : sql`NULL`} AS sha256
      FROM ${sql.table(name)} WHERE ${objectDirectory} = ${directory}`,
  );
  const query = sql<ObjectReference>`${sql.join(selections, sql` UNION ALL `)}`;
  return (await query.execute(ownerDb)).rows;
}

/** Yields each directory that starts with `prefix` and holds a referenced object. */
export async function* listReferencedDirectories(
  ownerDb: QueryBuilder,
  prefix: string,
): AsyncGenerator<string> {
  for (let previous = prefix; ;) {
    const minima = Object.values(OBJECT_TABLES).map(
      ({ name }) => sql`(SELECT min(${objectDirectory})
        FROM ${sql.table(name)} WHERE ${objectDirectory} > ${previous})`,
    );
    const { directory } = await ownerDb
      .selectNoFrom(
        sql<string | null>`least(${sql.join(minima)})`.as('directory'),
      )
      .executeTakeFirstOrThrow();
    if (!directory?.startsWith(prefix)) return;
    yield directory;
    previous = directory;
  }
}
