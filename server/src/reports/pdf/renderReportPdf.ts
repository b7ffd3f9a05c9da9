import type { Language } from '@sagitta/core/auth/schemas.ts';
import type { Services } from '../../services.ts';
import { buildReportPdf } from './buildReportPdf.ts';
import { renderKeyImages } from './renderKeyImages.ts';
import type { ReportExport } from './reportExport.ts';

/** Call it outside a transaction, with the result of `openReportExport`. */
export async function renderReportPdf(
  services: Services,
  reportExport: ReportExport,
  language: Language,
): Promise<Buffer> {
  const keyImages = await renderKeyImages(services, reportExport);
  return services.pdfRenderer.renderPdf(
    buildReportPdf(reportExport, keyImages, language),
  );
}
