import { appointmentRoutes } from '@sagitta/core/appointments/routes.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { getOnlyLocationId } from '../tenants/locations.ts';
import { getAppointment, listAppointments } from './appointmentQueries.ts';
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
      async (context, { query: { date, ...filter } }) => {
        if (!date) {
          const page = await listAppointments(context, filter);
          return { ...page, otherLocationItems: [] };
        }
        const locationId =
          filter.locationId ?? (await getOnlyLocationId(context, 'locationId'));
        return listDayAppointments(context, { locationId, date });
      },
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
