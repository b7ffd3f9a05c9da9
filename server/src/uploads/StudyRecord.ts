import type { DicomHeader, DicomPatient } from '@sagitta/core/dicom/header.ts';
import type { PatientSummary } from '@sagitta/core/patients/schemas.ts';
import {
  findMismatchedFields,
  getDemographicsKey,
  type DemographicField,
} from '@sagitta/core/uploads/demographics.ts';
import { sql } from 'kysely';
import type { CaseRow } from '../cases/caseUpdates.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { executePrepared } from '../infrastructure/database/Transaction.ts';
import { patientSummaryColumn } from '../patients/patientSummaryColumn.ts';

interface AcceptedPatient extends DicomPatient {
  /** A member has confirmed that this is the case's patient, though it contradicts the record. */
  isConfirmed: boolean;
}

interface StudyRow {
  patient: PatientSummary;
  ownIds: string[];
  foreignIds: string[];
  fileCount: number | null;
  byteCount: number | null;
  acceptedPatients: AcceptedPatient[] | null;
}

type CaseIdentity = Pick<CaseRow, 'id' | 'patientId' | 'locationId'>;

/** A case's totals and whom its files are about, while its lock is held. */
export class StudyRecord {
  fileCount: number;
  byteCount: number;
  readonly #caseId: string;
  readonly #row: StudyRow;
  readonly #acceptedPatients: Map<string, AcceptedPatient>;
  #header: DicomHeader | undefined;

  private constructor(caseId: string, row: StudyRow) {
    this.#caseId = caseId;
    this.#row = row;
    this.fileCount = row.fileCount ?? 0;
    this.byteCount = row.byteCount ?? 0;
    this.#acceptedPatients = new Map(
      row.acceptedPatients?.map((patient) => [
        getDemographicsKey(patient),
        patient,
      ]),
    );
  }

  /** `filePatients` are those that `findMismatchedFields` will be asked about. */
  static async loadRecord(
    { db, tenantId }: TenantContext,
    { id, patientId, locationId }: CaseIdentity,
    filePatients: DicomPatient[],
  ): Promise<StudyRecord> {
    const fileIds = filePatients.flatMap(({ externalId }) => [
      externalId,
      externalId.toLowerCase(),
      externalId.toUpperCase(),
    ]);
    const identifiers = sql`SELECT external_id FROM patient_identifiers
      WHERE tenant_id = ${tenantId} AND location_id = ${locationId}`;
    const rows = await executePrepared(
      db,
      sql<StudyRow>`
      SELECT ${patientSummaryColumn}, file_count, byte_count, accepted_patients,
        ARRAY(${identifiers} AND patient_id = ${patientId}) AS own_ids,
        ARRAY(${identifiers} AND patient_id <> ${patientId} AND external_id = ANY (${fileIds})) AS foreign_ids
      FROM patients
      LEFT JOIN studies ON studies.tenant_id = ${tenantId} AND case_id = ${id}
      WHERE patients.tenant_id = ${tenantId} AND patients.id = ${patientId}`,
    );
    return new StudyRecord(id, rows[0]!);
  }

  get acceptedPatients(): AcceptedPatient[] {
    return [...this.#acceptedPatients.values()];
  }

  /** Where the record has no PatientID, the first one in the case's files stands in for it. */
  get patientRecord(): PatientSummary & { externalIds: string[] } {
    const { patient, ownIds } = this.#row;
    const firstId = this.#acceptedPatients
      .values()
      .find(({ externalId }) => externalId)?.externalId;
    return {
      ...patient,
      externalIds: ownIds.length === 0 && firstId ? [firstId] : ownIds,
    };
  }

  findMismatchedFields(patient: DicomPatient): DemographicField[] {
    if (this.#acceptedPatients.get(getDemographicsKey(patient))?.isConfirmed)
      return [];
    const fields = findMismatchedFields(patient, this.patientRecord);
    const { ownIds, foreignIds } = this.#row;
    const isForeignId =
      !ownIds.includes(patient.externalId) &&
      foreignIds.some(
        (id) => id.toLowerCase() === patient.externalId.toLowerCase(),
      );
    return isForeignId
      ? [...new Set([...fields, 'externalId' as const])]
      : fields;
  }

  setConfirmation(patient: DicomPatient, isConfirmed: boolean): void {
    this.#acceptedPatients.set(getDemographicsKey(patient), {
      ...patient,
      isConfirmed,
    });
  }

  /** Notes the header of a file that becomes an instance. */
  acceptHeader(header: DicomHeader): void {
    this.#header ??= header;
    if (this.#acceptedPatients.has(getDemographicsKey(header.patient))) return;
    this.setConfirmation(header.patient, false);
  }

  async saveRecord({ db, tenantId }: TenantContext): Promise<void> {
    const header = this.#header;
    await executePrepared(
      db,
      sql`
      INSERT INTO studies (
        tenant_id, case_id, file_count, byte_count, accepted_patients, study_date, study_time, description)
      VALUES (
        ${tenantId}, ${this.#caseId}, ${this.fileCount}, ${this.byteCount},
        ${JSON.stringify(this.acceptedPatients)}, ${header?.studyDate ?? null},
        ${header?.studyTime ?? null}, ${header?.studyDescription || null})
      ON CONFLICT (tenant_id, case_id) DO UPDATE SET
        file_count = excluded.file_count,
        byte_count = excluded.byte_count,
        accepted_patients = excluded.accepted_patients,
        study_date = coalesce(studies.study_date, excluded.study_date),
        study_time = coalesce(studies.study_time, excluded.study_time),
        description = coalesce(studies.description, excluded.description)`,
    );
  }
}
