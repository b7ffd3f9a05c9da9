import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { useScreenGutter } from '../../components/screen/useScreenGutter.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { SearchPanel } from './SearchPanel.tsx';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const gutter = useScreenGutter();
  return (
    <Screen
      title={t('common.search')}
      icon={Search}
      width="form"
      scrolls={false}>
      <Column grows style={{ paddingHorizontal: gutter }}>
        <SearchPanel onOpen={(action) => navigation.dispatch(action)} />
      </Column>
    </Screen>
  );
}
