import type { Theme } from '../constants/colors.ts';
import { breakpoints, MIN_TOUCH_SIZE, radii } from '../constants/tokens.ts';

export function buildPageCss(theme: Theme): string {
  const { text } = theme;
  return `
:root { color-scheme: ${theme.isDark ? 'dark' : 'light'} }
* { box-sizing: border-box; margin: 0 }
[hidden] { display: none !important }
:focus-visible { outline: 2px solid ${text.accent}; outline-offset: -2px }
html, body { height: 100% }
body { display: flex; flex-direction: column; background: ${theme.canvas}; color: ${text.primary};
  font: 0.9375rem/1.4 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere }
button, select, input { min-height: ${MIN_TOUCH_SIZE}px; padding: 0 12px; font: inherit; color: inherit;
  background: ${theme.card}; border: 1px solid ${theme.border}; border-radius: ${radii.control}px }
button, select { cursor: pointer }
button:hover { background-color: ${theme.hover} }
button:active, button:disabled { opacity: 0.6 }
button[aria-pressed=true] { background: ${theme.tints.accent}; color: ${text.accent}; border-color: ${text.accent} }
.primary { min-height: 55px; padding: 0 24px; border: 0; border-radius: ${radii.lg}px; font-size: 1.0625rem; font-weight: 600;
  color: ${text.onAccent}; background: linear-gradient(90deg, ${theme.accentGradient.join()}); box-shadow: ${theme.accentGlow} }
.icon { display: grid; place-items: center; flex: 1 0 ${MIN_TOUCH_SIZE}px; min-width: ${MIN_TOUCH_SIZE}px; padding: 0 }
.theme-toggle { flex: none }
.branded .theme-toggle { position: absolute; top: 8px; right: 12px }
.secondary { color: ${text.secondary} }
.caption { font-size: 0.8125rem; color: ${text.secondary} }
.error { color: ${text.error} }
.warning { padding: 8px 16px; font-size: 0.8125rem; color: ${text.warning}; background: ${theme.tints.warning} }

.branded { width: 100%; max-width: 440px; margin: auto; padding: 31px; text-align: center }
.branded, form, .report { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px }
.branded h1 { font-size: 1.5rem; font-weight: 600; letter-spacing: -0.5px }
.brand { margin-bottom: 32px }
.wordmark, .tagline { text-transform: uppercase; white-space: nowrap }
.brand .wordmark { margin: 0 -24px; padding-left: 12px; font-size: 40px; font-weight: 300; letter-spacing: 12px }
.tagline { font-size: 10px; font-weight: 600; letter-spacing: 3px; color: ${text.accent} }
input { min-height: 55px; border-color: ${theme.fieldBorder}; border-radius: ${radii.md}px;
  font-size: 1.5rem; letter-spacing: 10px; text-align: center }

header { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 12px; padding: 8px 12px; border-bottom: 1px solid ${theme.border} }
header h1 { font-size: 1.0625rem; font-weight: 600 }
header .wordmark { display: none; padding-right: 12px; font-size: 17px; font-weight: 300; letter-spacing: 5px }
.heading { flex: 1 1 160px }
.tabs { order: 1; display: flex; flex: 1 0 100%; gap: 8px }
.tabs button { flex: 1; font-weight: 600 }
.panel { display: flex; flex: 1; flex-direction: column; min-height: 0; overflow: auto }
.viewport { position: relative; flex: 1; min-height: 160px; background: ${theme.viewport} }
.failure { position: absolute; z-index: 1; inset: 0; display: grid; gap: 12px; width: 280px; height: fit-content;
  margin: auto; padding: 12px; text-align: center; border-radius: ${radii.lg}px; background: ${theme.canvas} }
.controls { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; padding: 8px 12px; border-top: 1px solid ${theme.border} }
.controls select { flex: 1 1 130px; min-width: 0; font-size: 1rem; text-overflow: ellipsis }
.controls .caption { flex: 1 0 100%; text-align: center }
[role=toolbar] { display: flex; flex: 1 1 340px; gap: 4px; overflow-x: auto }

.report { width: 100%; max-width: 760px; margin: 0 auto; padding: 16px; line-height: 1.5rem }
.card { display: grid; gap: 8px; padding: 16px; background: ${theme.card}; border: 1px solid ${theme.border}; border-radius: ${radii.lg}px }
.card h2 { font-size: 1.0625rem; font-weight: 600 }
.addendum { border-left: 4px solid ${text.info} }
.addendum h2 { color: ${text.info} }
.report-text { white-space: pre-wrap }
.report-text p { min-height: 24px }
.card .report-text :is(h1, h2, h3) { margin-top: 12px; font-size: 0.9375rem; color: ${text.accent} }

@media (min-width: ${breakpoints.desktop}px), (orientation: landscape) {
  header .wordmark { display: block }
  .tabs { order: 0 }
  .tabs, .controls select { flex: 0 1 auto }
  .tabs button { flex: none; min-width: 104px }
  [role=toolbar] { flex: 0 1 auto }
  .controls .caption { flex: 1; text-align: right }
}
@media (max-height: 480px) { .controls .caption { display: none } }
`;
}
