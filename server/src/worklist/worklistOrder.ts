import type { PageRequest } from '@sagitta/core/api/pagination.ts';
import type { WorklistFilter } from '@sagitta/core/cases/schemas.ts';
import { isCaseOpen } from '@sagitta/core/cases/status.ts';
import type { PageOrder } from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';

export type WorklistRequest = WorklistFilter & PageRequest;

export function includesOpenCases({ statuses }: WorklistFilter): boolean {
  return statuses?.some(isCaseOpen) ?? true;
}

export function getWorklistOrder(
  filter: WorklistFilter,
): PageOrder<DB, 'cases'> {
  return includesOpenCases(filter)
    ? {
        columns: ['cases.priorityRank', 'cases.queuedAt', 'cases.id'],
        direction: 'asc',
      }
    : { columns: ['cases.closedAt', 'cases.id'], direction: 'desc' };
}
