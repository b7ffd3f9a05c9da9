import type { SignedReport } from '@sagitta/core/reports/schemas.ts';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { useReportPdfDownload } from '../../services/reportPdfService.ts';

export function ReportPdfButton({
  report,
}: {
  report: SignedReport;
}): ReactNode {
  const { t } = useTranslation();
  const download = useReportPdfDownload(report);
  return (
    <Button
      isCompact
      variant="secondary"
      icon={FileDown}
      label={t('report.exportPdf')}
      isBusy={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
