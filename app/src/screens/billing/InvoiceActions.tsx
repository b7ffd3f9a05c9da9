import { useNavigation } from '@react-navigation/native';
import type { Invoice } from '@sagitta/core/billing/schemas.ts';
import { formatPatientName } from '@sagitta/core/patients/names.ts';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileDown from 'lucide-react-native/icons/file-down';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button.tsx';
import { Row } from '../../components/Layout.tsx';
import { FooterButton } from '../../components/screen/FooterButton.tsx';
import { useGoBack } from '../../navigation/useGoBack.ts';
import {
  useInvoicePdfDownload,
  useUpdateInvoiceMutation,
} from '../../services/billingService.ts';
import { requestConfirmation } from '../../store/confirmationStore.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatMoney } from '../../utils/moneyFormats.ts';
import { showSuccessToast } from '../../utils/toasts.ts';
import { DeleteRecordDialog } from '../corrections/DeleteRecordDialog.tsx';
import { PaymentSheet } from './PaymentSheet.tsx';

/** Issues a draft, or takes the payment of an issued invoice. */
export function InvoiceNextStep({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const mutation = useUpdateInvoiceMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, revision } = invoice;
  if (invoice.status === 'draft') {
    return (
      <FooterButton
        icon={FileCheck}
        label={t('billing.issue')}
        isBusy={mutation.isPending}
        onPress={() =>
          mutation.mutate(
            { params: { id }, body: { status: 'issued', revision } },
            { onSuccess: () => showSuccessToast(t('billing.issuedToast')) },
          )
        }
      />
    );
  }
  return (
    <>
      <FooterButton
        icon={Banknote}
        label={t('billing.markPaid')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PaymentSheet
          invoice={invoice}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ActionButton(props: ButtonProps): ReactNode {
  return (
    <Button isCompact variant="secondary" style={styles.action} {...props} />
  );
}

export function InvoiceActions({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pdfDownload = useInvoicePdfDownload(invoice);
  const mutation = useUpdateInvoiceMutation();
  const goBack = useGoBack();
  const [isDeleting, setIsDeleting] = useState(false);
  const { id, revision, visitId } = invoice;

  async function confirmVoiding(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('billing.voidTitle'),
      message: t('billing.voidMessage'),
      confirmLabel: t('billing.void'),
      isDestructive: true,
    });
    if (isConfirmed)
      mutation.mutate({ params: { id }, body: { status: 'void', revision } });
  }

  return (
    <Row wraps>
      <ActionButton
        icon={FileDown}
        label={t('billing.downloadPdf')}
        isBusy={pdfDownload.isPending}
        onPress={() => pdfDownload.mutate()}
      />
      <ActionButton
        icon={Stethoscope}
        label={t('appointments.openVisit')}
        onPress={() => navigation.navigate('Visit', { visitId }, { pop: true })}
      />
      {invoice.status === 'draft' && (
        <ActionButton
          icon={Trash}
          label={t('deletion.invoice.action')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeleteRecordDialog
          kind="invoice"
          recordId={id}
          recordName={joinLabels(
            formatPatientName(invoice.parties.patient),
            formatMoney(invoice.total, invoice.currency),
          )}
          onDeleted={goBack}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
      {invoice.status === 'issued' && (
        <ActionButton
          icon={Ban}
          label={t('billing.void')}
          isBusy={mutation.isPending}
          onPress={() => void confirmVoiding()}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
