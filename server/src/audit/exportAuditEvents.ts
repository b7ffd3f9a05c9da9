import type { auditRoutes } from '@sagitta/core/audit/routes.ts';
import {
  MAX_EXPORTED_AUDIT_EVENTS,
  type AuditFilter,
} from '@sagitta/core/audit/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { iteratePages } from '../infrastructure/database/pagination.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import type { RouteCall } from '../infrastructure/http/implementRoute.ts';
import { sendCsv, type CsvRow } from '../infrastructure/http/sendCsv.ts';
import { recordAuditEvent } from './recordAuditEvent.ts';
import {
  listFilteredPatientIds,
  searchAuditEvents,
  selectAuditEvents,
  type AuditEntry,
} from './searchAuditEvents.ts';

const COLUMNS: Record<string, (entry: AuditEntry) => string | null> = {
  // Excel reads this form as a date, but not ISO 8601's with T and Z.
  'Time (UTC)': ({ at }) => at.slice(0, 19).replace('T', ' '),
  User: (entry) => entry.userName,
  'E-mail': (entry) => entry.userEmail,
  Action: (entry) => entry.action,
  Patient: ({ patient }) => patient && formatPatientName(patient),
  MRN: ({ patient }) => patient?.mrn ?? null,
  Record: (entry) => entry.entityName,
  Details: formatDetails,
  'Record ID': (entry) => entry.entityId,
};

export async function exportAuditEvents({
  services: { database },
  member,
  body: filter,
  response,
}: RouteCall<typeof auditRoutes.exportAuditEvents>): Promise<void> {
  await database.runInTenantTransaction(member, (context) =>
    recordExport(context, filter),
  );
  const entries = iteratePages((page) =>
    database.runInTenantTransaction(member, (context) =>
      searchAuditEvents(context, { ...filter, ...page }),
    ),
  );
  await sendCsv(response, {
    fileName: 'audit-log.csv',
    header: Object.keys(COLUMNS),
    rows: convertToRows(entries),
  });
}

async function recordExport(
  context: TenantContext,
  filter: AuditFilter,
): Promise<void> {
  const patientIds = await listFilteredPatientIds(context, filter);
  const excessEvent = await selectAuditEvents(context, filter, patientIds)
    .select('at')
    .offset(MAX_EXPORTED_AUDIT_EVENTS)
    .limit(1)
    .executeTakeFirst();
  if (excessEvent) {
    throw new ApiError(
      'audit_export_too_large',
      `filter matches more than ${MAX_EXPORTED_AUDIT_EVENTS} events`,
    );
  }
  await recordAuditEvent(context, 'audit_log_exported', {
    patientId: filter.patientId,
    entityId: filter.userId,
    details: {
      action: filter.action,
      since: filter.since,
      until: filter.until,
    },
  });
}

async function* convertToRows(
  entries: AsyncIterable<AuditEntry>,
): AsyncGenerator<CsvRow> {
  const cellGetters = Object.values(COLUMNS);
  for await (const entry of entries) {
    yield cellGetters.map((getCell) => getCell(entry));
  }
}

function formatValue(value: unknown): string {
  return typeof value === 'string' && value ? value : JSON.stringify(value);
}

function formatDetails({ changes, refusal, otherDetails }: AuditEntry): string {
  return [
    ...changes.map(({ field, before, after }) => {
      const values = before === undefined ? [after] : [before, after];
      return `${field}: ${values.map(formatValue).join(' → ')}`;
    }),
    ...Object.entries({ ...refusal, ...otherDetails }).map(
      ([name, value]) => `${name}: ${formatValue(value)}`,
    ),
  ].join(' | ');
}
