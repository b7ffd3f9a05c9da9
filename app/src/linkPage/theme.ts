// The page stores nothing on the recipient's device, so the choice lasts until a reload.
import { t } from 'i18next';
import { SunMoon } from 'lucide';
import { darkTheme, lightTheme } from '../constants/colors.ts';
import { createElement, createIconButton } from './elements.ts';
import { buildPageCss } from './styles.ts';

const styleElement = createElement('style', {});
let isDark = true;

export function applyTheme(): void {
  styleElement.textContent = buildPageCss(isDark ? darkTheme : lightTheme);
  document.head.append(styleElement);
}

export function createThemeToggle(): HTMLButtonElement {
  const button = createIconButton(
    // A sun alone is the window tool's icon.
    SunMoon,
    t(isDark ? 'auth.useLightTheme' : 'auth.useDarkTheme'),
    () => {
      isDark = !isDark;
      applyTheme();
      const nextButton = createThemeToggle();
      button.replaceWith(nextButton);
      nextButton.focus();
    },
  );
  button.classList.add('theme-toggle');
  return button;
}
