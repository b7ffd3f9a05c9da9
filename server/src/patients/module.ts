import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { createPatient } from './createPatient.ts';

export const patientModule: DomainModule = {
  routes: [
    implementTenantRoute(patientRoutes.createPatient, (context, { body }) =>
      createPatient(context, body),
    ),
  ],
};
