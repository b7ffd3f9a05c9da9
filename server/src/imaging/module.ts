import { imagingRoutes } from '@sagitta/core/imaging/routes.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import type { Member } from '../infrastructure/database/contexts.ts';
import { implementRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule, Services } from '../services.ts';
import { deleteObjectsHandler } from './deleteObjectsJob.ts';
import { getSeriesVersionOfInstance } from './findFrames.ts';
import { findOpeningSeries, sendFirstFrame } from './firstFrame.ts';
import { buildManifest, openStudy } from './manifest.ts';
import { expirePacksHandler } from './packs/expirePacksJob.ts';
import { transcodeSeriesHandler } from './packs/transcodeSeriesJob.ts';
import { renderFrame, renderThumbnail } from './renderFrame.ts';
import { sendFrame, sendFrameBatch } from './sendFrames.ts';
import { querySeriesVersion, type SeriesVersion } from './seriesFrames.ts';

function authorizeSeries({
  services,
  member,
  params,
}: {
  services: Services;
  member: Member;
  params: { id: string };
}): Promise<SeriesVersion> {
  return querySeriesVersion(
    services.database,
    { ...member, databaseRole: 'sagitta_member' },
    params.id,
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
    implementRoute(imagingRoutes.getFrame, async (call) => {
      const { services, response, params, query } = call;
      const series = await authorizeSeries(call);
      await sendFrame(services, response, series, params.n, query.quality);
    }),
    implementRoute(imagingRoutes.getFrameBatch, async (call) => {
      const { services, response, body } = call;
      const series = await authorizeSeries(call);
      await sendFrameBatch(
        services,
        response,
        series,
        body.frames,
        body.quality,
      );
    }),
    implementRoute(imagingRoutes.getRenderedFrame, async (call) => {
      const { services, response, params, query } = call;
      const series = await authorizeSeries(call);
      response.send(await renderFrame(services, series, params.n, query));
    }),
    implementRoute(imagingRoutes.getRenderedInstanceFrame, async (call) => {
      const { services, member, response, params, query } = call;
      const series = await services.database.runInTenantTransaction(
        member,
        (context) => getSeriesVersionOfInstance(context, params.instanceId),
      );
      response.send(await renderFrame(services, series, params, query));
    }),
    implementRoute(imagingRoutes.getSeriesThumbnail, async (call) => {
      const series = await authorizeSeries(call);
      call.response.send(await renderThumbnail(call.services, series));
    }),
  ],
  jobs: [transcodeSeriesHandler, expirePacksHandler, deleteObjectsHandler],
};
