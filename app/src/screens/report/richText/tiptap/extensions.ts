import { MARK_TAGS } from '@sagitta/core/reports/document/blocks.ts';
import { Mark, type Extensions } from '@tiptap/core';
import { ListItem, OrderedList } from '@tiptap/extension-list';
import StarterKit from '@tiptap/starter-kit';
import { AiSuggested } from './AiSuggested.ts';
import { FieldHighlight } from './FieldHighlight.ts';

/** The editor shows only what the sanitizer keeps, so that what is signed is what was on screen. */
export const REPORT_EXTENSIONS: Extensions = [
  StarterKit.configure({
    heading: { levels: [2] },
    blockquote: false,
    code: false,
    codeBlock: false,
    horizontalRule: false,
    link: false,
    listItem: false,
    listKeymap: false,
    orderedList: false,
    trailingNode: false,
  }),
  // No nested lists, which also leaves Tab to the fields.
  ListItem.extend({
    content: 'paragraph',
    addKeyboardShortcuts() {
      return { Enter: () => this.editor.commands.splitListItem(this.name) };
    },
  }),
  // No lettered lists, and no renumbering of pasted plain text.
  OrderedList.extend({
    addAttributes: () => ({ start: { default: 1 } }),
    addProseMirrorPlugins: () => [],
  }),
  ...(['superscript', 'subscript'] as const).map((name) =>
    Mark.create({
      name,
      inclusive: false,
      parseHTML: () => [{ tag: MARK_TAGS[name] }],
      renderHTML: () => [MARK_TAGS[name], 0],
    }),
  ),
  AiSuggested,
  FieldHighlight,
];
