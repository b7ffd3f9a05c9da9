import type {
  EditorText,
  TextRange,
} from '@sagitta/core/reports/document/textPositions.ts';

export const TEXT_FORMATS = [
  'bold',
  'italic',
  'underline',
  'bulletList',
  'orderedList',
  'heading',
] as const;
export type TextFormat = (typeof TEXT_FORMATS)[number];

export interface RichTextHandle {
  readText: () => EditorText;
  /** Also takes the keyboard focus. */
  selectRange: (range: TextRange) => void;
  /** `text` is plain, with `\n` as a line break. A cursor elsewhere stays where it is. */
  replaceRange: (range: TextRange, text: string) => void;
  /** Adds sanitized paragraphs after a block, or in the place of an empty paragraph. */
  insertBlocks: (blockIndex: number, html: string) => void;
  toggleFormat: (format: TextFormat) => void;
  /** Calls back once `onChange` has reported the earlier commands, and never if the editor goes first. */
  flushCommands: (onFlush: () => void) => void;
}

/** The editor is uncontrolled: to replace its text, give it a new `key`. */
export interface RichTextEditorProps {
  /** The accessible name. */
  label: string;
  /** Read whenever the editor loads. */
  getInitialHtml: () => string;
  /** Called once the editor takes commands. Its result is called before the editor goes. */
  onAttach: (handle: RichTextHandle) => () => void;
  onChange: (readHtml: () => string) => void;
  onFormatsChange: (activeFormats: TextFormat[]) => void;
  /** Called after a typed space, with the word before it. */
  onWordEnd: (word: string) => void;
  /** Returns false to let the key move the focus. */
  onTab: (direction: 'next' | 'previous') => boolean;
}
