import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Checkbox } from '../../components/Checkbox.tsx';
import { useAcceptDisclaimerMutation } from '../../services/profileService.ts';
import { AuthLayout } from './AuthLayout.tsx';
import { DisclaimerDialog } from './DisclaimerDialog.tsx';
import { SignOutButton } from './PendingGate.tsx';

/** Stands before the app until the user accepts. */
export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  const [isChecked, setIsChecked] = useState(false);
  const acceptance = useAcceptDisclaimerMutation();
  return (
    <AuthLayout>
      <DisclaimerDialog>
        <Checkbox
          label={t('disclaimer.accept')}
          value={isChecked}
          onChange={setIsChecked}
        />
        <Button
          label={t('common.continue')}
          disabled={!isChecked}
          isBusy={acceptance.isPending}
          onPress={() => acceptance.mutate({})}
        />
        <SignOutButton />
      </DisclaimerDialog>
    </AuthLayout>
  );
}
