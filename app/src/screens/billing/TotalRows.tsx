import { formatTaxPct } from '@sagitta/core/billing/formatAmounts.ts';
import type { InvoiceTotals } from '@sagitta/core/billing/totals.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Layout.tsx';
import { Text } from '../../components/Text.tsx';
import { getLocale } from '../../utils/dateFormats.ts';
import { formatMoney } from '../../utils/moneyFormats.ts';

interface TotalRowsProps {
  totals: InvoiceTotals;
  taxPct: string;
  currency: string;
}

export function TotalRows({
  totals,
  taxPct,
  currency,
}: TotalRowsProps): ReactNode {
  const { t } = useTranslation();
  const rows = [
    { label: t('billing.subtotal'), amount: totals.subtotal },
    {
      label: t('billing.taxAt', { rate: formatTaxPct(taxPct, getLocale()) }),
      amount: totals.taxAmount,
    },
    { label: t('billing.total'), amount: totals.total, isTotal: true },
  ];
  return (
    <Column gap="xs">
      {rows.map(({ label, amount, isTotal }) => (
        <Row
          key={label}
          role="group"
          aria-label={label}
          justify="space-between">
          <Text
            variant={isTotal ? 'heading' : 'body'}
            color={isTotal ? 'primary' : 'secondary'}>
            {label}
          </Text>
          <Text variant={isTotal ? 'title' : 'body'}>
            {formatMoney(amount, currency)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
