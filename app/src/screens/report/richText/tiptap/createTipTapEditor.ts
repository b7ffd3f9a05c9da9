import { ElementDepthError } from '@sagitta/core/reports/document/parseReportHtml.ts';
import { sanitizeReportHtml } from '@sagitta/core/reports/document/sanitizeReportHtml.ts';
import { Editor, getHTMLFromFragment } from '@tiptap/core';
import { TEXT_FORMATS, type RichTextEditorProps } from '../types.ts';
import { REPORT_EXTENSIONS } from './extensions.ts';

export const EDITOR_CLASS = 'report-editor';
const SCROLL_MARGIN = 48;
const MAX_WORD_LENGTH = 64;

/** What isn't cleaned here still passes the editor's schema, which is an allow-list too. */
function cleanPastedHtml(html: string): string {
  // A copy from this editor says which of its blocks are partial.
  if (html.includes('data-pm-slice')) return html;
  try {
    return sanitizeReportHtml(html);
  } catch (error) {
    if (error instanceof ElementDepthError) return html;
    throw error;
  }
}

function buildAttributes(label: string): Record<string, string> {
  return {
    class: EDITOR_CLASS,
    role: 'textbox',
    'aria-multiline': 'true',
    'aria-label': label,
  };
}

export function setEditorLabel(editor: Editor, label: string): void {
  editor.setOptions({
    editorProps: {
      ...editor.options.editorProps,
      attributes: buildAttributes(label),
    },
  });
}

export function createTipTapEditor(
  element: HTMLElement | null,
  getProps: () => RichTextEditorProps,
): Editor {
  const editor: Editor = new Editor({
    element,
    extensions: REPORT_EXTENSIONS,
    content: getProps().getInitialHtml(),
    parseOptions: { preserveWhitespace: true },
    // The other Markdown rules would swallow characters, as in "T2* and R2*".
    enableInputRules: ['orderedList'],
    enablePasteRules: false,
    enableCoreExtensions: { delete: false },
    editorProps: {
      attributes: buildAttributes(getProps().label),
      scrollMargin: SCROLL_MARGIN,
      scrollThreshold: SCROLL_MARGIN,
      transformPastedHTML: cleanPastedHtml,
      handleKeyDown: (_view, { key, shiftKey, ctrlKey, altKey, metaKey }) =>
        key === 'Tab' &&
        !(ctrlKey || altKey || metaKey) &&
        getProps().onTab(shiftKey ? 'previous' : 'next'),
      handleTextInput(view, from, _to, text) {
        if (!/^\s$/.test(text)) return false;
        const { parent, parentOffset } = view.state.doc.resolve(from);
        const word = parent
          .textBetween(
            Math.max(0, parentOffset - MAX_WORD_LENGTH),
            parentOffset,
            '',
            '\n',
          )
          .split(/\s/)
          .at(-1);
        // The space itself is inserted after this handler returns.
        if (word) queueMicrotask(() => getProps().onWordEnd(word));
        return false;
      },
    },
    onUpdate() {
      const { doc, schema } = editor.state;
      getProps().onChange(() => getHTMLFromFragment(doc.content, schema));
    },
    onTransaction() {
      getProps().onFormatsChange(
        TEXT_FORMATS.filter((format) => editor.isActive(format)),
      );
    },
  });
  return editor;
}
