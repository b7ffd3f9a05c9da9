import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { createPatient } from './createPatient.ts';
import { linkPatient, unlinkPatient } from './patientLinks.ts';
import {
  findDuplicatePatients,
  getPatient,
  suggestMrn,
} from './patientQueries.ts';
import { listTimeline } from './recordEntries.ts';
import { searchPatients } from './searchPatients.ts';
import { updatePatient } from './updatePatient.ts';

export const patientModule: DomainModule = {
  routes: [
    implementTenantRoute(patientRoutes.listPatients, (context, { query }) =>
      searchPatients(context, query),
    ),
    implementTenantRoute(patientRoutes.searchPatients, (context, { body }) =>
      searchPatients(context, body),
    ),
    implementTenantRoute(
      patientRoutes.findDuplicatePatients,
      (context, { body }) =>
        findDuplicatePatients(context, body).then(createSinglePage),
    ),
    implementTenantRoute(patientRoutes.suggestMrn, (context, { query }) =>
      suggestMrn(context, query.locationId),
    ),
    implementTenantRoute(patientRoutes.createPatient, (context, { body }) =>
      createPatient(context, body),
    ),
    implementTenantRoute(
      patientRoutes.getPatient,
      async (context, { params: { id } }) => {
        const patient = await getPatient(context, id);
        await recordAuditEvent(context, 'patient_opened', {
          entityId: id,
          patientId: id,
        });
        return patient;
      },
    ),
    implementTenantRoute(
      patientRoutes.updatePatient,
      (context, { params, body }) => updatePatient(context, params.id, body),
    ),
    implementTenantRoute(
      patientRoutes.linkPatient,
      (context, { params, body }) =>
        linkPatient(context, params.id, body.locationId),
    ),
    implementTenantRoute(patientRoutes.unlinkPatient, (context, { params }) =>
      unlinkPatient(context, params.id, params.locationId),
    ),
    implementTenantRoute(
      patientRoutes.listTimeline,
      (context, { params, query }) => listTimeline(context, params.id, query),
    ),
  ],
};
