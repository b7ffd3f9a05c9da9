import './pluralRules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferencesStore } from '../store/preferencesStore.ts';
import { catalogues, type Translations } from './catalogues.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

void i18next.use(initReactI18next).init({
  lng: usePreferencesStore.getState().language,
  fallbackLng: 'en',
  resources: {},
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

for (const catalogue of catalogues) {
  for (const [language, texts] of Object.entries(catalogue)) {
    i18next.addResourceBundle(language, 'translation', texts, true);
  }
}

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18next.language) void i18next.changeLanguage(language);
});
