import { AI_SUGGESTED_ATTRIBUTE } from '@sagitta/core/reports/document/blocks.ts';
import type { Theme } from '../../../constants/theme.ts';
import { radii, spacing, typography } from '../../../constants/tokens.ts';
import { browserFontScale } from '../../../services/platform/browserFontScale';

export const FIELD_CLASS = 'report-field';

/** Styles the editable element `selector` as ReportBody draws a signed report. */
export function buildEditorCss(
  selector: string,
  theme: Theme,
  aiLabel: string,
  fontScale = browserFontScale,
): string {
  const { note, label } = typography;
  const aiBlock = `${selector} :is(p, div, li):has(> [${AI_SUGGESTED_ATTRIBUTE}])`;
  return `
    ${selector} {
      box-sizing: border-box;
      padding: ${spacing.lg}px;
      outline: none;
      overflow-wrap: anywhere;
      color: ${theme.text.primary};
      caret-color: ${theme.text.accent};
      font: ${note.fontSize * fontScale}px/${note.lineHeight * fontScale}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
    }
    ${selector} :is(p, div, ul, ol) { margin: 0 0 ${spacing.xs}px; }
    ${selector} :is(ul, ol) { padding-left: ${spacing.xl}px; }
    ${selector} :is(sup, sub) { line-height: 0; }
    ${selector} h2 {
      margin: ${spacing.lg}px 0 ${spacing.xs}px;
      color: ${theme.text.accent};
      font-size: inherit;
      font-weight: 600;
    }
    ${selector} h2:first-child { margin-top: 0; }
    ${selector} mark { background: none; color: inherit; }
    ${selector} .${FIELD_CLASS} {
      border-radius: ${spacing.xs}px;
      background: ${theme.tints.warning};
      color: ${theme.text.warning};
    }
    ${aiBlock} {
      padding: ${spacing.md}px;
      border-left: 3px solid ${theme.fills.ai};
      border-radius: ${radii.sm}px;
      background: ${theme.tints.ai};
    }
    ${aiBlock}::before {
      content: ${JSON.stringify(aiLabel)};
      display: block;
      color: ${theme.text.ai};
      font-size: ${label.fontSize * fontScale}px;
      font-weight: ${label.fontWeight};
    }`;
}
