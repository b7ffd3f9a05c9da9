import { formatRunText } from './formatRunText.ts';

/** The element of each mark, outermost first. */
export const MARK_TAGS = {
  aiSuggested: 'mark',
  bold: 'strong',
  italic: 'em',
  underline: 'u',
  strike: 's',
  superscript: 'sup',
  subscript: 'sub',
} as const;
export type TextMark = keyof typeof MARK_TAGS;

export const AI_SUGGESTED_ATTRIBUTE = 'data-ai-suggested';

export interface TextRun {
  /** `\n` is a line break. */
  text: string;
  marks: readonly TextMark[];
}

/** A report is a flat list of blocks, in which each heading starts a section. */
export interface ReportBlock {
  kind: 'heading' | 'paragraph' | 'listItem';
  /** Set on an item of a numbered list. */
  number?: number;
  runs: TextRun[];
}

export function createBlock(
  kind: ReportBlock['kind'],
  text: string,
  marks: TextMark[] = [],
): ReportBlock {
  return { kind, runs: text ? [{ text, marks }] : [] };
}

/** One paragraph per line of plain text. */
export function createParagraphs(
  text: string,
  marks?: TextMark[],
): ReportBlock[] {
  return text
    .split(/\r\n?|\n/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .map((line) => createBlock('paragraph', line, marks));
}

export function getBlockText({ runs }: ReportBlock): string {
  return runs.map((run) => run.text).join('');
}

export function getListMarker({ number }: ReportBlock): string {
  return number === undefined ? '•' : `${number}.`;
}

export function convertToPlainText(blocks: ReportBlock[]): string {
  return blocks
    .map((block) => {
      const text = block.runs.map(formatRunText).join('');
      return block.kind === 'listItem'
        ? `${getListMarker(block)} ${text}`
        : text;
    })
    .join('\n');
}
