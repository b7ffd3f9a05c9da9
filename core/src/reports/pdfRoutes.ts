import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema } from '../api/fields.ts';
import { languageSchema } from '../auth/schemas.ts';

export const reportPdfRoutes = {
  exportReportPdf: defineRoute({
    method: 'GET',
    path: '/cases/:id/report/pdf',
    summary: "Export a case's signed report as PDF",
    access: 'cases:read',
    params: idParamsSchema,
    query: z.object({ language: languageSchema }),
    responseContentType: 'application/pdf',
  }),
};
