import { appointmentRoutes } from '@sagitta/core/appointments/routes.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { getAppointment } from './appointmentQueries.ts';
import { createAppointment, updateAppointment } from './appointmentUpdates.ts';
import {
  listBusyDates,
  listDayAppointments,
  listTodaySummaries,
} from './dayQueries.ts';

export const appointmentModule: DomainModule = {
  routes: [
    implementTenantRoute(
      appointmentRoutes.listAppointments,
      (context, { query }) => listDayAppointments(context, query),
    ),
    implementTenantRoute(
      appointmentRoutes.listBusyDates,
      (context, { query }) =>
        listBusyDates(context, query).then(createSinglePage),
    ),
    implementTenantRoute(appointmentRoutes.listTodaySummaries, (context) =>
      listTodaySummaries(context).then(createSinglePage),
    ),
    implementTenantRoute(
      appointmentRoutes.getAppointment,
      (context, { params }) => getAppointment(context, params.id),
    ),
    implementTenantRoute(
      appointmentRoutes.createAppointment,
      (context, { body }) => createAppointment(context, body),
    ),
    implementTenantRoute(
      appointmentRoutes.updateAppointment,
      (context, { params, body }) =>
        updateAppointment(context, params.id, body),
    ),
  ],
};
