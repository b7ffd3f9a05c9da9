import {
  getPeriodRange,
  PERIODS,
  type Period,
} from '@sagitta/core/billing/periods.ts';
import {
  INVOICE_STATUSES,
  type InvoiceStatus,
} from '@sagitta/core/billing/status.ts';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/fields/SearchField.tsx';
import { FilterTabs } from '../../components/FilterTabs.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Column, Row } from '../../components/Layout.tsx';
import { PagedList } from '../../components/lists/PagedList.tsx';
import { OptionSheet } from '../../components/OptionSheet.tsx';
import { LocationTabs } from '../../components/records/LocationTabs.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { EmptyState } from '../../components/states/EmptyState.tsx';
import { SECTION_ICONS } from '../../navigation/sections.ts';
import {
  useInvoiceCsvDownload,
  useInvoicesQuery,
} from '../../services/billingService.ts';
import { useDebouncedValue } from '../../utils/useDebouncedValue.ts';
import { InvoiceRow } from './InvoiceRow.tsx';
import { OutstandingTotals } from './OutstandingTotals.tsx';
import { useInvoiceTable } from './useInvoiceTable.tsx';
import { useLocationToday } from './useLocationToday.ts';
import { VisitPickerSheet } from './VisitPickerSheet.tsx';

interface Selection {
  text?: string;
  status?: InvoiceStatus;
  locationId?: string;
  period?: Period;
}

export function BillingScreen(): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<Selection>({});
  const [openSheet, setOpenSheet] = useState<'period' | 'visit'>();
  const { text = '', status, locationId, period = 'all' } = selection;
  const changeSelection = (changes: Selection): void =>
    setSelection({ ...selection, ...changes });
  const closeSheet = (): void => setOpenSheet(undefined);

  const scope = {
    ...getPeriodRange(period, useLocationToday(locationId)),
    query: useDebouncedValue(text) || undefined,
    locationId,
  };
  const filter = { ...scope, status };
  const invoicesQuery = useInvoicesQuery(filter);
  const csvDownload = useInvoiceCsvDownload(filter);
  const table = useInvoiceTable();
  const createAction = {
    label: t('billing.create'),
    icon: Plus,
    onPress: () => setOpenSheet('visit'),
  };

  return (
    <Screen
      title={t('sections.Billing')}
      icon={SECTION_ICONS.Billing}
      subtitle={period === 'all' ? undefined : t(`billing.periods.${period}`)}
      width="full"
      scrolls={false}
      primaryAction={createAction}
      actions={
        <IconButton
          icon={Download}
          label={t('billing.exportCsv')}
          disabled={csvDownload.isPending || !invoicesQuery.data?.length}
          onPress={() => csvDownload.mutate()}
        />
      }
      toolbar={
        <>
          <Row gap="xs">
            <Column grows>
              <SearchField
                label={t('billing.search')}
                value={text}
                onChangeText={(value) => changeSelection({ text: value })}
              />
            </Column>
            <IconButton
              icon={CalendarRange}
              label={t('billing.period')}
              isActive={period !== 'all'}
              onPress={() => setOpenSheet('period')}
            />
          </Row>
          <Row wraps gap={undefined} justify="space-between">
            <FilterTabs
              label={t('caseFields.status')}
              options={[
                { value: undefined, label: t('common.all') },
                ...INVOICE_STATUSES.map((value) => ({
                  value,
                  label: t(`invoiceStatus.${value}`),
                })),
              ]}
              value={status}
              onChange={(value) => changeSelection({ status: value })}
            />
            <LocationTabs
              value={locationId}
              onChange={(value) => changeSelection({ locationId: value })}
            />
          </Row>
        </>
      }>
      <PagedList
        label={t('billing.invoices')}
        query={invoicesQuery}
        table={table}
        renderRow={(invoice) => <InvoiceRow invoice={invoice} showsPatient />}
        header={
          Boolean(invoicesQuery.data?.length) && (
            <OutstandingTotals
              filter={scope}
              onPress={() => changeSelection({ status: 'issued' })}
            />
          )
        }
        emptyState={
          Object.values(filter).some(Boolean) ? (
            <EmptyState
              icon={SearchX}
              message={t('billing.noMatches')}
              action={{
                variant: 'secondary',
                label: t('common.clearFilters'),
                onPress: () => setSelection({}),
              }}
            />
          ) : (
            <EmptyState
              icon={ReceiptText}
              message={t('billing.empty')}
              action={createAction}
            />
          )
        }
      />
      {openSheet === 'period' && (
        <OptionSheet
          title={t('billing.period')}
          options={PERIODS.map((value) => ({
            value,
            label: t(`billing.periods.${value}`),
          }))}
          value={period}
          onSelect={(value) => changeSelection({ period: value })}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'visit' && (
        <VisitPickerSheet locationId={locationId} onDismiss={closeSheet} />
      )}
    </Screen>
  );
}
