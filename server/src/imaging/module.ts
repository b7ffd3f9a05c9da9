import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import type { Member } from '../infrastructure/database/contexts.ts';
import {
  implementRoute,
  implementSeriesRoute,
} from '../infrastructure/http/implementRoute.ts';
import type { DomainModule, Services } from '../services.ts';
import { deleteObjectsHandler } from './deleteObjectsJob.ts';
import { describeSeriesHandler } from './describeSeriesJob.ts';
import { getSeriesVersionOfInstance } from './findFrames.ts';
import { findOpeningSeries, sendFirstFrame } from './firstFrame.ts';
import { buildManifest, openStudy } from './manifest.ts';
import { expirePacksHandler } from './packs/expirePacksJob.ts';
import { transcodeSeriesHandler } from './packs/transcodeSeriesJob.ts';
import { readOverlays } from './readOverlays.ts';
import { renderFrame, renderThumbnail } from './renderFrame.ts';
import { sendFrame, sendFrameBatch } from './sendFrames.ts';
import type { SeriesVersion } from './seriesVersions.ts';

function authorizeInstance(call: {
  services: Services;
  member: Member;
  params: { instanceId: string };
}): Promise<SeriesVersion> {
  return call.services.database.runInTenantTransaction(call.member, (context) =>
    getSeriesVersionOfInstance(context, call.params.instanceId),
  );
}

export const imagingModule: DomainModule = {
  routes: [
    implementRoute(imagingRoutes.getManifest, async (call) => {
      const { services, member, params, query } = call;
      const action =
        query.purpose === 'view' ? 'study_opened' : 'study_prefetched';
      const study = await services.database.runInTenantTransaction(
        member,
        async (context) => {
          const openedStudy = await openStudy(context, params.id);
          await recordAuditEvent(context, action, {
            entityId: params.id,
            patientId: openedStudy.patientId,
          });
          return openedStudy;
        },
      );
      return buildManifest(services, study);
    }),
    implementRoute(imagingRoutes.getFirstFrame, async (call) => {
      const { services, member, response, params, query } = call;
      const series = await services.database.runInTenantTransaction(
        member,
        (context) => findOpeningSeries(context, params.id, query.seriesId),
      );
      await sendFirstFrame(services, response, series);
    }),
    implementSeriesRoute(imagingRoutes.getFrame, async (series, call) => {
      const { services, response, params, query } = call;
      await sendFrame(services, response, series, params.n, query.quality);
    }),
    implementSeriesRoute(imagingRoutes.getFrameBatch, async (series, call) => {
      const { services, response, body } = call;
      await sendFrameBatch(
        services,
        response,
        series,
        body.frames,
        body.quality,
      );
    }),
    implementSeriesRoute(
      imagingRoutes.getRenderedFrame,
      async (series, call) => {
        const { services, response, params, query } = call;
        response.send(await renderFrame(services, series, params.n, query));
      },
    ),
    implementRoute(imagingRoutes.getRenderedInstanceFrame, async (call) => {
      const { services, response, params, query } = call;
      const series = await authorizeInstance(call);
      response.send(await renderFrame(services, series, params, query));
    }),
    implementRoute(imagingRoutes.getInstanceOverlays, async (call) =>
      readOverlays(
        call.services,
        await authorizeInstance(call),
        call.params.instanceId,
      ),
    ),
    implementSeriesRoute(
      imagingRoutes.getSeriesThumbnail,
      async (series, call) => {
        call.response.send(await renderThumbnail(call.services, series));
      },
    ),
  ],
  jobs: [
    transcodeSeriesHandler,
    expirePacksHandler,
    describeSeriesHandler,
    deleteObjectsHandler,
  ],
};
