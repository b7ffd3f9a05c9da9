import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { QueryBuilder } from '../database/createPool.ts';

const MAX_DIRECTORY_OBJECTS = 10_000;

/**
 * Differs in every copy of the database: a physical one has another server
 * start time, and a logical one another database or table file. While it is
 * unchanged, no committed row can have been lost.
 */
export const databaseIncarnation = sql<string>`concat_ws(':',
  extract(epoch FROM pg_postmaster_start_time()),
  (SELECT oid FROM pg_database WHERE datname = current_database()),
  pg_relation_filenode('object_directories'))`;

async function registerDirectory(
  ownerDb: QueryBuilder,
  hour: string,
): Promise<string> {
  const name = `${hour}-${randomBytes(8).toString('hex')}`;
  await ownerDb
    .insertInto('objectDirectories')
    .values({ name, databaseIncarnation })
    .execute();
  return name;
}

/**
 * Returns a function that names the directory of the next object. A directory
 * belongs to one process and one hour, and the database lists it before its
 * first object exists. The clean-up of orphans searches only listed directories.
 */
export function createDirectoryAllocator(
  ownerDb: QueryBuilder,
): () => Promise<string> {
  let current:
    { hour: string; name: Promise<string>; objectCount: number } | undefined;
  return async () => {
    const hour = new Date().toISOString().slice(0, 'YYYY-MM-DDThh'.length);
    if (
      current?.hour !== hour ||
      current.objectCount >= MAX_DIRECTORY_OBJECTS
    ) {
      current = {
        hour,
        name: registerDirectory(ownerDb, hour),
        objectCount: 0,
      };
    }
    current.objectCount++;
    try {
      return await current.name;
    } catch (error) {
      current = undefined;
      throw error;
    }
  };
}
