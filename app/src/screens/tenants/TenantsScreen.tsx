import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen.tsx';
import type { ScreenProps } from '../../navigation/types.ts';
import { useOwnMembershipsQuery } from '../../services/tenantService.ts';
import { TenantList } from './TenantList.tsx';

export function TenantsScreen({
  navigation,
}: ScreenProps<'Tenants'>): ReactNode {
  const { t } = useTranslation();
  // TenantGate has loaded them.
  const memberships = useOwnMembershipsQuery().data?.items ?? [];
  return (
    <Screen title={t('tenants.organisations')} icon={Hospital} width="form">
      <TenantList
        memberships={memberships}
        onCreate={() => navigation.navigate('NewTenant')}
      />
    </Screen>
  );
}
