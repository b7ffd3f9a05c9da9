import type { Invoice } from '@sagitta/core/billing/schemas.ts';
import { isInvoiceLocked } from '@sagitta/core/billing/status.ts';
import { computeLineAmount } from '@sagitta/core/billing/totals.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { DetailList } from '../../components/DetailList.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { PatientRow } from '../../components/patients/PatientRow.tsx';
import { InvoiceStatusChip } from '../../components/records/InvoiceStatusChip.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { Text } from '../../components/Text.tsx';
import { useTheme } from '../../constants/theme.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { getVisibleData } from '../../services/api/getVisibleData.ts';
import { useInvoiceQuery } from '../../services/billingService.ts';
import { formatCalendarDate } from '../../utils/dateFormats.ts';
import { formatMoney } from '../../utils/moneyFormats.ts';
import { InvoiceActions, InvoiceNextStep } from './InvoiceActions.tsx';
import { TotalRows } from './TotalRows.tsx';

export function InvoiceScreen({
  route,
  navigation,
}: ScreenProps<'Invoice'>): ReactNode {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const invoiceQuery = useInvoiceQuery(invoiceId);
  const invoice = getVisibleData(invoiceQuery);
  const isEditable = invoice !== undefined && !isInvoiceLocked(invoice.status);
  return (
    <Screen
      title={invoice?.number ?? t('billing.invoice')}
      icon={ReceiptText}
      width="form"
      actions={
        isEditable && (
          <IconButton
            icon={Pencil}
            label={t('billing.edit')}
            onPress={() => navigation.navigate('InvoiceForm', { invoiceId })}
          />
        )
      }
      footer={isEditable && <InvoiceNextStep invoice={invoice} />}>
      <QueryContent
        query={invoiceQuery}
        skeleton={<CardSkeletons count={3} minHeight={110} />}>
        {(loaded) => (
          <>
            <PatientRow
              patient={loaded.parties.patient}
              onPress={() =>
                navigation.push('Patient', { patientId: loaded.patientId })
              }
            />
            <DetailsCard invoice={loaded} />
            <LinesCard invoice={loaded} />
            <InvoiceActions invoice={loaded} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function DetailsCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { status, number, date, paidOn, paymentMethod, parties } = invoice;
  return (
    <Card
      title={t('billing.details')}
      action={<InvoiceStatusChip status={status} />}>
      <DetailList
        details={[
          {
            label: t(number ? 'billing.issueDate' : 'billing.date'),
            value: formatCalendarDate(date),
          },
          { label: t('caseFields.location'), value: parties.locationName },
          {
            label: t('billing.paidOn'),
            value: paidOn && formatCalendarDate(paidOn),
          },
          {
            label: t('billing.paymentMethod'),
            value:
              paymentMethod && t(`billing.paymentMethods.${paymentMethod}`),
          },
        ]}
      />
      {isInvoiceLocked(status) && (
        <Text variant="caption" color="secondary">
          {t('billing.locked')}
        </Text>
      )}
    </Card>
  );
}

function LinesCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { lines, currency, taxPct } = invoice;
  return (
    <Card title={t('billing.lines')}>
      {lines.map((line, index) => (
        <Row key={index} gap="lg" align="flex-start">
          <Column grows>
            <Text>{line.desc}</Text>
            <Text variant="caption" color="secondary">
              {`${line.qty} × ${formatMoney(line.unitPrice, currency)}`}
            </Text>
          </Column>
          <Text>{formatMoney(computeLineAmount(line), currency)}</Text>
        </Row>
      ))}
      <View style={[styles.divider, { backgroundColor: theme.border }]} />
      <TotalRows totals={invoice} taxPct={taxPct} currency={currency} />
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
