import { allocationRoutes } from '@sagitta/core/allocation/routes.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { allocateWaitingCasesHandler } from './allocateWaitingCasesJob.ts';
import {
  getOwnAvailability,
  offDutyCheck,
  setAvailability,
} from './availability.ts';
import { getCoverage } from './readers.ts';

export const allocationModule: DomainModule = {
  routes: [
    implementTenantRoute(allocationRoutes.getCoverage, getCoverage),
    implementTenantRoute(
      allocationRoutes.getOwnAvailability,
      getOwnAvailability,
    ),
    implementTenantRoute(
      allocationRoutes.setAvailability,
      (context, { params, body }) => setAvailability(context, params.id, body),
    ),
  ],
  jobs: [allocateWaitingCasesHandler],
  checks: [offDutyCheck],
};
