import type { Manifest } from '@sagitta/core/imaging/manifest.ts';
import type { Series } from '@sagitta/core/imaging/series.ts';
import {
  formatInitials,
  formatPatientName,
} from '@sagitta/core/patients/names.ts';
import type { LinkedCase } from '@sagitta/core/sharing/schemas.ts';
import { sql } from 'kysely';
import { getCaseSummary } from '../cases/caseQueries.ts';
import { listSeries } from '../imaging/listSeries.ts';
import {
  buildManifest,
  openStudy,
  type OpenedStudy,
} from '../imaging/manifest.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { findSignedReport } from '../reports/signedReports.ts';
import type { Services } from '../services.ts';
import type { LinkIdentity } from './linkAccess.ts';
import { recordSharingEvent } from './recordSharingEvent.ts';
import { redactIdentifiers } from './redactIdentifiers.ts';
import { publishLinkUpdate } from './shareLinks.ts';

type LinkContext = LinkIdentity & TenantContext;

interface Disclosure extends Pick<LinkedCase, 'patientName' | 'report'> {
  /** For descriptions, into which an operator may have typed the patient's name. */
  redactText: (text: string) => string;
}

/** What the link may say about the patient: everything in the report, or else initials. */
async function getDisclosure(context: LinkContext): Promise<Disclosure> {
  const { tenantId, caseId } = context;
  const report = await findSignedReport(context, caseId);
  if (report) {
    return {
      report,
      patientName: formatPatientName(report.patient),
      redactText: (text) => text,
    };
  }
  const { patient } = await runAsSystem(context, tenantId, (systemContext) =>
    getCaseSummary(systemContext, caseId),
  );
  return {
    report: null,
    patientName: formatInitials(patient),
    redactText: (text) => redactIdentifiers(text, patient),
  };
}

/** Some scanners build UIDs from the patient's ID. */
function redactSeries<Item extends Series>(
  series: Item[],
  { redactText }: Disclosure,
): Item[] {
  return series.map((item) => ({
    ...item,
    seriesUid: '',
    description: redactText(item.description),
  }));
}

/** The row policy of `series` decides what a link withholds. */
async function listWithheldSeries(
  context: LinkContext,
  visibleSeries: Series[],
): Promise<Series[]> {
  const { tenantId, caseId } = context;
  const visibleIds = new Set(visibleSeries.map(({ id }) => id));
  const allSeries = await runAsSystem(context, tenantId, (systemContext) =>
    listSeries(systemContext, caseId),
  );
  return allSeries.filter(
    ({ id, mayShowIdentifiers }) => mayShowIdentifiers && !visibleIds.has(id),
  );
}

export async function getLinkedRevision({
  db,
  tenantId,
  caseId,
}: LinkContext): Promise<string> {
  const isOfCase = sql`tenant_id = ${tenantId} AND case_id = ${caseId}`;
  const row = await db
    .selectFrom('cases')
    .select(
      sql<string>`concat_ws('.', study_revision,
        (SELECT count(*) FROM report_versions WHERE ${isOfCase}),
        (SELECT count(*) FROM addenda WHERE ${isOfCase}))`.as('revision'),
    )
    .where((eb) => eb.and({ tenantId, id: caseId }))
    .executeTakeFirst();
  return requireRow(row, 'case').revision;
}

async function recordOpening(
  context: LinkContext,
  showsReport: boolean,
): Promise<void> {
  const { tenantId, caseId, shareLinkId, now } = context;
  await recordSharingEvent(context, 'share_link_opened', caseId, {
    shareLinkId,
    showsReport,
  });
  await runAsSystem(context, tenantId, ({ db }) =>
    db
      .updateTable('shareLinks')
      .set((eb) => ({ openCount: eb('openCount', '+', 1), lastOpenedAt: now }))
      .where((eb) => eb.and({ tenantId, id: shareLinkId }))
      .execute(),
  );
  await publishLinkUpdate(context, caseId);
}

export async function openLinkedCase(
  context: LinkContext,
): Promise<LinkedCase> {
  const { caseId, includeReport, expiresAt, now } = context;
  // Read first, so that a concurrent change makes the page load the case again.
  const revision = await getLinkedRevision(context);
  const disclosure = await getDisclosure(context);
  const { modality, bodyPart, locationName } = await getCaseSummary(
    context,
    caseId,
  );
  const series = await listSeries(context, caseId);
  const withheldSeries = await listWithheldSeries(context, series);
  await recordOpening(context, disclosure.report !== null);
  return {
    patientName: disclosure.patientName,
    report: disclosure.report,
    bodyPart: disclosure.redactText(bodyPart),
    series: redactSeries(series, disclosure),
    withheldSeries: redactSeries(withheldSeries, disclosure),
    remainingMs: Date.parse(expiresAt) - Date.parse(now),
    modality,
    locationName,
    includeReport,
    revision,
    expiresAt,
  };
}

async function openLinkedStudy(context: LinkContext): Promise<OpenedStudy> {
  const { caseId, shareLinkId } = context;
  const study = await openStudy(context, caseId);
  const disclosure = await getDisclosure(context);
  await recordSharingEvent(context, 'share_link_images_opened', caseId, {
    shareLinkId,
  });
  return {
    ...study,
    studyDescription: disclosure.redactText(study.studyDescription),
    series: redactSeries(study.series, disclosure),
  };
}

/** Without the frames' UID, as `redactSeries` explains. The page has one viewport, and so nothing to align. */
export async function buildLinkedManifest(
  services: Services,
  link: LinkIdentity,
): Promise<Manifest> {
  const manifest = await buildManifest(
    services,
    await services.database.runInTransaction(link, openLinkedStudy),
  );
  return {
    ...manifest,
    series: manifest.series.map((series) => ({
      ...series,
      frames: series.frames.map((frame) =>
        frame.frameOfReferenceUid
          ? { ...frame, frameOfReferenceUid: null }
          : frame,
      ),
    })),
  };
}
