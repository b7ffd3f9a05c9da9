import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { useTheme, type Theme } from '../constants/theme.ts';
import { applyAppearance } from '../services/platform/applyAppearance';
import { useLanguage } from '../store/preferencesStore.ts';

// Paper's Babel plugin can't resolve MD3DarkTheme, whose import would bundle every component.
function buildPaperTheme(theme: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: theme.isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: theme.fills.accent,
      onPrimary: theme.text.onAccent,
      background: theme.canvas,
      surface: theme.card,
      surfaceVariant: theme.skeleton,
      onSurface: theme.text.primary,
      onSurfaceVariant: theme.text.secondary,
      outline: theme.fieldBorder,
      outlineVariant: theme.border,
      error: theme.destructiveFill,
      onError: theme.text.onDestructive,
    },
  };
}

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const theme = useTheme();
  const language = useLanguage();
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  useEffect(() => applyAppearance(theme, language), [theme, language]);
  return (
    <PaperProvider theme={paperTheme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
