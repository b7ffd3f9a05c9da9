import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox, type CheckboxProps } from '../../../components/Checkbox.tsx';

/** The user's statement that files and a record name one person, although their details differ. */
export function AttestationCheckbox(
  props: Pick<CheckboxProps, 'value' | 'onChange'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <Checkbox
      label={t('upload.mismatch.attestation')}
      caption={t('upload.mismatch.audited')}
      {...props}
    />
  );
}
