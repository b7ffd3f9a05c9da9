import { usePreferencesStore } from '../store/preferencesStore.ts';
import { darkTheme, lightTheme, type Theme } from './colors.ts';

export * from './colors.ts';

export function useTheme(): Theme {
  return usePreferencesStore(({ themeName }) =>
    themeName === 'light' ? lightTheme : darkTheme,
  );
}
