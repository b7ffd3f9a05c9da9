import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Language = 'en' | 'pl';

interface Preferences {
  themeName: 'dark' | 'light';
  language: Language;
}

/** Settings of this device. */
export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      themeName: 'dark',
      language: getLocales()[0]?.languageCode === 'pl' ? 'pl' : 'en',
    }),
    {
      name: 'sagitta.preferences',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
