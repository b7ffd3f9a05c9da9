import { useNavigation } from '@react-navigation/native';
import type { InvoiceSummary } from '@sagitta/core/billing/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { InvoiceStatusChip } from '../../components/records/InvoiceStatusChip.tsx';
import { Text } from '../../components/Text.tsx';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatCalendarDate } from '../../utils/dateFormats.ts';
import { formatMoney } from '../../utils/moneyFormats.ts';

export function InvoiceTotal({
  invoice: { total, currency, status },
}: {
  invoice: InvoiceSummary;
}): ReactNode {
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
          <InvoiceTotal invoice={invoice} />
          <InvoiceStatusChip status={status} />
        </Column>
      }
    />
  );
}
