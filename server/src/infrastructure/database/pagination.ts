import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import {
  sql,
  type Expression,
  type SelectQueryBuilder,
  type StringReference,
} from 'kysely';
import { z } from 'zod';
import { ApiError } from '../http/ApiError.ts';

/** A page is formatted in one turn of the event loop. */
const EXPORT_PAGE_SIZE = 500;

export function encodeCursor(values: unknown[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

export function decodeCursor(
  cursor: string,
  valueCount: number,
): (string | number | boolean)[] {
  try {
    return z
      .array(z.union([z.string(), z.number(), z.boolean()]))
      .length(valueCount)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(
      'malformed_request',
      'cursor is not valid for this list',
    );
  }
}

export interface PageOrder<Schema, Table extends keyof Schema> {
  columns: StringReference<Schema, Table>[];
  direction: 'asc' | 'desc';
}

type PageRow<Row> = Row & { cursorJson: string };

/** Restricts `query` to the page after `cursor`, and one row more. */
export function limitToPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: NoInfer<PageOrder<Schema, Table>>,
  { cursor, limit }: { cursor?: string; limit: number | Expression<number> },
): SelectQueryBuilder<Schema, Table, Row> {
  const columns = order.columns.map((column) => sql.ref(column));
  let pageQuery = columns.reduce(
    (builder, column) => builder.orderBy(column, order.direction),
    query,
  );
  if (cursor !== undefined) {
    const values = decodeCursor(cursor, columns.length);
    const operator = order.direction === 'asc' ? sql`>` : sql`<`;
    pageQuery = pageQuery.where(
      sql<boolean>`(${sql.join(columns)}) ${operator} (${sql.join(values)})`,
    );
  }
  return pageQuery.limit(sql<number>`${limit} + 1`);
}

/** The query of `fetchPage`, whose rows `createPage` takes. */
export function selectPageRows<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: NoInfer<PageOrder<Schema, Table>>,
  request: PageRequest,
): SelectQueryBuilder<Schema, Table, PageRow<Row>> {
  const columns = order.columns.map((column) => sql.ref(column));
  return limitToPage(query, order, request)
    .select(sql`json_build_array(${sql.join(columns)})::text`.as('cursorJson'))
    .$castTo();
}

export function createPage<Row>(
  rows: PageRow<Row>[],
  limit: number,
): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow
      ? encodeCursor(JSON.parse(lastRow.cursorJson) as unknown[])
      : null,
  };
}

/**
 * Executes `query` as one keyset page. `columns` must be NOT NULL and unique
 * together. The cursor holds their values, so a list that is ordered by patient
 * data takes its cursor in a body.
 */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: NoInfer<PageOrder<Schema, Table>>,
  request: PageRequest,
): Promise<Page<Row>> {
  const rows = await selectPageRows(query, order, request).execute();
  return createPage(rows as PageRow<Row>[], request.limit);
}

/** For a list that is small by nature and is always returned whole. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** Yields every item of a list. With a transaction per page, a slow reader holds no connection. */
export async function* iteratePages<Item>(
  loadPage: (request: PageRequest) => Promise<Page<Item>>,
): AsyncGenerator<Item> {
  let cursor: string | undefined;
  do {
    const page = await loadPage({ cursor, limit: EXPORT_PAGE_SIZE });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}
