import type { Compilable, CompiledQuery } from 'kysely';
import type { QueryBuilder } from './createPool.ts';
import { executePrepared } from './Transaction.ts';

type QueryInput<Values> = Values & { db: QueryBuilder };

/**
 * Returns a function that runs a query which is built once per process, and
 * planned once per connection. `buildQuery` receives a symbol for each of
 * `valueNames`, so it can only pass the values on as parameters. The plan can't
 * depend on them: a constant that selects an index has to be a literal.
 */
export function definePreparedQuery<Values, Row>(
  valueNames: (keyof NoInfer<Values> & string)[],
  buildQuery: (input: QueryInput<Values>) => Compilable<Row>,
): (input: QueryInput<Values>) => Promise<Row[]> {
  const symbols = Object.fromEntries(
    valueNames.map((name) => [name, Symbol(name)]),
  ) as Values;
  let template: CompiledQuery<Row> | undefined;
  return (input) => {
    const { db } = input;
    template ??= buildQuery({ ...symbols, db }).compile();
    const query = {
      ...template,
      parameters: template.parameters.map((parameter) =>
        typeof parameter === 'symbol'
          ? input[parameter.description as keyof Values]
          : parameter,
      ),
    };
    return executePrepared(db, { compile: () => query });
  };
}
