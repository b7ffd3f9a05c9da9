import { getSectionKey, getSectionRole } from './sections.ts';

/** A heading, paragraph or list item as the editor holds it, with its whitespace. */
export interface TextBlock {
  text: string;
  isHeading: boolean;
}

/** UTF-16 offsets within one block. A cursor has `start` equal to `end`. */
export interface TextRange {
  blockIndex: number;
  start: number;
  end: number;
}

export interface EditorText {
  blocks: TextBlock[];
  /** Null until the user has placed the cursor. A selection over several blocks is its end. */
  selection: TextRange | null;
}

/** A selection described by its surroundings, so that it survives edits elsewhere. */
export interface InsertionPoint {
  sectionTitle: string;
  /** The index of the block among those of its section. */
  sectionBlockIndex: number;
  precedingText: string;
  /** The selected `[field]`, which the insertion replaces, or an empty string. */
  fieldText: string;
}

const FIELD_PATTERN = /\[[^[\]\n]{0,120}\]/g;
const CONTEXT_LENGTH = 200;

export function listFields(text: string): RegExpExecArray[] {
  return [...text.matchAll(FIELD_PATTERN)];
}

/** Returns the nearest `[field]` after or before the selection. */
export function findAdjacentField(
  { blocks, selection }: EditorText,
  direction: 'next' | 'previous',
): TextRange | undefined {
  const fields = blocks.flatMap(({ text }, blockIndex) =>
    listFields(text).map(({ 0: field, index }) => ({
      blockIndex,
      start: index,
      end: index + field.length,
    })),
  );
  if (!selection) return fields[0];
  const compareToSelection = (
    field: TextRange,
    edge: 'start' | 'end',
  ): number =>
    field.blockIndex - selection.blockIndex || field[edge] - selection[edge];
  return direction === 'next'
    ? fields.find((field) => compareToSelection(field, 'end') > 0)
    : fields.findLast((field) => compareToSelection(field, 'start') < 0);
}

export function describeSelection({
  blocks,
  selection,
}: EditorText): InsertionPoint | null {
  if (!selection) return null;
  const { blockIndex, start, end } = selection;
  const text = blocks[blockIndex]?.text ?? '';
  const headingIndex = blocks.findLastIndex(
    (block, index) => block.isHeading && index <= blockIndex,
  );
  const selectedText = text.slice(start, end);
  const isField = listFields(selectedText)[0]?.[0] === selectedText;
  return {
    sectionTitle: blocks[headingIndex]?.text ?? '',
    sectionBlockIndex: blockIndex - headingIndex - 1,
    precedingText: text.slice(0, isField ? start : end).slice(-CONTEXT_LENGTH),
    fieldText: isField ? selectedText : '',
  };
}

export interface InsertionTarget {
  range: TextRange;
  /** False if the point's text is gone, so that `range` is the end of its section. */
  isExact: boolean;
}

/** Without a point, or if its section is gone, the target is the end of the findings. */
export function resolveInsertionPoint(
  blocks: TextBlock[],
  point: InsertionPoint | null,
): InsertionTarget {
  let sectionTitle = '';
  let headingIndex = -1;
  const entries = blocks.map((block, blockIndex) => {
    if (block.isHeading)
      [sectionTitle, headingIndex] = [block.text, blockIndex];
    const distance = Math.abs(
      blockIndex - headingIndex - 1 - (point?.sectionBlockIndex ?? 0),
    );
    return { ...block, blockIndex, sectionTitle, distance };
  });
  const sectionKey = point && getSectionKey(point.sectionTitle);
  const section = entries.filter(
    (entry) => getSectionKey(entry.sectionTitle) === sectionKey,
  );

  if (point && point.sectionBlockIndex >= 0) {
    const { precedingText, fieldText } = point;
    const [match] = section
      .filter(
        ({ isHeading, text }) => !isHeading && text.includes(precedingText),
      )
      .sort((a, b) => a.distance - b.distance);
    if (match) {
      const { blockIndex, text } = match;
      const start = text.indexOf(precedingText) + precedingText.length;
      const end =
        start + (text.startsWith(fieldText, start) ? fieldText.length : 0);
      return { range: { blockIndex, start, end }, isExact: true };
    }
  }
  const { blockIndex = 0, text = '' } =
    section.at(-1) ??
    entries.findLast(
      (entry) => getSectionRole(entry.sectionTitle) === 'findings',
    ) ??
    entries.at(-1) ??
    {};
  return {
    range: { blockIndex, start: text.length, end: text.length },
    isExact: false,
  };
}

/** Adds the spaces that keep `text` apart from the words around `range`. */
export function padInsertedText(
  blockText: string,
  { start, end }: TextRange,
  text: string,
): string {
  const needsLeadingSpace =
    /[^\s([/]/.test(blockText.charAt(start - 1)) &&
    !/^[.,;:)](?!\d)/.test(text);
  const needsTrailingSpace = /[^\s.,;:)\]/]/.test(blockText.charAt(end));
  return `${needsLeadingSpace ? ' ' : ''}${text}${needsTrailingSpace ? ' ' : ''}`;
}
