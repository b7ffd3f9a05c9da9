import { systemRoutes } from '@sagitta/core/system/routes.ts';
import type { HealthMonitor } from './HealthMonitor.ts';

/** Served on `PORT` and on `METRICS_PORT`, also over plain HTTP. */
export const probes = [
  {
    route: systemRoutes.getHealth,
    runCheck: (health: HealthMonitor) => health.checkHealth(),
  },
  {
    route: systemRoutes.getReadiness,
    runCheck: (health: HealthMonitor) => health.checkReadiness(),
  },
  { route: systemRoutes.getLiveness, runCheck: () => Promise.resolve() },
];
