import type { InvoiceFilter } from '@sagitta/core/billing/schemas.ts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { spacing } from '../../constants/tokens.ts';
import { useOutstandingTotalsQuery } from '../../services/billingService.ts';
import { formatMoney } from '../../utils/moneyFormats.ts';

interface OutstandingTotalsProps {
  filter: Omit<InvoiceFilter, 'status'>;
  onPress: () => void;
}

export function OutstandingTotals({
  filter,
  onPress,
}: OutstandingTotalsProps): ReactNode {
  const { t } = useTranslation();
  const totalsQuery = useOutstandingTotalsQuery(filter);
  return (
    <View style={styles.container}>
      <QueryContent
        query={totalsQuery}
        skeleton={<CardSkeletons count={1} minHeight={74} />}>
        {({ items }) =>
          items.length === 0 ? (
            <ListRow
              icon={CircleCheck}
              iconTone="success"
              title={t('billing.nothingOutstanding')}
            />
          ) : (
            <ListRow
              icon={Wallet}
              iconTone="warning"
              title={t('billing.outstanding', {
                amount: items
                  .map(({ total, currency }) => formatMoney(total, currency))
                  .join(' + '),
              })}
              caption={t('billing.unpaidCount', {
                count: items.reduce((sum, item) => sum + item.invoiceCount, 0),
              })}
              onPress={onPress}
            />
          )
        }
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.md },
});
