import { t } from 'i18next';
import { createBrandMark, createElement, type Child } from './elements.ts';
import { createThemeToggle } from './theme.ts';

/** Replaces the page with a centred column under the mark and wordmark. */
export function showBrandedPage(...children: Child[]): void {
  document.body.replaceChildren(
    createElement(
      'main',
      { class: 'branded' },
      createElement(
        'div',
        { class: 'brand' },
        createBrandMark(99),
        createElement('p', { class: 'wordmark' }, t('auth.wordmark')),
        createElement('p', { class: 'tagline' }, t('auth.tagline')),
      ),
      ...children,
      createThemeToggle(),
    ),
  );
}
