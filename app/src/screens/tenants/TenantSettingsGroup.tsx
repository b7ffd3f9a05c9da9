import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup, SettingsRow } from '../../components/SettingsGroup.tsx';
import { useMember } from '../../store/memberContext.ts';
import { joinLabels } from '../../utils/caseLabels.ts';
import { formatRole } from '../admin/accessLabels.ts';

export function TenantSettingsGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  return (
    <SettingsGroup title={t('tenants.organisation')}>
      <SettingsRow
        icon={ArrowLeftRight}
        label={t('tenants.switch')}
        caption={joinLabels(member.tenantName, formatRole(member))}
        onPress={() => navigation.navigate('Tenants')}
      />
      <SettingsRow
        icon={Plus}
        label={t('tenants.createAnother')}
        onPress={() => navigation.navigate('NewTenant')}
      />
    </SettingsGroup>
  );
}
