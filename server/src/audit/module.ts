import { auditRoutes } from '@sagitta/core/audit/routes.ts';
import {
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { exportAuditEvents } from './exportAuditEvents.ts';
import { searchAuditEvents } from './searchAuditEvents.ts';

export const auditModule: DomainModule = {
  routes: [
    implementTenantRoute(auditRoutes.searchAuditEvents, (context, { body }) =>
      searchAuditEvents(context, body),
    ),
    implementRoute(auditRoutes.exportAuditEvents, exportAuditEvents),
  ],
};
