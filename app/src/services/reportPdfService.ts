import { reportPdfRoutes } from '@sagitta/core/reports/pdfRoutes.ts';
import type { SignedReport } from '@sagitta/core/reports/schemas.ts';
import dayjs from 'dayjs';
import { useLanguage } from '../store/preferencesStore.ts';
import { useFileDownload, type FileDownload } from './api/useFileDownload.ts';

/** The file is named by the time of signing, because a browser's download list outlasts the session. */
export function useReportPdfDownload({
  caseId,
  signedAt,
  version,
}: SignedReport): FileDownload {
  const language = useLanguage();
  return useFileDownload(
    reportPdfRoutes.exportReportPdf,
    { params: { id: caseId }, query: { language } },
    `report-${dayjs(signedAt).format('YYYYMMDD-HHmmss')}-v${version}.pdf`,
  );
}
