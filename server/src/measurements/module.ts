import { measurementRoutes } from '@sagitta/core/measurements/routes.ts';
import { implementTenantRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import {
  deleteMeasurement,
  listMeasurements,
  saveMeasurement,
} from './measurements.ts';
import { listOpenedSeries, markSeriesOpened } from './openedSeries.ts';

export const measurementModule: DomainModule = {
  routes: [
    implementTenantRoute(
      measurementRoutes.listMeasurements,
      async (context, { params }) => ({
        items: await listMeasurements(context, params.id),
      }),
    ),
    implementTenantRoute(
      measurementRoutes.saveMeasurement,
      (context, { params, body }) => saveMeasurement(context, params, body),
    ),
    implementTenantRoute(
      measurementRoutes.deleteMeasurement,
      (context, { params }) => deleteMeasurement(context, params),
    ),
    implementTenantRoute(
      measurementRoutes.listOpenedSeries,
      async (context, { params }) => ({
        items: await listOpenedSeries(context, params.id),
      }),
    ),
    implementTenantRoute(
      measurementRoutes.markSeriesOpened,
      (context, { params, body }) =>
        markSeriesOpened(context, { ...body, seriesId: params.id }),
    ),
  ],
};
