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

interface AcceptedPatient extends DicomPatient {
  /** A member has confirmed that this is the case's patient, though it contradicts the record. */
  isConfirmed: boolean;
}

interface StudyPatients {
  patient: PatientSummary;
  ownIds: string[];
  foreignIds: string[];
  acceptedPatients: AcceptedPatient[];
}

interface StudyRow {
  patients: StudyPatients;
  fileCount: number | null;
  byteCount: number | null;
}

type CaseIdentity = Pick<CaseRow, 'id' | 'patientId' | 'locationId'>;

/** The spellings under which another patient may have the files' PatientIDs. */
export function listPatientIds(filePatients: DicomPatient[]): string[] {
  return filePatients.flatMap(({ externalId }) => [
    externalId,
    externalId.toLowerCase(),
    externalId.toUpperCase(),
  ]);
}

/** A case's totals and whom its files are about, while its lock is held. */
export class StudyRecord {
  fileCount: number;
  byteCount: number;
  readonly loadedPatients: StudyPatients;
  readonly #caseId: string;
  readonly #acceptedPatients: Map<string, AcceptedPatient>;
  #header: DicomHeader | undefined;

  private constructor(caseId: string, row: StudyRow) {
    this.#caseId = caseId;
    this.loadedPatients = row.patients;
    this.fileCount = row.fileCount ?? 0;
    this.byteCount = row.byteCount ?? 0;
    this.#acceptedPatients = new Map(
      row.patients.acceptedPatients.map((patient) => [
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
    const { rows } = await sql<StudyRow>`
      SELECT patients, file_count, byte_count
      FROM get_study_patients(${id}, ${patientId}, ${locationId}, ${listPatientIds(filePatients)}) patients
      LEFT JOIN studies ON tenant_id = ${tenantId} AND case_id = ${id}
    `.execute(db);
    return new StudyRecord(id, rows[0]!);
  }

  get acceptedPatients(): AcceptedPatient[] {
    return [...this.#acceptedPatients.values()];
  }

  /** Where the record has no PatientID, the first one in the case's files stands in for it. */
  get patientRecord(): PatientSummary & { externalIds: string[] } {
    const { patient, ownIds } = this.loadedPatients;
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
    const { ownIds, foreignIds } = this.loadedPatients;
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
    await sql`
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
        description = coalesce(studies.description, excluded.description)
    `.execute(db);
  }
}
