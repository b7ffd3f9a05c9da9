import { LANGUAGES } from '@sagitta/core/auth/schemas.ts';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterTabs } from '../../components/FilterTabs.tsx';
import { SettingsGroup, SettingsRow } from '../../components/SettingsGroup.tsx';
import {
  LANGUAGE_NAMES,
  usePreferencesStore,
} from '../../store/preferencesStore.ts';

const THEME_NAMES = ['dark', 'light'] as const;

export function AppearanceGroup(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  return (
    <SettingsGroup title={t('settings.appearance')}>
      <SettingsRow icon={SunMoon} label={t('settings.theme')}>
        <FilterTabs
          wraps
          label={t('settings.theme')}
          options={THEME_NAMES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={preferences.themeName}
          onChange={(themeName) =>
            void usePreferencesStore.setState({ themeName })
          }
        />
      </SettingsRow>
      <SettingsRow icon={Languages} label={t('settings.language')}>
        <FilterTabs
          wraps
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={preferences.language}
          onChange={(language) =>
            void usePreferencesStore.setState({ language })
          }
        />
      </SettingsRow>
    </SettingsGroup>
  );
}
