import { linkRoutes } from '@sagitta/core/sharing/linkRoutes.ts';
import { parseLinkToken } from '@sagitta/core/sharing/rules.ts';
import { findOpeningSeries, sendFirstFrame } from '../imaging/firstFrame.ts';
import { sendFrame, sendFrameBatch } from '../imaging/sendFrames.ts';
import { querySeriesVersion } from '../imaging/seriesVersions.ts';
import {
  implementRoute,
  type RouteHandler,
} from '../infrastructure/http/implementRoute.ts';
import { renderReportPdf } from '../reports/pdf/renderReportPdf.ts';
import { openReportExport } from '../reports/pdf/reportExport.ts';
import {
  buildLinkedManifest,
  getLinkedRevision,
  openLinkedCase,
} from './linkedCase.ts';
import { recordSharingEvent } from './recordSharingEvent.ts';
import { sendLinkPage } from './sendLinkPage.ts';
import { unlockLink } from './unlockLink.ts';

export const linkHandlers: RouteHandler[] = [
  implementRoute(linkRoutes.getLinkPage, ({ services, response, params }) =>
    sendLinkPage(services, response, parseLinkToken(params.token)),
  ),
  implementRoute(linkRoutes.unlockLink, async ({ services, body }) => ({
    bearerToken: await unlockLink(services, body.token, body.pin),
  })),
  implementRoute(linkRoutes.openLinkedCase, ({ services, link }) =>
    services.database.runInTransaction(link, openLinkedCase),
  ),
  implementRoute(linkRoutes.getLinkedRevision, async ({ services, link }) => ({
    revision: await services.database.runInTransaction(link, getLinkedRevision),
  })),
  implementRoute(linkRoutes.getLinkedManifest, ({ services, link }) =>
    buildLinkedManifest(services, link),
  ),
  implementRoute(linkRoutes.getLinkedFirstFrame, async (call) => {
    const { services, link, response } = call;
    const { caseId, shareLinkId } = link;
    const series = await services.database.runInTransaction(
      link,
      async (context) => {
        // Unlike the other frames, this one needs no id from an audited request.
        await recordSharingEvent(context, 'study_prefetched', caseId, {
          shareLinkId,
        });
        return findOpeningSeries(context, caseId);
      },
    );
    await sendFirstFrame(services, response, series);
  }),
  implementRoute(linkRoutes.getLinkedFrame, async (call) => {
    const { services, link, response, params, query } = call;
    const series = await querySeriesVersion(services.database, link, params.id);
    await sendFrame(services, response, series, params.n, query.quality);
  }),
  implementRoute(linkRoutes.getLinkedFrameBatch, async (call) => {
    const { services, link, response, params, body } = call;
    const series = await querySeriesVersion(services.database, link, params.id);
    await sendFrameBatch(services, response, series, body.frames, body.quality);
  }),
  implementRoute(linkRoutes.exportLinkedReportPdf, async (call) => {
    const { services, link, response, query } = call;
    const { caseId, shareLinkId } = link;
    const report = await services.database.runInTransaction(link, (context) =>
      openReportExport(context, caseId, { shareLinkId }),
    );
    const bytes = await renderReportPdf(services, report, query.language);
    response.attachment('report.pdf').send(bytes);
  }),
];
