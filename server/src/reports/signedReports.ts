import type { SignedReport } from '@sagitta/core/reports/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { getCaseSummary } from '../cases/caseQueries.ts';
import { listCriticalResults } from '../criticalResults/criticalResultQueries.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';

/** Reads only the signed tables, so it serves staff too. It doesn't audit. */
export async function findSignedReport(
  context: TenantContext,
  caseId: string,
): Promise<SignedReport | undefined> {
  const { db, tenantId } = context;
  const { locationTimezone } = await getCaseSummary(context, caseId);
  const [latestVersion, ...earlierVersions] = await db
    .selectFrom('reportVersions')
    .selectAll()
    .where((eb) => eb.and({ tenantId, caseId }))
    .orderBy('version', 'desc')
    .execute();
  if (!latestVersion) return undefined;
  const addenda = await db
    .selectFrom('addenda')
    .selectAll()
    .where((eb) => eb.and({ tenantId, caseId }))
    .orderBy('version', 'desc')
    .execute();
  return {
    ...latestVersion,
    ...(addenda[0] && { status: 'addended', version: addenda[0].version }),
    id: latestVersion.reportId,
    isEnteredInError: addenda.some((addendum) => addendum.isEnteredInError),
    locationTimezone,
    addenda,
    earlierVersions,
    criticalResults: await listCriticalResults(context, caseId),
  };
}

export async function getSignedReport(
  context: TenantContext,
  caseId: string,
): Promise<SignedReport> {
  return requireRow(await findSignedReport(context, caseId), 'signed report');
}

export async function openSignedReport(
  context: TenantContext,
  caseId: string,
): Promise<SignedReport | null> {
  const report = await findSignedReport(context, caseId);
  if (!report) return null;
  await recordAuditEvent(context, 'report_opened', {
    entityId: caseId,
    patientId: report.patient.id,
    details: { status: report.status, version: report.version },
  });
  return report;
}
