import { createDataView } from '../imaging/ByteQueue.ts';
import { decodeText, type TextVr } from './decodeText.ts';
import {
  getItemEncoding,
  walkElements,
  type DataElement,
  type ElementHeader,
  type ElementMap,
  type ElementVisitor,
  type Encoding,
  type WalkResult,
} from './elements.ts';
import { KNOWN_TAGS, TAGS, type Keyword } from './tags.ts';

/** Above what the standard allows, to bound the cost of a hostile value. LO stands for every short VR. */
const MAX_TEXT_BYTES: Record<TextVr, number> = {
  LO: 256,
  PN: 1024,
  LT: 10_240,
};

/** Of the items of a sequence or the numbers of an element: twice the largest LUT. */
const MAX_VALUE_COUNT = 0x20000;

const BINARY_READERS = {
  US: { byteCount: 2, method: 'getUint16' },
  UL: { byteCount: 4, method: 'getUint32' },
  FD: { byteCount: 8, method: 'getFloat64' },
} as const;

/** Values are decoded on access. The caller names the VR, so no data dictionary is needed. */
export class DataSet {
  readonly encoding: Encoding;
  readonly #elements: ElementMap = new Map();
  readonly #sequences = new Map<Keyword, DataSet[]>();
  readonly #parent: DataSet | undefined;

  constructor(encoding: Encoding, parent?: DataSet) {
    this.encoding = encoding;
    this.#parent = parent;
  }

  /** Only those of `KNOWN_TAGS` are kept. */
  addElement(tag: number, element: DataElement): void {
    if (KNOWN_TAGS.has(tag)) this.#elements.set(tag, element);
  }

  /** Adds the complete elements at the start of `bytes`. */
  readElements(
    bytes: Uint8Array,
    shouldStop?: (header: ElementHeader) => boolean,
  ): WalkResult {
    return walkElements(bytes, this.encoding, {
      shouldStop,
      visitElement: (tag, element) => this.addElement(tag, element),
    });
  }

  hasElement(tag: number): boolean {
    return this.#elements.has(tag);
  }

  /** Null if the element is absent or empty. */
  getBytes(keyword: Keyword): Uint8Array | null {
    const value = this.#elements.get(TAGS[keyword])?.value;
    return value?.length ? value : null;
  }

  /** Empty if the element is absent. */
  getText(keyword: Keyword, vr: TextVr = 'LO'): string {
    const bytes = this.getBytes(keyword)?.subarray(0, MAX_TEXT_BYTES[vr]);
    if (!bytes) return '';
    const getTerms = (): string[] =>
      keyword === 'SpecificCharacterSet' ? [] : this.#getCharacterSetTerms();
    return decodeText(bytes, getTerms, vr).replaceAll('\0', '').trim();
  }

  getTexts(keyword: Keyword): string[] {
    const text = this.getText(keyword);
    return text ? text.split('\\').map((value) => value.trim()) : [];
  }

  /** The values of a DS or IS element. Empty unless all of them are numbers. */
  getNumbers(keyword: Keyword): number[] {
    // Some writers format DS in a locale with a decimal comma.
    const numbers = this.getText(keyword)
      .replace(/\\$/, '')
      .split('\\')
      .map((text) => (text.trim() ? Number(text.replace(',', '.')) : NaN));
    return numbers.every(Number.isFinite) ? numbers : [];
  }

  getNumber(keyword: Keyword): number | null {
    return this.getNumbers(keyword)[0] ?? null;
  }

  getBinaryNumbers(
    keyword: Keyword,
    vr: keyof typeof BINARY_READERS = 'US',
  ): number[] {
    const bytes = this.getBytes(keyword);
    if (!bytes) return [];
    const view = createDataView(bytes);
    const { byteCount, method } = BINARY_READERS[vr];
    return Array.from(
      {
        length: Math.min(Math.floor(bytes.length / byteCount), MAX_VALUE_COUNT),
      },
      (_, index) =>
        view[method](index * byteCount, this.encoding.isLittleEndian),
    );
  }

  getBinaryNumber(
    keyword: Keyword,
    vr?: keyof typeof BINARY_READERS,
  ): number | null {
    return this.getBinaryNumbers(keyword, vr)[0] ?? null;
  }

  getItems(keyword: Keyword): DataSet[] {
    if (!this.#elements.has(TAGS[keyword])) return [];
    const items = this.#sequences.get(keyword) ?? [
      ...this.iterateItems(keyword),
    ];
    this.#sequences.set(keyword, items);
    return items;
  }

  /** Parses one item at a time and keeps none, for a sequence with an item per frame. */
  *iterateItems(keyword: Keyword): Generator<DataSet, undefined> {
    const element = this.#elements.get(TAGS[keyword]);
    if (!element) return;
    const encoding = getItemEncoding(element, this.encoding);
    for (let index = 0, start = 0; index < MAX_VALUE_COUNT; index++) {
      const item = new DataSet(encoding, this);
      let isRead = false;
      const visitor: ElementVisitor = {
        shouldStop: ({ tag }) => isRead || tag !== TAGS.Item,
        visitElement(_tag, { value }) {
          item.readElements(value);
          isRead = true;
        },
      };
      start = walkElements(element.value, encoding, visitor, start).offset;
      if (!isRead) return;
      yield item;
    }
  }

  #getCharacterSetTerms(): string[] {
    const terms = this.getTexts('SpecificCharacterSet');
    return terms.length === 0 && this.#parent
      ? this.#parent.#getCharacterSetTerms()
      : terms;
  }
}
