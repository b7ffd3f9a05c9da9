import { doctorRoutes } from '@sagitta/core/doctors/routes.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { getDoctor, getDoctorUsage, listDoctors } from './doctorQueries.ts';
import { createDoctor, removeDoctor, updateDoctor } from './doctorUpdates.ts';

export const doctorModule: DomainModule = {
  routes: [
    implementTenantRoute(doctorRoutes.listDoctors, (context) =>
      listDoctors(context).then(createSinglePage),
    ),
    implementTenantRoute(doctorRoutes.getDoctor, (context, { params }) =>
      getDoctor(context, params.id),
    ),
    implementTenantRoute(doctorRoutes.getDoctorUsage, (context, { params }) =>
      getDoctorUsage(context, params.id),
    ),
    implementTenantRoute(doctorRoutes.createDoctor, (context, { body }) =>
      createDoctor(context, body),
    ),
    implementTenantRoute(
      doctorRoutes.updateDoctor,
      (context, { params, body }) => updateDoctor(context, params.id, body),
    ),
    implementTenantRoute(doctorRoutes.removeDoctor, (context, { params }) =>
      removeDoctor(context, params.id),
    ),
  ],
};
