import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGrid } from '../../components/MenuGrid.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { useMember } from '../../store/memberContext.ts';
import { ADMIN_MENU } from './adminMenu.ts';

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const { tenantName } = useMember();
  const navigation = useNavigation();
  return (
    <Screen title={t('sections.Admin')} subtitle={tenantName} width="wide">
      <MenuGrid
        items={ADMIN_MENU.map(({ screen, icon, title, description }) => ({
          icon,
          title: t(title),
          caption: t(description),
          onPress: () => navigation.navigate(screen),
        }))}
      />
    </Screen>
  );
}
