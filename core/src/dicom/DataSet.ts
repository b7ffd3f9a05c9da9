import { createDataView } from '../imaging/ByteQueue.ts';
import { decodeText } from './decodeText.ts';
import {
  getItemEncoding,
  walkElements,
  type ElementHeader,
  type ElementMap,
  type Encoding,
  type WalkResult,
} from './elements.ts';
import { TAGS, type Keyword } from './tags.ts';

/** The longest value of VR LT. It also bounds the cost of a hostile value. */
const MAX_TEXT_BYTES = 10_240;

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

  /** Adds the complete elements at the start of `bytes`. Private ones are dropped. */
  readElements(
    bytes: Uint8Array,
    shouldStop?: (header: ElementHeader) => boolean,
  ): WalkResult {
    return walkElements(bytes, this.encoding, {
      shouldStop,
      visitElement: (tag, element) =>
        (tag & 0x10000) === 0 && this.#elements.set(tag, element),
    });
  }

  /** Null if the element is absent or empty. */
  getBytes(keyword: Keyword): Uint8Array | null {
    const value = this.#elements.get(TAGS[keyword])?.value;
    return value?.length ? value : null;
  }

  /** Empty if the element is absent. */
  getText(keyword: Keyword, vr: 'LO' | 'PN' = 'LO'): string {
    const bytes = this.getBytes(keyword)?.subarray(0, MAX_TEXT_BYTES);
    if (!bytes) return '';
    const terms =
      keyword === 'SpecificCharacterSet' ? [] : this.#getCharacterSetTerms();
    return decodeText(bytes, terms, vr).replaceAll('\0', '').trim();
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
      { length: Math.floor(bytes.length / byteCount) },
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
    const element = this.#elements.get(TAGS[keyword]);
    if (!element) return [];
    const cachedItems = this.#sequences.get(keyword);
    if (cachedItems) return cachedItems;
    const encoding = getItemEncoding(element, this.encoding);
    const items: DataSet[] = [];
    walkElements(element.value, encoding, {
      shouldStop: ({ tag }) => tag !== TAGS.Item,
      visitElement: (_tag, { value }) => {
        const item = new DataSet(encoding, this);
        item.readElements(value);
        items.push(item);
      },
    });
    this.#sequences.set(keyword, items);
    return items;
  }

  #getCharacterSetTerms(): string[] {
    const terms = this.getTexts('SpecificCharacterSet');
    return terms.length === 0 && this.#parent
      ? this.#parent.#getCharacterSetTerms()
      : terms;
  }
}
