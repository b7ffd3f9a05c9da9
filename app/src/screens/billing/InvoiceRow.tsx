import { useNavigation } from '@react-navigation/native';
import type { InvoiceSummary } from '@sagitta/core/billing/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import type { TableDefinition } from '../../components/lists/Table.tsx';
import { InvoiceStatusChip } from '../../components/records/InvoiceStatusChip.tsx';
import { Text } from '../../components/Text.tsx';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../utils/dateFormats.ts';
import { formatMoney } from '../../utils/moneyFormats.ts';

function renderTotal({ total, currency, status }: InvoiceSummary): ReactNode {
  return (
    <Text variant="bodyStrong" color={status === 'void' ? 'muted' : 'primary'}>
      {formatMoney(total, currency)}
    </Text>
  );
}

interface InvoiceRowProps {
  invoice: InvoiceSummary;
  showsPatient?: boolean;
}

export function InvoiceRow({
  invoice,
  showsPatient,
}: InvoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, number, date, status, parties } = invoice;
  return (
    <ListRow
      title={
        showsPatient
          ? formatPatientName(parties.patient)
          : (number ?? t('billing.invoice'))
      }
      caption={joinLabels(showsPatient && number, formatCalendarDate(date))}
      onPress={() => navigation.navigate('Invoice', { invoiceId: id })}
      trailing={
        <Column gap="xs" align="flex-end">
          {renderTotal(invoice)}
          <InvoiceStatusChip status={status} />
        </Column>
      }
    />
  );
}

export function useInvoiceTable(): TableDefinition<InvoiceSummary> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    onRowPress: ({ id }) => navigation.navigate('Invoice', { invoiceId: id }),
    columns: [
      {
        title: t('caseFields.patient'),
        flex: 1.5,
        renderCell: ({ parties }) => (
          <Text variant="bodyStrong">{formatPatientName(parties.patient)}</Text>
        ),
      },
      { title: t('billing.number'), renderCell: ({ number }) => number ?? '—' },
      {
        title: t('billing.date'),
        width: 96,
        renderCell: ({ date }) => formatCalendarDate(date),
      },
      {
        title: t('caseFields.location'),
        renderCell: ({ parties }) => parties.locationName,
      },
      {
        title: t('caseFields.status'),
        width: 92,
        renderCell: ({ status }) => <InvoiceStatusChip status={status} />,
      },
      { title: t('billing.total'), isNumeric: true, renderCell: renderTotal },
    ],
  };
}
