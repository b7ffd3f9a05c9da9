import { randomUUID } from 'node:crypto';
import type {
  NewVisit,
  Visit,
  VisitUpdate,
} from '@sagitta/core/visits/schemas.ts';
import type { Selectable } from 'kysely';
import { linkAppointmentToVisit } from '../appointments/linkAppointmentToVisit.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { requireActiveDoctor } from '../doctors/doctorQueries.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import type { Visits } from '../infrastructure/database/schema.generated.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import { getNextRevision } from '../infrastructure/http/getNextRevision.ts';
import { publishLocationEvent } from '../infrastructure/realtime/publish.ts';
import { requirePatientAtLocation } from '../patients/patientQueries.ts';
import { getLocation } from '../tenants/locations.ts';
import { getVisit } from './visitQueries.ts';

export async function recordVisitChange(
  context: MemberContext,
  action: 'visit_created' | 'visit_updated' | 'visit_deleted',
  { id, patientId, locationId }: Pick<Visit, 'id' | 'patientId' | 'locationId'>,
): Promise<void> {
  await recordAuditEvent(context, action, { entityId: id, patientId });
  await publishLocationEvent(context, [locationId], 'visit:updated', {
    visitId: id,
  });
}

/** A repeated `id` returns the stored visit unchanged. */
export async function createVisit(
  context: MemberContext,
  { id = randomUUID(), appointmentId, ...fields }: NewVisit,
): Promise<Visit> {
  const { patientId, doctorId, locationId } = fields;
  // First, so that the next check can't tell whether the patient attends another centre.
  await getLocation(context, locationId);
  await requirePatientAtLocation(context, patientId, locationId);
  await requireActiveDoctor(context, doctorId, locationId);
  const insertedVisit = await context.db
    .insertInto('visits')
    .values({ ...fields, id, tenantId: context.tenantId })
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'patientId', 'locationId'])
    .executeTakeFirst();
  if (insertedVisit) {
    if (appointmentId) {
      await linkAppointmentToVisit(context, appointmentId, insertedVisit);
    }
    await recordVisitChange(context, 'visit_created', insertedVisit);
  }
  const visit = await getVisit(context, id);
  // An edit can't change these two, so it would file the notes under the wrong patient.
  if (visit.patientId !== patientId || visit.locationId !== locationId) {
    throw new ApiError(
      'id_conflict',
      'id belongs to a visit with another patientId or locationId',
    );
  }
  return visit;
}

export async function lockVisit(
  { db, tenantId }: MemberContext,
  visitId: string,
): Promise<Selectable<Visits>> {
  const visit = await db
    .selectFrom('visits')
    .selectAll()
    .where((eb) => eb.and({ tenantId, id: visitId }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireRow(visit, 'visit');
}

export async function updateVisit(
  context: MemberContext,
  visitId: string,
  update: VisitUpdate,
): Promise<Visit> {
  const { db, tenantId } = context;
  const lockedVisit = await lockVisit(context, visitId);
  const revision = getNextRevision(lockedVisit, update.revision);
  if (update.doctorId && update.doctorId !== lockedVisit.doctorId) {
    await requireActiveDoctor(context, update.doctorId, lockedVisit.locationId);
  }
  await db
    .updateTable('visits')
    .set({ ...update, revision })
    .where((eb) => eb.and({ tenantId, id: visitId }))
    .execute();
  await recordVisitChange(context, 'visit_updated', lockedVisit);
  return getVisit(context, visitId);
}
