import { Parser } from 'htmlparser2';
import { MAX_ELEMENT_DEPTH } from '../limits.ts';
import type { ReportBlock, TextMark, TextRun } from './blocks.ts';
import { decodeSymbolFont } from './decodeSymbolFont.ts';
import {
  computeElementStyle,
  PLAIN_STYLE,
  type ElementStyle,
} from './elementStyles.ts';

const BLOCK_TAG =
  /^(p|div|h[1-6]|[uod]l|li|d[td]|table|tr|caption|blockquote|pre|hr|section|article|header|footer|address|figcaption)$/;
const CONTROL_CHARACTERS = /(?!\s)\p{Cc}/gu;

interface OpenElement {
  style: ElementStyle;
  /** The number of blocks before the element's start tag, if it has one. */
  blockCount?: number;
  isHeading?: boolean;
  isPreformatted?: boolean;
  isInTableCell?: boolean;
  tableRow?: { cellCount: number };
  list?: { nextNumber?: number };
  listItem?: { number?: number; hasBlock?: boolean };
}

const ROOT_ELEMENT: OpenElement = { style: PLAIN_STYLE };

export class ElementDepthError extends Error {}

/** Handles the events of htmlparser2. */
class BlockCollector {
  readonly blocks: ReportBlock[] = [];
  readonly #elements: OpenElement[] = [];
  #runs: TextRun[] = [];
  #isAfterWhitespace = true;
  #listMarker = '';

  get #element(): OpenElement {
    return this.#elements.at(-1) ?? ROOT_ELEMENT;
  }

  onopentag(
    tagName: string,
    attributes: Record<string, string>,
    isImplied: boolean,
  ): void {
    if (this.#elements.length >= MAX_ELEMENT_DEPTH) {
      throw new ElementDepthError(`element depth exceeds ${MAX_ELEMENT_DEPTH}`);
    }
    if (BLOCK_TAG.test(tagName)) this.#endBlock();
    const element: OpenElement = {
      ...this.#element,
      style: computeElementStyle(this.#element.style, tagName, attributes),
      blockCount: isImplied ? undefined : this.blocks.length,
    };
    this.#elements.push(element);
    if (element.style.isHidden) return;

    if (/^h[1-6]$/.test(tagName)) {
      element.isHeading = true;
    } else if (tagName === 'pre') {
      element.isPreformatted = true;
    } else if (tagName === 'ul') {
      element.list = {};
    } else if (tagName === 'ol') {
      const start = /^\d{1,15}$/.exec(attributes.start ?? '')?.[0];
      element.list = { nextNumber: Number(start ?? 1) };
    } else if (tagName === 'li') {
      element.listItem = { number: element.list?.nextNumber };
      if (element.list?.nextNumber !== undefined) element.list.nextNumber++;
    } else if (tagName === 'tr') {
      element.tableRow = { cellCount: 0 };
    } else if (tagName === 'td' || tagName === 'th') {
      element.isInTableCell = true;
      if (element.tableRow && element.tableRow.cellCount++ > 0) {
        this.#appendText(' | ', []);
      }
    } else if (tagName === 'br') {
      this.#appendText('\n', element.style.marks);
    }
  }

  ontext(source: string): void {
    const { style, isPreformatted } = this.#element;
    if (style.isHidden) return;
    const text = decodeSymbolFont(source, style.fontFamily)
      .replace(CONTROL_CHARACTERS, '')
      .replace(isPreformatted ? /[^\S\n]+/g : /\s+/g, ' ')
      .replaceAll('\n ', '\n');
    if (style.isListMarker) this.#listMarker += text.trim();
    else this.#appendText(text, style.marks);
  }

  onclosetag(tagName: string, isImplied: boolean): void {
    if (BLOCK_TAG.test(tagName)) {
      const { blockCount, style } = this.#element;
      const isBlankLine =
        !isImplied &&
        !style.isHidden &&
        blockCount === this.blocks.length &&
        (tagName === 'p' || tagName === 'li');
      this.#endBlock(isBlankLine);
    }
    this.#elements.pop();
  }

  onend(): void {
    this.#endBlock();
  }

  #appendText(source: string, marks: readonly TextMark[]): void {
    const text = this.#isAfterWhitespace ? source.replace(/^ /, '') : source;
    if (!text) return;
    this.#isAfterWhitespace = /\s/.test(text.slice(-1));
    const lastRun = this.#runs.at(-1);
    if (lastRun?.marks.join() === marks.join()) lastRun.text += text;
    else this.#runs.push({ text, marks });
  }

  #endBlock(keepsEmptyBlock = false): void {
    // A table row becomes one line.
    if (this.#element.isInTableCell) return this.#appendText(' ', []);
    if (this.#runs.length > 0 || keepsEmptyBlock) {
      this.blocks.push(this.#buildBlock(trimTrailingWhitespace(this.#runs)));
    }
    this.#runs = [];
    this.#isAfterWhitespace = true;
    this.#listMarker = '';
  }

  #buildBlock(runs: TextRun[]): ReportBlock {
    const { isHeading, listItem } = this.#element;
    const marker = this.#listMarker;
    if (isHeading && runs.length > 0) return { kind: 'heading', runs };
    if (listItem && !listItem.hasBlock) {
      listItem.hasBlock = true;
      return { kind: 'listItem', number: listItem.number, runs };
    }
    if (!marker || runs.length === 0) return { kind: 'paragraph', runs };
    if (/^\d{1,6}[.)]?$/.test(marker)) {
      return { kind: 'listItem', number: parseInt(marker, 10), runs };
    }
    if (marker.length === 1) return { kind: 'listItem', runs };
    // Other text may refer to a marker such as "b)" or "2.1".
    return {
      kind: 'paragraph',
      runs: [{ text: `${marker} `, marks: [] }, ...runs],
    };
  }
}

function trimTrailingWhitespace(runs: TextRun[]): TextRun[] {
  for (let lastRun = runs.pop(); lastRun; lastRun = runs.pop()) {
    const text = lastRun.text.trimEnd();
    if (text) return [...runs, { ...lastRun, text }];
  }
  return [];
}

/**
 * Reads the visible text and the supported formatting of any HTML. Nested lists
 * are flattened. Throws ElementDepthError past `MAX_ELEMENT_DEPTH`.
 */
export function parseReportHtml(html: string): ReportBlock[] {
  const collector = new BlockCollector();
  new Parser(collector).end(html);
  return collector.blocks;
}
