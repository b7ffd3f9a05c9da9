import type { Page } from '@sagitta/core/api/pagination.ts';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { selectCaseSummaries } from '../cases/caseQueries.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';

/** Adds each item's case, and drops an item whose case has just become hidden. */
export async function attachCases<Item extends { caseId: string }>(
  context: TenantContext,
  { items, nextCursor }: Page<Item>,
): Promise<Page<Item & { case: CaseSummary }>> {
  if (items.length === 0) return { items: [], nextCursor };
  const cases = await selectCaseSummaries(context)
    .where(
      'cases.id',
      'in',
      items.map(({ caseId }) => caseId),
    )
    .execute();
  const casesById = new Map(cases.map((summary) => [summary.id, summary]));
  return {
    nextCursor,
    items: items.flatMap((item) => {
      const summary = casesById.get(item.caseId);
      return summary ? [{ ...item, case: summary }] : [];
    }),
  };
}
