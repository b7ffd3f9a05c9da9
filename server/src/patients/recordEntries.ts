import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type { RecordEntry } from '@sagitta/core/patients/recordEntries.ts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { fetchPage } from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { selectPatientListItems } from './patientQueries.ts';

interface EntryColumns extends Pick<RecordEntry, 'kind' | 'id' | 'at'> {
  tenantId: string;
  patientId: string;
  locationId: string;
  /** The fields of the entry's kind. */
  details: object;
}

type EntryRow = Pick<EntryColumns, 'kind' | 'id' | 'at' | 'details'> &
  Pick<RecordEntry, 'locationName' | 'locationTimezone'>;

/** Each yields `EntryColumns`. The row policies decide which rows the caller gets. */
export const SEARCHABLE_SOURCES = [
  sql`SELECT 'case' AS kind, tenant_id, id, patient_id, location_id, queued_at AS at,
    json_build_object(
      'modality', modality, 'bodyPart', body_part, 'priority', priority, 'status', status,
      'accessionNumber', accession_number, 'isEnteredInError', is_entered_in_error,
      'studyRevision', study_revision, 'acknowledgedStudyRevision', acknowledged_study_revision,
      'studyDate', (SELECT study_date FROM studies WHERE tenant_id = cases.tenant_id AND case_id = cases.id),
      'seriesId', (
        SELECT id FROM series
        WHERE tenant_id = cases.tenant_id AND case_id = cases.id AND frame_count > 0
        ORDER BY kind <> 'diagnostic', series_number, series_uid LIMIT 1)) AS details
    FROM cases`,
  sql`SELECT 'visit', tenant_id, id, patient_id, location_id, date,
    json_build_object('reason', reason, 'doctorName', get_doctor_name(doctor_id))
    FROM visits`,
  sql`SELECT 'appointment', tenant_id, id, patient_id, location_id, start,
    json_build_object('status', status, 'doctorName', get_doctor_name(doctor_id))
    FROM appointments`,
  sql`SELECT 'invoice', tenant_id, id, patient_id, location_id, dated_at,
    json_build_object('number', number, 'status', status, 'total', total::text, 'currency', currency)
    FROM invoices`,
];

/** Signatures and addenda, without their text, because reading that is audited. */
const REPORT_SOURCE = sql`
  SELECT 'report', tenant_id, signature.id, patient_id, location_id, signature.signed_at,
    json_build_object(
      'caseId', cases.id, 'modality', modality, 'bodyPart', body_part, 'isEnteredInError', is_entered_in_error,
      'status', signature.status, 'signerName', signature.signer_name)
  FROM cases, LATERAL (
    SELECT id, signed_at, status, signer_name FROM report_versions
    WHERE tenant_id = cases.tenant_id AND case_id = cases.id
    UNION ALL
    SELECT id, created_at, 'addendum', signer_name FROM addenda
    WHERE tenant_id = cases.tenant_id AND case_id = cases.id) signature`;

export function selectRecordEntries(
  { db, tenantId }: MemberContext,
  sources: RawBuilder<unknown>[],
): SelectQueryBuilder<
  DB & { entries: EntryColumns },
  'entries' | 'locations',
  EntryRow
> {
  const entries = sql<EntryColumns>`(${sql.join(sources, sql` UNION ALL `)})`;
  return db
    .selectFrom(entries.as('entries'))
    .innerJoin('locations', 'locations.id', 'entries.locationId')
    .where('entries.tenantId', '=', tenantId)
    .where('locations.tenantId', '=', tenantId)
    .select([
      'entries.kind',
      'entries.id',
      'entries.at',
      'entries.details',
      'locations.name as locationName',
      'locations.timezone as locationTimezone',
    ]);
}

export function flattenEntry<Row extends EntryRow>(
  row: Row,
): Row & RecordEntry {
  return { ...row, ...(row.details as RecordEntry) };
}

export async function listTimeline(
  context: MemberContext,
  patientId: string,
  pageRequest: PageRequest,
): Promise<Page<RecordEntry>> {
  const patient = await selectPatientListItems(context)
    .where('id', '=', patientId)
    .executeTakeFirst();
  requireRow(patient, 'patient');
  const page = await fetchPage(
    selectRecordEntries(context, [...SEARCHABLE_SOURCES, REPORT_SOURCE]).where(
      'entries.patientId',
      '=',
      patientId,
    ),
    {
      columns: ['entries.at', 'entries.kind', 'entries.id'],
      direction: 'desc',
    },
    pageRequest,
  );
  return { ...page, items: page.items.map(flattenEntry) };
}
