import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { FRAME_CONTENT_TYPE } from '../imaging/frameFormat.ts';
import { manifestSchema } from '../imaging/manifest.ts';
import { imagingRoutes } from '../imaging/routes.ts';
import { reportPdfRoutes } from '../reports/pdfRoutes.ts';
import { LINK_PATHS, PIN_LENGTH } from './rules.ts';
import { linkedCaseSchema } from './schemas.ts';

/** What the holder of a share link can call. */
export const linkRoutes = {
  getLinkPage: defineRoute({
    method: 'GET',
    path: '/s/:token',
    summary: "Get a link's page, with status 410 or 404 if it doesn't open",
    access: 'public',
    params: z.object({ token: z.string() }),
    responseContentType: 'text/html',
  }),
  unlockLink: defineRoute({
    method: 'POST',
    path: LINK_PATHS.unlock,
    summary: "Exchange a link's token and PIN for a bearer token",
    access: 'public',
    body: z.object({
      token: z.string().max(200),
      pin: z.string().length(PIN_LENGTH),
    }),
    response: z.object({ bearerToken: z.string() }),
  }),
  openLinkedCase: defineRoute({
    method: 'GET',
    path: LINK_PATHS.case,
    summary: "Get the link's case and final report, and count an opening",
    access: 'link',
    response: linkedCaseSchema,
  }),
  getLinkedRevision: defineRoute({
    method: 'GET',
    path: LINK_PATHS.revision,
    summary: 'Check that the link still opens, and whether its case changed',
    access: 'link',
    response: linkedCaseSchema.pick({ revision: true }),
  }),
  getLinkedManifest: defineRoute({
    method: 'GET',
    path: LINK_PATHS.manifest,
    summary: "Get the manifest of the link's case",
    access: 'link',
    response: manifestSchema,
  }),
  getLinkedFirstFrame: defineRoute({
    method: 'GET',
    path: LINK_PATHS.firstFrame,
    summary: imagingRoutes.getFirstFrame.summary,
    access: 'link',
    responseContentType: FRAME_CONTENT_TYPE,
  }),
  getLinkedFrame: defineRoute({
    ...imagingRoutes.getFrame,
    path: `${LINK_PATHS.series}/:id/frames/:n`,
    access: 'link',
  }),
  getLinkedFrameBatch: defineRoute({
    ...imagingRoutes.getFrameBatch,
    path: `${LINK_PATHS.series}/:id/frame-batch`,
    access: 'link',
  }),
  exportLinkedReportPdf: defineRoute({
    method: 'GET',
    path: LINK_PATHS.reportPdf,
    summary: "Export the final report of the link's case as PDF",
    access: 'link',
    query: reportPdfRoutes.exportReportPdf.query,
    responseContentType: 'application/pdf',
  }),
};
