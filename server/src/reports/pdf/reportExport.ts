import type { Case } from '@sagitta/core/cases/schemas.ts';
import type { SignedReport } from '@sagitta/core/reports/schemas.ts';
import type { Location } from '@sagitta/core/tenants/schemas.ts';
import {
  recordAuditEvent,
  type AuditDetails,
} from '../../audit/recordAuditEvent.ts';
import { getCase } from '../../cases/caseQueries.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../../infrastructure/database/contexts.ts';
import { findLogoPng } from '../../logos/logos.ts';
import { getLocation } from '../../tenants/locations.ts';
import { getTenant } from '../../tenants/tenants.ts';
import { getSignedReport } from '../signedReports.ts';

interface Letterhead {
  tenantName: string;
  location: Location;
  logo: Buffer | undefined;
}

export interface ReportExport extends Letterhead {
  tenantId: string;
  report: SignedReport;
  caseDetail: Case;
  /** Null if the files have none. */
  studyDate: string | null;
}

async function getLetterhead(
  context: TenantContext,
  locationId: string,
): Promise<Letterhead> {
  const location = await getLocation(context, locationId);
  const tenant = await getTenant(context);
  const logo = location.logoId
    ? await findLogoPng(context, location.logoId)
    : undefined;
  return { tenantName: tenant.name, location, logo };
}

/** Reads a signed report under the policies of `context`, which needs no member, and audits its export. */
export async function openReportExport(
  context: TenantContext,
  caseId: string,
  auditDetails: AuditDetails = {},
): Promise<ReportExport> {
  const { db, tenantId } = context;
  const report = await getSignedReport(context, caseId);
  const caseDetail = await getCase(context, caseId);
  const study = await db
    .selectFrom('studies')
    .select('studyDate')
    .where((eb) => eb.and({ tenantId, caseId }))
    .executeTakeFirst();
  await recordAuditEvent(context, 'report_pdf_exported', {
    entityId: caseId,
    patientId: report.patient.id,
    details: {
      ...auditDetails,
      status: report.status,
      version: report.version,
    },
  });
  const letterhead = await runAsSystem(context, tenantId, (systemContext) =>
    getLetterhead(systemContext, caseDetail.locationId),
  );
  return {
    ...letterhead,
    tenantId,
    report,
    caseDetail,
    studyDate: study?.studyDate ?? null,
  };
}
