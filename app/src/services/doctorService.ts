import { doctorRoutes } from '@sagitta/core/doctors/routes.ts';
import {
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from './api/hooks.ts';

type Routes = typeof doctorRoutes;

const invalidates = [doctorRoutes.listDoctors];

/** The doctors of the member's locations, archived ones too. */
export function useDoctorsQuery(): ApiQuery<Routes['listDoctors']> {
  return useApiQuery(
    doctorRoutes.listDoctors,
    {},
    { meta: { refetchOn: ['doctor:updated', 'account:updated'] } },
  );
}

export function useDoctorUsageQuery(
  doctorId: string,
): ApiQuery<Routes['getDoctorUsage']> {
  return useApiQuery(doctorRoutes.getDoctorUsage, { params: { id: doctorId } });
}

export function useCreateDoctorMutation(): ApiMutation<Routes['createDoctor']> {
  return useApiMutation(doctorRoutes.createDoctor, { invalidates });
}

export function useUpdateDoctorMutation(): ApiMutation<Routes['updateDoctor']> {
  return useApiMutation(doctorRoutes.updateDoctor, { invalidates });
}

export function useRemoveDoctorMutation(): ApiMutation<Routes['removeDoctor']> {
  return useApiMutation(doctorRoutes.removeDoctor, { invalidates });
}
