import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@sagitta/core/auth/schemas.ts';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { subscribeToOtherWindows } from '../services/platform/secureStorage';

const STORAGE_KEY = 'sagitta.preferences';

/** Each in its own language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pl: 'Polski',
};

interface Preferences {
  themeName: 'dark' | 'light';
  language: Language;
  workspacePanelWidth: number;
  isAlertPromptDismissed: boolean;
}

/** Settings of this device. All windows of a browser follow them. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      themeName: 'dark',
      workspacePanelWidth: 440,
      isAlertPromptDismissed: false,
      language: getLocales()[0]?.languageCode === 'pl' ? 'pl' : 'en',
    }),
    {
      name: STORAGE_KEY,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export function useLanguage(): Language {
  return usePreferencesStore(({ language }) => language);
}

subscribeToOtherWindows(
  STORAGE_KEY,
  () => void usePreferencesStore.persist.rehydrate(),
);
