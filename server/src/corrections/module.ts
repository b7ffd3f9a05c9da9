import { correctionRoutes } from '@sagitta/core/corrections/routes.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { deletePatient } from './deletePatient.ts';
import {
  deleteAppointment,
  deleteCase,
  deleteInvoice,
  deleteVisit,
} from './deleteRecords.ts';
import { mergePatients } from './mergePatients.ts';

export const correctionModule: DomainModule = {
  routes: [
    implementTenantRoute(
      correctionRoutes.deletePatient,
      (context, { params }) => deletePatient(context, params.id),
    ),
    implementTenantRoute(
      correctionRoutes.deleteAppointment,
      (context, { params }) => deleteAppointment(context, params.id),
    ),
    implementTenantRoute(correctionRoutes.deleteVisit, (context, { params }) =>
      deleteVisit(context, params.id),
    ),
    implementTenantRoute(correctionRoutes.deleteCase, (context, { params }) =>
      deleteCase(context, params.id),
    ),
    implementTenantRoute(
      correctionRoutes.deleteInvoice,
      (context, { params }) => deleteInvoice(context, params.id),
    ),
    implementTenantRoute(
      correctionRoutes.mergePatients,
      (context, { params, body }) =>
        mergePatients(context, params.id, body.duplicateId),
    ),
  ],
};
