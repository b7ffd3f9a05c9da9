import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { TenantSetupSteps } from './TenantSetupSteps.tsx';

export function NewTenantScreen({
  navigation,
}: ScreenProps<'NewTenant'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('tenants.create')} icon={Hospital} width="form">
      <TenantSetupSteps onCancel={() => navigation.goBack()} />
    </Screen>
  );
}
