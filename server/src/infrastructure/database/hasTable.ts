import type pg from 'pg';

export async function hasTable(
  client: pg.Client,
  tableName: string,
): Promise<boolean> {
  const { rowCount } = await client.query(
    'SELECT WHERE to_regclass($1) IS NOT NULL',
    [`public.${tableName}`],
  );
  return rowCount === 1;
}
