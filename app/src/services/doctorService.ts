import { doctorRoutes } from '@sagitta/core/doctors/routes.ts';
import type { Doctor } from '@sagitta/core/doctors/schemas.ts';
import type { QueryMeta } from '@tanstack/react-query';
import { callApi } from './api/client.ts';
import {
  createMutationHook,
  useApiQuery,
  usePagedQuery,
  useRecordQuery,
  type ApiQuery,
  type PagedQuery,
} from './api/hooks.ts';

type Routes = typeof doctorRoutes;

const meta: QueryMeta = { refetchOn: ['doctor:updated', 'account:updated'] };
const invalidates = [doctorRoutes.listDoctors, doctorRoutes.getDoctor];

/** The doctors of the member's locations, archived ones too. */
export function useDoctorsQuery(): ApiQuery<Routes['listDoctors']> {
  return useApiQuery(doctorRoutes.listDoctors, {}, { meta });
}

/** The same doctors, for PagedList. */
export function useDoctorListQuery(): PagedQuery<Doctor> {
  return usePagedQuery(doctorRoutes.listDoctors, {}, { meta });
}

/** Idle without `doctorId`. Never cached, because a form reads it only once. */
export function useDoctorQuery(
  doctorId: string | undefined,
): ApiQuery<Routes['getDoctor']> {
  return useRecordQuery(doctorRoutes.getDoctor, doctorId, { gcTime: 0 });
}

export function fetchDoctor(id: string): Promise<Doctor> {
  return callApi(doctorRoutes.getDoctor, { params: { id } });
}

export function useDoctorUsageQuery(
  doctorId: string,
): ApiQuery<Routes['getDoctorUsage']> {
  return useApiQuery(doctorRoutes.getDoctorUsage, { params: { id: doctorId } });
}

export const useCreateDoctorMutation = createMutationHook(
  doctorRoutes.createDoctor,
  { invalidates },
);

export const useUpdateDoctorMutation = createMutationHook(
  doctorRoutes.updateDoctor,
  { invalidates },
);

export const useRemoveDoctorMutation = createMutationHook(
  doctorRoutes.removeDoctor,
  { invalidates },
);
