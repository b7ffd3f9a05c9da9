import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { useIsDesktop } from '../../utils/useLayout.ts';

/** For a phone. A desktop has search in the side rail. */
export function HeaderSearchButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsDesktop()) return null;
  return (
    <IconButton
      icon={Search}
      label={t('common.search')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
