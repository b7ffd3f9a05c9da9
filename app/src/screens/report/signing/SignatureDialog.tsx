import { authRoutes } from '@sagitta/core/auth/routes.ts';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Callout } from '../../../components/Callout.tsx';
import { Dialog } from '../../../components/Dialog.tsx';
import { FormTextField } from '../../../components/forms/FormFields.tsx';
import { useSubmit } from '../../../components/forms/useSubmit.ts';
import { useZodForm } from '../../../components/forms/useZodForm.ts';
import { Column } from '../../../components/Layout.tsx';
import { formatPatientIdentity } from '../../../components/patients/patientLabels.ts';
import { Text } from '../../../components/Text.tsx';
import { hasErrorCode } from '../../../services/api/ApiError.ts';
import { requestReauthToken } from '../../../services/reportService.ts';
import { formatStudyName } from '../../../utils/caseLabels.ts';
import { getErrorMessage } from '../../../utils/errorMessages.ts';

interface SignatureDialogProps {
  title: string;
  caseDetail: Case;
  confirmLabel: string;
  /** A second button that also signs, with `isSecondary`. */
  secondaryLabel?: string;
  /** A rejection is shown in the dialog. */
  onSign: (reauthToken: string, isSecondary: boolean) => Promise<void>;
  onDismiss: () => void;
  children: ReactNode;
}

/** Names the patient and takes the password. Enter signs. */
export function SignatureDialog({
  title,
  caseDetail,
  confirmLabel,
  secondaryLabel,
  onSign,
  onDismiss,
  children,
}: SignatureDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(authRoutes.reauthenticate.body, { password: '' });
  const { isSubmitting } = form.formState;
  const [failure, setFailure] = useState<unknown>(null);
  const isSecondaryRef = useRef(false);
  const submitForm = useSubmit(form, async ({ password }) => {
    setFailure(null);
    try {
      await onSign(await requestReauthToken(password), isSecondaryRef.current);
    } catch (error) {
      if (hasErrorCode(error, 'incorrect_password')) throw error;
      // Not a toast, whose retry could sign after the dialog has changed or closed.
      setFailure(error);
    }
  });
  function submitSignature(isSecondary: boolean): void {
    isSecondaryRef.current = isSecondary;
    submitForm();
  }
  // Choosing another kind of signature takes the focus from the password.
  const { setFocus } = form;
  useEffect(() => setFocus('password'), [setFocus, confirmLabel]);
  return (
    <Dialog
      title={title}
      icon={ShieldCheck}
      onDismiss={isSubmitting ? undefined : onDismiss}>
      <Column>
        <Text variant="bodyStrong">{formatStudyName(caseDetail)}</Text>
        <Text variant="caption" color="secondary">
          {formatPatientIdentity(caseDetail.patient)}
        </Text>
      </Column>
      {children}
      {failure !== null && (
        <Callout tone="error" message={getErrorMessage(failure)} />
      )}
      <FormTextField
        control={form.control}
        name="password"
        label={t('report.signing.password')}
        icon={Lock}
        isPassword
        autoFocus
        selectTextOnFocus
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={() => submitSignature(false)}
      />
      <Button
        label={confirmLabel}
        isBusy={isSubmitting}
        onPress={() => submitSignature(false)}
      />
      {secondaryLabel !== undefined && (
        <Button
          isCompact
          variant="secondary"
          label={secondaryLabel}
          disabled={isSubmitting}
          onPress={() => submitSignature(true)}
        />
      )}
    </Dialog>
  );
}
