import { reportPdfRoutes } from '@sagitta/core/reports/pdfRoutes.ts';
import { implementRoute } from '../../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../../services.ts';
import { renderReportPdf } from './renderReportPdf.ts';
import { openReportExport } from './reportExport.ts';

export const reportPdfModule: DomainModule = {
  routes: [
    implementRoute(
      reportPdfRoutes.exportReportPdf,
      async ({ services, member, params, query, response }) => {
        const reportExport = await services.database.runInTenantTransaction(
          member,
          (context) => openReportExport(context, params.id),
        );
        const bytes = await renderReportPdf(
          services,
          reportExport,
          query.language,
        );
        response.attachment('report.pdf').send(bytes);
      },
    ),
  ],
};
