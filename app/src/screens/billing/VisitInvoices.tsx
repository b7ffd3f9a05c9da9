import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Section } from '../../components/Section.tsx';
import { QueryContent } from '../../components/states/QueryContent.tsx';
import { CardSkeletons } from '../../components/states/Skeleton.tsx';
import { useInvoicesQuery } from '../../services/billingService.ts';
import { usePermission } from '../../store/memberContext.ts';
import { InvoiceRow } from './InvoiceRow.tsx';

/** A section of the Visit screen, for those who keep the billing. */
export function VisitInvoices(props: { visitId: string }): ReactNode {
  return usePermission('billing:manage') && <InvoiceSection {...props} />;
}

function InvoiceSection({ visitId }: { visitId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invoicesQuery = useInvoicesQuery({ visitId });
  return (
    <Section title={t('billing.invoices')}>
      <QueryContent
        query={invoicesQuery}
        skeleton={<CardSkeletons count={1} />}>
        {(invoices) => (
          <>
            {invoices.map((invoice) => (
              <InvoiceRow key={invoice.id} invoice={invoice} />
            ))}
            <Button
              isCompact
              variant={invoices.length > 0 ? 'secondary' : 'tinted'}
              icon={ReceiptText}
              label={t(
                invoices.length > 0
                  ? 'billing.createAnother'
                  : 'billing.create',
              )}
              onPress={() => navigation.navigate('InvoiceForm', { visitId })}
            />
          </>
        )}
      </QueryContent>
    </Section>
  );
}
