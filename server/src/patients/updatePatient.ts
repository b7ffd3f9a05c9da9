import { OPEN_CASE_STATUSES } from '@sagitta/core/cases/status.ts';
import type { Patient, PatientUpdate } from '@sagitta/core/patients/schemas.ts';
import pg from 'pg';
import { publishCaseUpdate } from '../cases/caseUpdates.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import {
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';
import { getNextRevision } from '../infrastructure/http/getNextRevision.ts';
import { getLocation } from '../tenants/locations.ts';
import { normalizePhoneField } from '../tenants/normalizePhoneField.ts';
import { addExternalId } from './addExternalId.ts';
import { checkBirthDate } from './checkBirthDate.ts';
import { checkMrnIsNotRetired, createMrnError } from './mrnRules.ts';
import { getPatient, selectPatientListItems } from './patientQueries.ts';
import { recordPatientChange } from './recordPatientChange.ts';
import { saveNotes } from './saveNotes.ts';

async function lockPatient(
  context: MemberContext,
  patientId: string,
): Promise<Pick<Patient, 'mrn' | 'locationIds' | 'revision'>> {
  const patient = await selectPatientListItems(context)
    .select('revision')
    .where('id', '=', patientId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireRow(patient, 'patient');
}

/** Shows corrected demographics to whoever is reading one of the patient's cases. */
export async function publishOpenCases(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  const openCases = await context.db
    .selectFrom('cases')
    .select(['id', 'locationId', 'assigneeId'])
    .where((eb) => eb.and({ tenantId: context.tenantId, patientId }))
    .where('status', 'in', OPEN_CASE_STATUSES)
    .execute();
  await publishCaseUpdate(context, openCases);
}

export async function updatePatient(
  context: MemberContext,
  patientId: string,
  update: PatientUpdate,
): Promise<Patient> {
  const { db, tenantId } = context;
  const lockedPatient = await lockPatient(context, patientId);
  const {
    locationId = lockedPatient.locationIds[0],
    externalId,
    previousExternalId,
    notes,
    ...changes
  } = update;
  changes.revision = getNextRevision(lockedPatient, update.revision);
  if (!locationId || !lockedPatient.locationIds.includes(locationId)) {
    throw createFieldError('locationId', 'patient_not_at_location');
  }
  const location = await getLocation(context, locationId);
  if (changes.birthDate) checkBirthDate(context, changes.birthDate, location);
  if (changes.phone !== undefined) {
    changes.phone = normalizePhoneField(
      'phone',
      changes.phone,
      location.country,
    );
  }
  if (changes.mrn) await checkMrnIsNotRetired(context, patientId, changes.mrn);

  // Built first, because a unique violation aborts the transaction.
  const mrnError = await createMrnError(
    context,
    changes.mrn ?? lockedPatient.mrn,
  );
  const updatedPatient = await db
    .updateTable('patients')
    .set(changes)
    .where('tenantId', '=', tenantId)
    .where('id', '=', patientId)
    .returning(['id', 'locationIds'])
    .executeTakeFirstOrThrow()
    .catch((error: unknown) => {
      const isMrnTaken =
        error instanceof pg.DatabaseError &&
        error.constraint === 'patients_mrn_key';
      throw isMrnTaken ? mrnError : error;
    });

  if (externalId !== undefined && externalId !== previousExternalId) {
    if (previousExternalId) {
      await db
        .deleteFrom('patientIdentifiers')
        .where((eb) => eb.and({ tenantId, patientId, locationId }))
        .where('externalId', '=', previousExternalId)
        .execute();
    }
    if (externalId) {
      await addExternalId(context, { patientId, locationId, externalId });
    }
  }
  if (notes !== undefined)
    await saveNotes(context, { patientId, locationId, text: notes });
  await recordPatientChange(context, 'patient_updated', updatedPatient);
  await publishOpenCases(context, patientId);
  return getPatient(context, patientId);
}
