import { randomUUID } from 'node:crypto';
import type {
  NewPatientRequest,
  Patient,
} from '@sagitta/core/patients/schemas.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { getLocation, getOnlyLocationId } from '../tenants/locations.ts';
import { normalizePhoneField } from '../tenants/normalizePhoneField.ts';
import { addExternalId } from './addExternalId.ts';
import { checkBirthDate } from './checkBirthDate.ts';
import { checkMrnIsNotRetired, createMrnError } from './mrnRules.ts';
import { getPatient, selectPatientListItems } from './patientQueries.ts';
import { recordPatientChange } from './recordPatientChange.ts';
import { saveNotes } from './saveNotes.ts';

/** A repeated `id` returns the stored patient unchanged. */
export async function createPatient(
  context: TenantContext,
  {
    id = randomUUID(),
    locationId,
    externalId,
    notes,
    ...fields
  }: NewPatientRequest,
): Promise<Patient> {
  const { db, tenantId, now } = context;
  locationId ??= await getOnlyLocationId(context, 'locationId');
  const location = await getLocation(context, locationId);
  checkBirthDate(context, fields.birthDate, location);
  await checkMrnIsNotRetired(context, id, fields.mrn);
  const inserted = await db
    .insertInto('patients')
    .values({
      ...fields,
      id,
      tenantId,
      phone: normalizePhoneField('phone', fields.phone, location.country),
      locationIds: [locationId],
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'locationIds'])
    .executeTakeFirst();
  if (inserted) {
    if (externalId) {
      await addExternalId(context, { patientId: id, locationId, externalId });
    }
    if (notes)
      await saveNotes(context, { patientId: id, locationId, text: notes });
    await recordPatientChange(context, 'patient_created', inserted);
  } else {
    const storedPatient = await selectPatientListItems(context)
      .where('id', '=', id)
      .executeTakeFirst();
    if (!storedPatient) throw await createMrnError(context, fields.mrn);
  }
  return getPatient(context, id);
}
