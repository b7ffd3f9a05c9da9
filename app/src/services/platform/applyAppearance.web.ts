import type { Theme } from '../../constants/theme.ts';

export function applyAppearance(theme: Theme, language: string): void {
  document.documentElement.style.colorScheme = theme.isDark ? 'dark' : 'light';
  document.documentElement.lang = language;
}
