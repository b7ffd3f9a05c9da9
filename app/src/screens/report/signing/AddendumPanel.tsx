import type { Case } from '@sagitta/core/cases/schemas.ts';
import {
  addendumFieldsSchema,
  type Addendum,
  type NewAddendum,
} from '@sagitta/core/reports/schemas.ts';
import FilePlus from 'lucide-react-native/icons/file-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { Callout } from '../../../components/Callout.tsx';
import { Card } from '../../../components/Card.tsx';
import {
  FormCheckbox,
  FormTextField,
} from '../../../components/forms/FormFields.tsx';
import { useAttemptId } from '../../../components/forms/useAttemptId.ts';
import { useSubmit } from '../../../components/forms/useSubmit.ts';
import { confirmDiscard } from '../../../components/forms/useUnsavedChangesGuard.ts';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import { Row } from '../../../components/Layout.tsx';
import { useIsOffline } from '../../../services/offline/useIsOffline.ts';
import { useSignAddendumMutation } from '../../../services/reportService.ts';
import { showSuccessToast } from '../../../utils/toasts.ts';
import { ActionBar } from '../ActionBar.tsx';
import { useAddendumDraft } from '../drafts/useAddendumDraft.ts';
import { PanelScrollView } from '../PanelScrollView.tsx';
import { SignatureDialog } from './SignatureDialog.tsx';

interface AddendumPanelProps {
  caseDetail: Case;
  signedAddenda: Addendum[];
  /** The signed report. */
  children: ReactNode;
}

/** A final report as a signer sees it: with a form for an addendum above it. */
export function AddendumPanel({
  caseDetail,
  signedAddenda,
  children,
}: AddendumPanelProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(addendumFieldsSchema, {
    text: '',
    isEnteredInError: false,
    hasChangedFindings: false,
  });
  const signMutation = useSignAddendumMutation();
  const isOffline = useIsOffline();
  const [isWriting, setIsWriting] = useState(false);
  const [addendumToSign, setAddendumToSign] = useState<Omit<
    NewAddendum,
    'reauthToken'
  > | null>(null);
  // Signing the same values again is a retry, and must not make a second addendum.
  const { getAttemptId, resetAttempt } = useAttemptId();

  const storeText = useAddendumDraft(
    caseDetail.id,
    signedAddenda,
    (recoveredText) => {
      const text = recoveredText + form.getValues('text');
      form.setValue('text', text);
      setIsWriting(true);
      return text;
    },
  );

  const submitForm = useSubmit(form, (values) => {
    setAddendumToSign({
      ...values,
      id: getAttemptId(values),
      studyRevision: caseDetail.studyRevision,
    });
    return Promise.resolve();
  });

  function closeForm(): void {
    storeText('');
    form.reset();
    resetAttempt();
    setAddendumToSign(null);
    setIsWriting(false);
  }

  async function cancelAddendum(): Promise<void> {
    if (!form.getValues('text').trim() || (await confirmDiscard())) closeForm();
  }

  return (
    <>
      {/* A new key scrolls back to the top, where the form and the new addendum are. */}
      <PanelScrollView key={String(isWriting)}>
        {isWriting && (
          <Card>
            <FormTextField
              control={form.control}
              name="text"
              label={t('report.addendum.text')}
              hint={t('report.addendum.hint')}
              multiline
              autoFocus
              style={styles.text}
              onChangeText={(text) => {
                form.setValue('text', text, {
                  shouldValidate: form.formState.isSubmitted,
                });
                storeText(text);
              }}
            />
            <FormCheckbox
              control={form.control}
              name="hasChangedFindings"
              label={t('criticalResults.kinds.findings_changed')}
              caption={t('criticalResults.changedCaption')}
            />
            <FormCheckbox
              control={form.control}
              name="isEnteredInError"
              label={t('report.enteredInError')}
              caption={t('report.addendum.enteredInErrorCaption')}
            />
          </Card>
        )}
        {children}
      </PanelScrollView>
      <ActionBar hasDivider>
        {isWriting ? (
          <Row>
            <Button
              isCompact
              variant="secondary"
              label={t('common.cancel')}
              onPress={() => void cancelAddendum()}
            />
            <Button
              isCompact
              icon={ShieldCheck}
              label={t('report.addendum.sign')}
              style={styles.signButton}
              disabled={isOffline}
              onPress={submitForm}
            />
          </Row>
        ) : (
          <Button
            isCompact
            variant="secondary"
            icon={FilePlus}
            label={t('report.addendum.add')}
            disabled={isOffline}
            onPress={() => setIsWriting(true)}
          />
        )}
      </ActionBar>
      {addendumToSign && (
        <SignatureDialog
          title={t('report.addendum.sign')}
          caseDetail={caseDetail}
          confirmLabel={t('report.editor.sign')}
          onDismiss={() => setAddendumToSign(null)}
          onSign={async (reauthToken) => {
            await signMutation.mutateAsync({
              params: { id: caseDetail.id },
              body: { ...addendumToSign, reauthToken },
            });
            closeForm();
            showSuccessToast(t('report.addendum.signed'));
          }}>
          {addendumToSign.isEnteredInError && (
            <Callout
              tone="error"
              title={t('report.enteredInError')}
              message={t('report.addendum.enteredInErrorWarning')}
            />
          )}
          {addendumToSign.hasChangedFindings && (
            <Callout
              tone="warning"
              message={t('criticalResults.changedWarning')}
            />
          )}
          {addendumToSign.studyRevision >
            caseDetail.acknowledgedStudyRevision && (
            <Callout
              tone="warning"
              message={t('report.addendum.acknowledgesImages')}
            />
          )}
        </SignatureDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 140 },
  signButton: { flex: 1 },
});
