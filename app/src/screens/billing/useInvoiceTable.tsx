import { useNavigation } from '@react-navigation/native';
import type { InvoiceSummary } from '@sagitta/core/billing/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import { useTranslation } from 'react-i18next';
import type { TableDefinition } from '../../components/lists/Table.tsx';
import { InvoiceStatusChip } from '../../components/records/InvoiceStatusChip.tsx';
import { formatCalendarDate } from '../../utils/dateFormats.ts';
import { InvoiceTotal } from './InvoiceRow.tsx';

export function useInvoiceTable(): TableDefinition<InvoiceSummary> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    onRowPress: ({ id }) => navigation.navigate('Invoice', { invoiceId: id }),
    columns: [
      {
        title: t('caseFields.patient'),
        flex: 1.5,
        isPrimary: true,
        renderCell: ({ parties }) => formatPatientName(parties.patient),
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
      {
        title: t('billing.total'),
        isNumeric: true,
        renderCell: (invoice) => <InvoiceTotal invoice={invoice} />,
      },
    ],
  };
}
