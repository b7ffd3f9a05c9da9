import Hospital from 'lucide-react-native/icons/hospital';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard.ts';
import { Screen } from '../../components/screen/Screen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { TenantSetupSteps } from './TenantSetupSteps.tsx';

export function NewTenantScreen({
  navigation,
}: ScreenProps<'NewTenant'>): ReactNode {
  const { t } = useTranslation();
  const [hasAnswers, setHasAnswers] = useState(false);
  useUnsavedChangesGuard(hasAnswers);
  return (
    <Screen title={t('tenants.create')} icon={Hospital} width="form">
      <TenantSetupSteps
        onCancel={() => navigation.goBack()}
        onDirtyChange={setHasAnswers}
      />
    </Screen>
  );
}
