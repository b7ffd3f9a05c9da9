import { findComparisonBlock } from '@sagitta/core/reports/comparison.ts';
import { createParagraphs } from '@sagitta/core/reports/document/blocks.ts';
import { serializeBlocks } from '@sagitta/core/reports/document/serializeBlocks.ts';
import {
  describeSelection,
  findAdjacentField,
  listFields,
  padInsertedText,
  resolveInsertionPoint,
  type InsertionPoint,
  type TextRange,
} from '@sagitta/core/reports/document/textPositions.ts';
import type { Macro } from '@sagitta/core/reports/schemas.ts';
import type { RichTextHandle } from '../richText/types.ts';

export interface TextInsertion {
  /** Plain text. */
  text: string;
  /** The current cursor if absent; the end of the findings if null or there is none. */
  point?: InsertionPoint | null;
  /** Inserts paragraphs that are labelled "AI-suggested" until they are edited. */
  isAiSuggested?: boolean;
}

/** Leaves the focus alone, and replaces nothing but a selected `[field]`. */
export function insertAtPoint(
  editor: RichTextHandle,
  insertion: TextInsertion,
): void {
  const text = insertion.text.replace(/\r\n?/g, '\n').trim();
  if (!text) return;
  const editorText = editor.readText();
  const { point = describeSelection(editorText), isAiSuggested } = insertion;
  const { range, isExact } = resolveInsertionPoint(editorText.blocks, point);
  if (isExact && !isAiSuggested) {
    const blockText = editorText.blocks[range.blockIndex]?.text ?? '';
    editor.replaceRange(range, padInsertedText(blockText, range, text));
  } else {
    const paragraphs = createParagraphs(
      text,
      isAiSuggested ? ['aiSuggested'] : [],
    );
    editor.insertBlocks(range.blockIndex, serializeBlocks(paragraphs));
  }
}

/** Selects the new text's first field, or puts the cursor `cursorOffset` characters after it. */
function replaceAndSelect(
  editor: RichTextHandle,
  range: TextRange,
  text: string,
  cursorOffset = 0,
): void {
  editor.replaceRange(range, text);
  const [field] = listFields(text);
  const start = range.start + (field?.index ?? text.length + cursorOffset);
  editor.selectRange({
    ...range,
    start,
    end: start + (field?.[0].length ?? 0),
  });
}

/** Inserts `text` as if it were typed. */
export function insertAtCursor(editor: RichTextHandle, text: string): void {
  const { blocks, selection } = editor.readText();
  const block = selection && blocks[selection.blockIndex];
  if (!block || block.isHeading) return insertAtPoint(editor, { text });
  replaceAndSelect(
    editor,
    selection,
    padInsertedText(block.text, selection, text),
  );
}

/**
 * Puts `text` under the Comparison heading once, in place of "None", or else at the cursor.
 * The cursor doesn't follow, so that the next dictation stays out of that section.
 */
export function insertComparison(editor: RichTextHandle, text: string): void {
  const block = findComparisonBlock(editor.readText().blocks);
  if (!block) return insertAtCursor(editor, text);
  const { blockIndex, namesStudy } = block;
  const end = block.text.length;
  const range = { blockIndex, start: namesStudy ? end : 0, end };
  if (!block.text.includes(text))
    editor.replaceRange(range, padInsertedText(block.text, range, text));
}

/** Replaces `.shortcut`, typed before the space at the cursor, with the macro's text. */
export function expandMacro(
  editor: RichTextHandle,
  word: string,
  macros: Macro[],
): void {
  const typedText = word.normalize('NFC').toLowerCase();
  const macro = macros.find(({ shortcut }) => `.${shortcut}` === typedText);
  if (!macro) return;
  const { blocks, selection } = editor.readText();
  if (!selection) return;
  const end = selection.end - 1;
  const start = end - word.length;
  if (blocks[selection.blockIndex]?.text.slice(start, end) !== word) return;
  replaceAndSelect(editor, { ...selection, start, end }, macro.text, 1);
}

/** Returns false if no field lies in that direction. */
export function selectAdjacentField(
  editor: RichTextHandle,
  direction: 'next' | 'previous',
  { wrapsAround = false } = {},
): boolean {
  const editorText = editor.readText();
  let field = findAdjacentField(editorText, direction);
  if (wrapsAround)
    field ??= findAdjacentField({ ...editorText, selection: null }, direction);
  if (field) editor.selectRange(field);
  return field !== undefined;
}
