// Writes the Kysely types of a freshly migrated database.
//
// A column gets a narrower type from its comment in the migration:
//   COMMENT ON COLUMN cases.status IS '@type CaseStatus from cases/status.ts';
// The path is relative to core/src.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { migrateDatabase } from '@sagitta/server/infrastructure/database/migrateDatabase.ts';
import { createLogger } from '@sagitta/server/infrastructure/logger.ts';
import { generate, PostgresDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';
import { PROJECT_DIRECTORY } from '../config.ts';
import { createTemporaryDatabase } from './databases.ts';

const OUTPUT_PATH = path.join(
  PROJECT_DIRECTORY,
  'server/src/infrastructure/database/schema.generated.ts',
);

await using database = await createTemporaryDatabase();
await migrateDatabase(database.url, createLogger('silent'));
const dialect = new PostgresDialect();
await using db = await dialect.introspector.connect({
  connectionString: database.url,
  dialect,
});

const customImports: Record<string, string> = {};
const columnTypes: Record<string, string> = {};
for (const table of await db.introspection.getTables()) {
  for (const column of table.columns) {
    const [, typeName, suffix = '', modulePath] =
      /^@type (\w+)(\[\])? from (\S+)$/.exec(column.comment ?? '') ?? [];
    if (!typeName) continue;
    customImports[typeName] = `@sagitta/core/${modulePath}`;
    const nullable = column.isNullable ? ' | null' : '';
    let type = `${typeName}${suffix}${nullable}`;
    // pg would write a JavaScript array as a PostgreSQL array, so JSON is written as text.
    if (column.dataType.startsWith('json')) {
      type = `ColumnType<${type}, string${nullable}, string${nullable}>`;
    }
    columnTypes[`${table.name}.${column.name}`] = column.hasDefaultValue
      ? `Generated<${type}>`
      : type;
  }
}

const source = await generate({
  db,
  dialect,
  camelCase: true,
  customImports,
  includePattern: 'public.!(migrations)',
  outFile: null,
  overrides: { columns: columnTypes },
  // These match the parsers in createPool.
  typeMapping: { date: 'string', int8: 'number', timestamptz: 'string' },
});
const formatOptions = await resolveConfig(OUTPUT_PATH);
await writeFile(
  OUTPUT_PATH,
  await format(source, { ...formatOptions, filepath: OUTPUT_PATH }),
);
