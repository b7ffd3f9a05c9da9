import type { CompiledQuery, PostgresPool } from 'kysely';
import type pg from 'pg';
import { createQueryBuilder, type QueryBuilder } from './createPool.ts';

type QueryInput<Values> = Values & { db: QueryBuilder };

const statementNamesByText = new Map<string, string>();

/**
 * Returns a function that runs a query which is built once per process, and
 * planned once per connection. `buildQuery` receives a symbol for each of
 * `valueNames`, so it can only pass the values on as parameters. The plan can't
 * depend on them: a constant that selects an index has to be a literal. Don't
 * select a table's `*`, since the statement fails once an upgrade adds a column.
 */
export function definePreparedQuery<Values, Row>(
  valueNames: (keyof NoInfer<Values> & string)[],
  buildQuery: (input: QueryInput<Values>) => {
    compile: (db: QueryBuilder) => CompiledQuery<Row>;
  },
): (input: QueryInput<Values>) => Promise<Row[]> {
  const symbols = Object.fromEntries(
    valueNames.map((name) => [name, Symbol(name)]),
  ) as Values;
  let template: CompiledQuery<Row> | undefined;
  return async (input) => {
    const { db } = input;
    template ??= buildQuery({ ...symbols, db }).compile(db);
    if (!statementNamesByText.has(template.sql)) {
      statementNamesByText.set(template.sql, `s${statementNamesByText.size}`);
    }
    const parameters = template.parameters.map((parameter) =>
      typeof parameter === 'symbol'
        ? input[parameter.description as keyof Values]
        : parameter,
    );
    return (await db.executeQuery<Row>({ ...template, parameters })).rows;
  };
}

/** Gives `sendQuery` each query, with a statement name if it is a prepared one. */
export function createPreparingQueryBuilder(
  sendQuery: (query: pg.QueryConfig) => Promise<pg.QueryResult>,
): QueryBuilder {
  const connection = {
    query: (text: string, values: unknown[]) =>
      sendQuery({ text, values, name: statementNamesByText.get(text) }),
    release: () => undefined,
  };
  return createQueryBuilder({
    connect: () => Promise.resolve(connection),
  } as unknown as PostgresPool);
}
