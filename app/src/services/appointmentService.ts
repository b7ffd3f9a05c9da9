import {
  appointmentRoutes,
  type LocationDate,
} from '@sagitta/core/appointments/routes.ts';
import type { Appointment } from '@sagitta/core/appointments/schemas.ts';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import type { QueryMeta } from '@tanstack/react-query';
import { hasErrorCode } from './api/ApiError.ts';
import { callApi } from './api/client.ts';
import {
  createMutationHook,
  useApiQuery,
  useRecordQuery,
  type ApiQuery,
} from './api/hooks.ts';
import { setRouteData } from './api/queryClient.ts';

type Routes = typeof appointmentRoutes;

/** Appointments end, and each location's midnight passes, without an event. */
const TODAY_REFETCH_INTERVAL_MS = 60_000;

const meta: QueryMeta = {
  refetchOn: ['appointment:updated', 'doctor:updated', 'patient:updated'],
};

const mutationOptions = {
  invalidates: [
    appointmentRoutes.getAppointment,
    appointmentRoutes.listAppointments,
    appointmentRoutes.listBusyDates,
    appointmentRoutes.listTodaySummaries,
    patientRoutes.listTimeline,
  ],
  onSuccess: cacheAppointment,
};

/** The free time that an `appointment_overlap` error offers. */
export function getNextFreeStart(error: unknown): string | undefined {
  return hasErrorCode(error, 'appointment_overlap')
    ? String(error.details.nextFreeStart)
    : undefined;
}

export function fetchAppointment(id: string): Promise<Appointment> {
  return callApi(appointmentRoutes.getAppointment, { params: { id } });
}

export function cacheAppointment(appointment: Appointment): void {
  const params = { id: appointment.id };
  setRouteData(appointmentRoutes.getAppointment, { params }, appointment);
}

export function useAppointmentQuery(
  appointmentId: string | undefined,
): ApiQuery<Routes['getAppointment']> {
  return useRecordQuery(appointmentRoutes.getAppointment, appointmentId, {
    meta,
  });
}

export function useDayAppointmentsQuery(
  query: LocationDate,
): ApiQuery<Routes['listAppointments']> {
  return useApiQuery(appointmentRoutes.listAppointments, { query }, { meta });
}

export function useBusyDatesQuery(
  query: LocationDate,
): ApiQuery<Routes['listBusyDates']> {
  return useApiQuery(appointmentRoutes.listBusyDates, { query }, { meta });
}

export function useTodaySummariesQuery(): ApiQuery<
  Routes['listTodaySummaries']
> {
  return useApiQuery(
    appointmentRoutes.listTodaySummaries,
    {},
    { meta, refetchInterval: TODAY_REFETCH_INTERVAL_MS },
  );
}

export const useCreateAppointmentMutation = createMutationHook(
  appointmentRoutes.createAppointment,
  mutationOptions,
);

export const useUpdateAppointmentMutation = createMutationHook(
  appointmentRoutes.updateAppointment,
  mutationOptions,
);
