import type { InvoiceStatus } from '@sagitta/core/billing/status.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme.ts';
import { Chip } from '../Chip.tsx';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'info',
  issued: 'warning',
  paid: 'success',
  void: 'neutral',
};

export function InvoiceStatusChip({
  status,
}: {
  status: InvoiceStatus;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip label={t(`invoiceStatus.${status}`)} tone={STATUS_TONES[status]} />
  );
}
